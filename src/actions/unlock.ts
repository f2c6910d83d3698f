import type { App } from './app';
import { readKeychainKey } from './biometrics';
import { unwrapOwnKey } from './checkPassword';

/** False when the password is wrong. */
export async function unlockWithPassword(app: App, password: string): Promise<boolean> {
  const nextLock = app.session.nextLock();
  const key = await unwrapOwnKey(app, password);
  if (!key) return false;
  app.session.unlock(key, nextLock);
  app.diagnostics.record({ name: 'unlock', method: 'password' });
  return true;
}

/** False when the password is needed. That never counts as a wrong password. */
export async function unlockWithBiometrics(app: App): Promise<boolean> {
  const nextLock = app.session.nextLock();
  const key = await readKeychainKey(app);
  if (!key) return false;
  app.session.unlock(key, nextLock);
  app.diagnostics.record({ name: 'unlock', method: 'biometrics' });
  return true;
}
