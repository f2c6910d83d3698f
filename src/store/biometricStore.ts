import { base64 } from '@scure/base';
import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

import type { Diagnostics } from './diagnostics';
import type { PresenceStore } from './presenceStore';
import type { ReadableStore } from './readableStore';
import type { SessionStore } from './sessionStore';
import type { Settings } from './settings';
import type { SettingsStore } from './settingsStore';
import { VaultKey } from '../security/vaultKey';
import { isVaultKey } from '../security/vaultMeta';
import type { BiometricSupport } from '../services/biometrics';
import type { Services } from '../services/services';

/** The keychain's copy of the vault key, and what this device's sensor can do. */
export interface BiometricStore extends ReadableStore<BiometricSupport> {
  refreshSupport(): Promise<void>;
  /** False when the prompt was cancelled or the key could not be stored. */
  enable(): Promise<boolean>;
  disable(): Promise<void>;
  /** False when the password is needed. That never counts as a wrong password. */
  unlock(): Promise<boolean>;
  /** A fresh check that the owner is holding the phone. */
  confirm(): Promise<boolean>;
}

interface Dependencies {
  diagnostics: Diagnostics;
  presence: PresenceStore;
  session: SessionStore;
  settings: SettingsStore;
  t: TFunction;
}

export function allowsBiometrics({ biometricEnabled, passwordRequired }: Settings): boolean {
  return biometricEnabled && !passwordRequired;
}

export function createBiometricStore(
  { biometrics, crypto, keychain }: Pick<Services, 'biometrics' | 'crypto' | 'keychain'>,
  { diagnostics, presence, session, settings, t }: Dependencies,
): BiometricStore {
  const store = createStore<BiometricSupport>(() => ({ status: 'noSensor', sensor: 'other' }));

  async function refreshSupport(): Promise<void> {
    store.setState(await biometrics.support().catch(store.getInitialState));
  }

  async function enable(): Promise<boolean> {
    const secret = base64.encode(session.vault().key.bytes());
    try {
      await presence.withSystemUi(() => keychain.write(secret, t('biometrics.confirmPrompt')));
      await settings.update({ biometricEnabled: true, biometricVoided: false });
      return true;
    } catch {
      await purge();
      return false;
    }
  }

  async function disable(): Promise<void> {
    await keychain.remove();
    await settings.record({ biometricEnabled: false, biometricVoided: false });
  }

  async function readKey(): Promise<VaultKey | null> {
    if (!allowsBiometrics(settings.getState())) return null;
    let secret: string | null;
    try {
      secret = await presence.withSystemUi(() => keychain.read(t('biometrics.unlockPrompt')));
    } catch {
      // Cancelled, or the sensor is locked out for now. The stored key is still good.
      return null;
    }

    const bytes = secret === null ? null : base64.decode(secret);
    if (bytes && isVaultKey(bytes, session.meta().verifierTag)) return new VaultKey(crypto, bytes);

    await purge();
    await settings.record({ biometricEnabled: false, biometricVoided: true });
    return null;
  }

  async function unlock(): Promise<boolean> {
    const isUnlocked = await session.unlock(readKey);
    if (isUnlocked) diagnostics.record({ name: 'unlock', method: 'biometrics' });
    return isUnlocked;
  }

  async function confirm(): Promise<boolean> {
    if (!allowsBiometrics(settings.getState())) return false;
    return presence.withSystemUi(() =>
      biometrics.confirm(t('biometrics.confirmPrompt'), t('common.cancel')),
    );
  }

  /** A key that stays behind is never read while the setting is off, and is replaced when it is on. */
  function purge(): Promise<void> {
    return keychain.remove().catch(() => undefined);
  }

  // On iOS a keychain item outlives even an uninstall.
  session.onPhase('noVault', purge);
  presence.onReturn(refreshSupport);

  return { ...store, refreshSupport, enable, disable, unlock, confirm };
}
