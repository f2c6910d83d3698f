import type { App } from './app';
import { readKeychainKey, voidBiometrics } from './biometrics';
import { recordRightPassword, tryPassword } from './checkPassword';
import { NO_LOCKOUT } from '../security/lockout';

/** False when the password is wrong. */
export async function unlockWithPassword(app: App, password: string): Promise<boolean> {
  const nextLock = app.session.nextLock();
  const key = await tryPassword(app, app.session.meta(), password);
  if (!key) return false;
  // "Lock and require password" took the key out of the keychain.
  const { biometricEnabled, passwordRequired } = app.settings.getState();
  if (biometricEnabled && passwordRequired) await voidBiometrics(app);
  await recordRightPassword(app);
  app.session.unlock(key, nextLock);
  app.diagnostics.record({ name: 'unlock', method: 'password' });
  return true;
}

/** False when the password is needed. Throws `SensorLockedOutError`. Neither is a wrong password. */
export async function unlockWithBiometrics(app: App): Promise<boolean> {
  const nextLock = app.session.nextLock();
  const key = await readKeychainKey(app, app.t('biometrics.unlockPrompt'));
  if (!key) return false;
  app.session.unlock(key, nextLock);
  await app.settings.record(NO_LOCKOUT);
  app.diagnostics.record({ name: 'unlock', method: 'biometrics' });
  return true;
}
