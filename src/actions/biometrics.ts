import { base64 } from '@scure/base';

import type { App } from './app';
import { checkPassword } from './checkPassword';
import { VaultKey } from '../security/vaultKey';
import { isVaultKey } from '../security/vaultMeta';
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
  const isOffered = app.session.getState().isNew || app.settings.getState().biometricVoided;
  return isOffered ? writeKeychainKey(app) : 'refused';
}

export async function disableBiometrics({ services, settings }: App): Promise<void> {
  await services.keychain.remove();
  await settings.record({ biometricEnabled: false, biometricVoided: false });
}

/** For a keychain that no longer holds this vault's key. Biometrics are then offered again. */
export async function voidBiometrics(app: App): Promise<void> {
  const biometricVoided = app.settings.getState().biometricEnabled;
  await purgeKeychain(app);
  await app.settings.record({ biometricEnabled: false, biometricVoided });
}

/** A fresh check that the owner is holding the phone. */
export async function confirmWithBiometrics(app: App): Promise<boolean> {
  const { presence, services, settings, t } = app;
  if (!allowsBiometrics(settings.getState())) return false;
  return presence.withSystemUi(() =>
    services.biometrics.confirm(t('biometrics.confirmPrompt'), t('common.cancel')),
  );
}

/** Prompts. Null when the password is needed. */
export async function readKeychainKey(app: App): Promise<VaultKey | null> {
  const { presence, session, settings, t } = app;
  const { crypto, keychain } = app.services;
  if (!allowsBiometrics(settings.getState())) return null;
  let secret: string | null;
  try {
    secret = await presence.withSystemUi(() => keychain.read(t('biometrics.unlockPrompt')));
  } catch {
    // Cancelled, or the sensor is locked out for now. The stored key is still good.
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
