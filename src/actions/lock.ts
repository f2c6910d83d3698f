import type { App } from './app';

/** Locks so that biometrics alone will not open the vault. Rejects if their key stays. */
export async function lockAndRequirePassword({ services, session, settings }: App): Promise<void> {
  session.lock('user');
  // The setting alone would not outlast a restart on a full disk, nor stop a forensic tool.
  await Promise.all([settings.record({ passwordRequired: true }), services.keychain.remove()]);
}
