import type { App } from './app';
import { contentsOf } from './backupContents';
import { isBackupUnderOldPassword, recordBackupSaved, takeCheckpoint } from './backupHealth';
import { countUnreadable } from './repair';
import { untilLock } from './untilLock';
import {
  areFilesDueForRereading,
  backUp,
  openOrCreate,
  type Job,
} from '../backup/automatic/backUp';
import { boundedFolder, untilLockOrDeadline } from '../backup/automatic/boundedFolder';
import type { Ledger } from '../backup/automatic/ledger';
import { prune } from '../backup/automatic/prune';
import { backupsToKeep } from '../backup/automatic/retention';
import { backupsUnderOldPasswords, writeLedger, type SetUp } from '../backup/automatic/setUp';
import type { OnProgress } from '../lib/slices';
import { findMissing } from '../sync/fileStatus';
import { filesNamedBy } from '../vault/model/fileRef';

interface RunOptions {
  writesAnyway?: boolean;
  rereadsFiles?: boolean;
  dropsOldPasswords?: boolean;
  onProgress?: OnProgress;
}

interface RunOutcome {
  keepsAll: boolean;
  ledger: Ledger;
}

const THOROUGH: RunOptions = { writesAnyway: true, rereadsFiles: true };

export function backUpSoon(app: App): void {
  app.autoBackup.schedule((setUp) => runIfDue(app, setUp));
}

/** With auto-lock on "immediately", leaving the app stops a backup, so the backup cannot wait. */
export function backUpAfterEdit(app: App): void {
  backUpSoon(app);
  if (app.settings.getState().autoLockSeconds === 0) app.autoBackup.hurry();
}

/** Writes whatever the folder lacks. No run rejects: it gives false, and the store has the problem. */
export function backUpIfDue(app: App, onProgress?: OnProgress): Promise<boolean> {
  return app.autoBackup.run((setUp) => runIfDue(app, setUp, onProgress));
}

/** Until this has run, no backup opens with a new master password. */
export async function backUpUnderNewPassword(app: App): Promise<void> {
  if (app.settings.getState().autoBackupPhoneId === null) return;
  await app.autoBackup.run((setUp) => runBackup(app, setUp, {}));
}

/** Also reads every file in the folder again, and replaces any that is damaged. */
export function backUpNow(app: App, onProgress?: OnProgress): Promise<boolean> {
  return app.autoBackup.run((setUp) => runBackup(app, setUp, { ...THOROUGH, onProgress }));
}

/** Makes a new backup, and then removes those that open with an earlier password. */
export function removeBackupsUnderOldPasswords(app: App): Promise<boolean> {
  const options = { ...THOROUGH, dropsOldPasswords: true };
  return app.autoBackup.run((setUp) => runBackup(app, setUp, options));
}

async function runIfDue(app: App, setUp: SetUp, onProgress?: OnProgress): Promise<RunOutcome> {
  const outcome = await runBackup(app, setUp, { onProgress });
  const { ledger } = outcome;
  if (!areFilesDueForRereading(ledger, app.services.clock.now())) return outcome;
  // This comes second because it can take long, and no change should have to wait for it.
  return runBackup(app, { ...setUp, ledger }, { rereadsFiles: true });
}

async function runBackup(
  app: App,
  setUp: SetUp,
  { writesAnyway = false, rereadsFiles = false, dropsOldPasswords, onProgress }: RunOptions,
): Promise<RunOutcome> {
  const { files, services, session, vault } = app;
  const { database, key } = session.vault();
  const nextLock = session.nextLock();
  await vault.whenLoaded();
  await database.check();
  const bound = untilLockOrDeadline(services.timers, nextLock);
  const folder = await bound(() => services.folders.reopen(setUp.bookmark));
  const subfolder = await openOrCreate(boundedFolder(folder, bound), setUp.subfolder);

  // The vault may have been loading anew since, and half of it must never pass for all.
  const entries = await vault.whenLoaded();
  const lacksEntries = countUnreadable(app) > 0 || database.isDamaged();
  const checkpoint = takeCheckpoint(app, setUp.masterSalt);
  const job: Job = {
    crypto: services.crypto,
    stored: files.stored,
    series: setUp,
    subfolder,
    contents: { ...contentsOf(app, entries), exportedAt: checkpoint.exportedAt },
    writesAnyway,
    rereadsFiles,
    saveLedger: (next) => database.write((sql) => writeLedger(sql, key, next)),
  };
  const { ledger, lackingFiles } = await untilLock(nextLock, onProgress, (report) =>
    backUp(job, report),
  );
  const isNew = ledger.backups.length > setUp.ledger.backups.length;
  const isRecordOutdated =
    checkpoint.changesIncluded !== lackingFiles.length || isBackupUnderOldPassword(app);
  if (isNew || isRecordOutdated) {
    await recordBackupSaved(app, { ...checkpoint, lackingFiles });
  }

  const missingFiles = await findMissing(files.stored, filesNamedBy(entries));
  if (lacksEntries || lackingFiles.length > 0 || missingFiles.length > 0) {
    return { keepsAll: true, ledger };
  }

  const dropped = dropsOldPasswords ? backupsUnderOldPasswords(setUp) : [];
  const kept = backupsToKeep(ledger.backups.filter((backup) => !dropped.includes(backup)));
  const pruned = await prune(subfolder, ledger, kept);
  if (pruned !== ledger) await job.saveLedger(pruned);
  return { keepsAll: false, ledger: pruned };
}
