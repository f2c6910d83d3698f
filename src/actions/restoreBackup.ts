import type { App } from './app';
import { recordSameAsBackup } from './backupHealth';
import { createVault } from './createVault';
import { untilLock } from './untilLock';
import { countParts, type LackingFile } from '../backup/carriedFiles';
import { fillFromBackup } from '../backup/fillFromBackup';
import { openWithFiles, type Backup } from '../backup/readBackup';
import { restoreFiles } from '../backup/restoreFiles';
import { twoStages } from '../lib/progress';
import type { OnProgress } from '../lib/slices';

/** Throws a `BackupError`. A backup that opens after the auto-lock is thrown away. */
export async function openBackupToRestore(
  { openedBackup, services }: App,
  backup: Backup,
  password: string,
  onProgress?: OnProgress,
): Promise<void> {
  await openedBackup.hold(openWithFiles(services.crypto, backup, password, onProgress));
}

/**
 * Makes a new vault of the opened backup: first its files, then its entries in one transaction. No
 * plan limits it. `onLacking` hears of files that cannot be restored, and stops it all by rejecting.
 */
export async function restoreBackup(
  app: App,
  password: string,
  onProgress?: OnProgress,
  onLacking?: (files: LackingFile[]) => Promise<void>,
): Promise<void> {
  const { files, openedBackup, session } = app;
  const { contents } = openedBackup.getState();
  if (!contents) throw new Error('No backup is open');
  const { entries } = contents;
  const [onFiles, onEntries] = twoStages(onProgress, countParts(entries), entries.length);
  const nextLock = session.nextLock();

  await erasingNewFilesOnFailure(app, async () => {
    await untilLock(nextLock, onFiles, async (report) => {
      const { lackingFiles } = await files.betweenSweeps(() =>
        restoreFiles(contents, { stored: files.stored, inVault: [] }, report),
      );
      if (lackingFiles.length > 0) await onLacking?.(lackingFiles);
    });
    await createVault(app, password, (transaction) =>
      fillFromBackup(transaction, contents, onEntries),
    );
  });
  openedBackup.close();
  await recordSameAsBackup(app, contents.exportedAt);
  app.diagnostics.record({ name: 'import' });
}

/** Without a vault no sweep runs. Files that were there before may be those of a lost vault. */
async function erasingNewFilesOnFailure(
  { files: { stored }, session }: App,
  restore: () => Promise<void>,
): Promise<void> {
  const before = new Set(await stored.listIds());
  async function eraseNewFiles(): Promise<void> {
    await stored.erase((await stored.listIds()).filter((id) => !before.has(id)));
  }

  try {
    await restore();
  } catch (error) {
    // If this fails too, the next vault's first sweep does it.
    if (session.getState().phase === 'noVault') await eraseNewFiles().catch(() => undefined);
    throw error;
  }
}
