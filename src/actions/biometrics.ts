import { base64 } from '@scure/base';

import type { App } from './app';
import { checkPassword } from './checkPassword';
import { VaultKey } from '../security/vaultKey';
import { isVaultKey } from '../security/vaultMeta';
import { SensorLockedOutError } from '../services/biometrics';
import { allowsBiometrics } from '../store/settings';

/** It is `refused` when the prompt was cancelled or the key could not be stored. */
export type Enabling = 'enabled' | 'refused';

/** Takes the password, or anyone enrolled on the phone could turn an open vault into a lasting key. */
export async function enableBiometrics(
  app: App,
  password: string,
): Promise<Enabling | 'wrongPassword'> {
  return (await checkPassword(app, password)) ? writeKeychainKey(app) : 'wrongPassword';
}

/** The app makes this offer only just after the password was typed, so it does not ask again. */
export async function acceptBiometricsOffer(app: App): Promise<Enabling> {
  return app.presence.getState().isPasswordFresh ? writeKeychainKey(app) : 'refused';
}

export async function disableBiometrics({ services, settings }: App): Promise<void> {
  await services.keychain.remove();
  await settings.record({ biometricEnabled: false, biometricVoided: false });
}

/** For a keychain that no longer holds this vault's key. They are offered again after the password. */
export async function voidBiometrics(app: App): Promise<void> {
  const biometricVoided = app.settings.getState().biometricEnabled;
  app.presence.setPasswordFresh(false);
  await purgeKeychain(app);
  await app.settings.record({ biometricEnabled: false, biometricVoided, passwordRequired: true });
}

/** For a vault that has just got a new key. */
export async function renewKeychainKey(app: App): Promise<void> {
  if (!app.settings.getState().biometricEnabled) return;
  const outcome = await writeKeychainKey(app).catch(() => 'refused');
  if (outcome === 'refused') await voidBiometrics(app);
}

/** Null when the password is needed. Throws `SensorLockedOutError`. */
export async function readKeychainKey(app: App, prompt: string): Promise<VaultKey | null> {
  const { presence, session, settings } = app;
  const { crypto, keychain } = app.services;
  if (!allowsBiometrics(settings.getState())) return null;
  let secret: string | null;
  try {
    secret = await presence.withSystemUi(() => keychain.read(prompt));
  } catch (error) {
    if (error instanceof SensorLockedOutError) throw error;
    // The prompt was cancelled. The stored key is still good.
    return null;
  }

  const bytes = secret === null ? null : base64.decode(secret);
  const { verifierTag } = session.meta();
  if (bytes && (await isVaultKey(bytes, verifierTag))) return new VaultKey(crypto, bytes);
  await voidBiometrics(app);
  return null;
}

/** A key that stays behind is never read while the setting is off, and is replaced when it is on. */
export function purgeKeychain({ services }: App): Promise<void> {
  return services.keychain.remove().catch(() => undefined);
}

async function writeKeychainKey(app: App): Promise<Enabling> {
  const { presence, services, session, settings, t } = app;
  const secret = base64.encode(session.vault().key.bytes());
  const prompt = t('biometrics.confirmPrompt');
  try {
    await presence.withSystemUi(() => services.keychain.write(secret, prompt));
    await settings.update({ biometricEnabled: true, biometricVoided: false });
    return 'enabled';
  } catch {
    await purgeKeychain(app);
    return 'refused';
  }
}
