import type { App } from './app';

/** Locks at the user's wish. An unsaved edit is sealed first, and comes back at the next unlock. */
export function lockVault({ editor, session }: App): void {
  void editor.setAside();
  session.lock('user');
}

/** Locks so that biometrics alone will not open the vault. Rejects if their key stays. */
export async function lockAndRequirePassword(app: App): Promise<void> {
  const { services, settings } = app;
  lockVault(app);
  // The setting alone would not outlast a restart on a full disk, nor stop a forensic tool.
  await Promise.all([settings.record({ passwordRequired: true }), services.keychain.remove()]);
}
