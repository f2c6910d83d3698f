import type { App } from './app';
import { recordSameAsBackup } from './backupHealth';
import { createVault } from './createVault';
import { openBackup, type BackupFile } from '../backup/backupFile';
import { fillFromBackup } from '../backup/fillFromBackup';
import type { OnProgress } from '../lib/slices';

/** Throws a `BackupError`. A backup that opens after the auto-lock is thrown away. */
export async function openBackupToRestore(
  { openedBackup, services }: App,
  file: BackupFile,
  password: string,
  onProgress?: OnProgress,
): Promise<void> {
  await openedBackup.hold(openBackup(services.crypto, file, password, onProgress));
}

/** Makes a new vault of the opened backup, in one transaction. No plan limits it. */
export async function restoreBackup(
  app: App,
  password: string,
  onProgress?: OnProgress,
): Promise<void> {
  const { contents } = app.openedBackup.getState();
  if (!contents) throw new Error('No backup is open');
  await createVault(app, password, (transaction) =>
    fillFromBackup(transaction, contents, onProgress),
  );
  app.openedBackup.close();
  await recordSameAsBackup(app, contents.exportedAt);
  app.diagnostics.record({ name: 'import' });
}
