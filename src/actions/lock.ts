import type { App } from './app';

/** Locks so that biometrics alone will not open the vault. */
export async function lockAndRequirePassword({ session, settings }: App): Promise<void> {
  session.lock('user');
  await settings.record({ passwordRequired: true });
}
