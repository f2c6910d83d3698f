import type { App } from './app';
import { recordBackupSaved, takeCheckpoint } from './backupHealth';
import { countUnreadable } from './repair';
import { untilLock } from './untilLock';
import { backUp, openOrCreate, type Job } from '../backup/automatic/backUp';
import { prune } from '../backup/automatic/prune';
import { backupsToKeep } from '../backup/automatic/retention';
import { backupsUnderOldPasswords, writeLedger, type SetUp } from '../backup/automatic/setUp';
import type { OnProgress } from '../lib/slices';
import { findMissing } from '../sync/fileStatus';
import { filesNamedBy } from '../vault/model/fileRef';

interface RunOptions {
  isThorough?: boolean;
  dropsOldPasswords?: boolean;
  onProgress?: OnProgress;
}

export function backUpSoon(app: App): void {
  app.autoBackup.schedule(() => void backUpIfDue(app));
}

/** Writes whatever the folder lacks. No run rejects: it gives false, and the store has the problem. */
export function backUpIfDue(app: App, onProgress?: OnProgress): Promise<boolean> {
  return app.autoBackup.run((setUp) => runBackup(app, setUp, { onProgress }));
}

/** Also reads every file in the folder again, and replaces any that is damaged. */
export function backUpNow(app: App, onProgress?: OnProgress): Promise<boolean> {
  return app.autoBackup.run((setUp) => runBackup(app, setUp, { isThorough: true, onProgress }));
}

/** Makes a new backup, and then removes those that open with an earlier password. */
export function removeBackupsUnderOldPasswords(app: App): Promise<boolean> {
  const options = { isThorough: true, dropsOldPasswords: true };
  return app.autoBackup.run((setUp) => runBackup(app, setUp, options));
}

async function runBackup(
  app: App,
  setUp: SetUp,
  { isThorough = false, dropsOldPasswords, onProgress }: RunOptions,
): Promise<{ keepsAll: boolean }> {
  const { files, services, session, vault } = app;
  const { database, key } = session.vault();
  const nextLock = session.nextLock();
  await vault.whenLoaded();
  await database.check();
  const folder = await services.folders.reopen(setUp.bookmark);
  const subfolder = await openOrCreate(folder, setUp.subfolder);

  // The vault may have been loading anew since, and half of it must never pass for all.
  const entries = await vault.whenLoaded();
  const lacksEntries = countUnreadable(app) > 0 || database.isDamaged();
  const edits = Object.fromEntries(entries.map(({ id }) => [id, vault.editsOf(id)]));
  const checkpoint = takeCheckpoint(app);
  const job: Job = {
    crypto: services.crypto,
    stored: files.stored,
    series: setUp,
    subfolder,
    contents: { entries, edits, exportedAt: checkpoint.exportedAt },
    isThorough,
    saveLedger: (next) => database.write((sql) => writeLedger(sql, key, next)),
  };
  const { ledger, lackingFiles } = await untilLock(nextLock, onProgress, (report) =>
    backUp(job, report),
  );
  const isNew = ledger.backups.length > setUp.ledger.backups.length;
  if (isNew || checkpoint.changesIncluded !== lackingFiles.length) {
    await recordBackupSaved(app, { ...checkpoint, lackingFiles });
  }

  const missingFiles = await findMissing(files.stored, filesNamedBy(entries));
  if (lacksEntries || lackingFiles.length > 0 || missingFiles.length > 0) return { keepsAll: true };

  const dropped = dropsOldPasswords ? backupsUnderOldPasswords(setUp) : [];
  const kept = backupsToKeep(ledger.backups.filter((backup) => !dropped.includes(backup)));
  const pruned = await prune(subfolder, ledger, kept);
  if (pruned !== ledger) await job.saveLedger(pruned);
  return { keepsAll: false };
}
