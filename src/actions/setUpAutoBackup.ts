import type { App } from './app';
import { backUpIfDue } from './autoBackup';
import { masterSaltFor } from './backupHealth';
import { confirmOwner, type OwnerProof } from './confirmOwner';
import { boundedFolder, untilLockOrDeadline } from '../backup/automatic/boundedFolder';
import {
  readSetUp,
  startSeries,
  withPassword,
  writeSetUp,
  type Series,
  type SetUp,
} from '../backup/automatic/setUp';
import type { OnProgress } from '../lib/slices';
import { randomId } from '../security/randomId';
import { findNamed, type Folder, type PickedFolder } from '../services/folders';
import { clearSlot } from '../vault/storage/slots';

export interface AutoBackupChoice {
  folder: PickedFolder;
  proof: OwnerProof;
  /** When it is the master password, the backups follow a change of that. */
  password: string;
}

/** Replaces any earlier set-up, and makes the first backup. False when the owner is not confirmed. */
export async function turnOnAutoBackup(
  app: App,
  { folder, proof, password }: AutoBackupChoice,
  onProgress?: OnProgress,
): Promise<boolean> {
  const { autoBackup, services, session, settings } = app;
  if (!(await confirmOwner(app, proof))) return false;
  const { database, key } = session.vault();
  const masterSalt = masterSaltFor(app, proof, password);
  const bound = untilLockOrDeadline(services.timers, session.nextLock());

  await autoBackup.betweenRuns(async () => {
    const bookmark = await bound(() => folder.bookmark());
    const earlier = await database.read((sql) => readSetUp(sql, key));
    const series = await seriesIn(app, boundedFolder(folder, bound), { earlier, password });
    const isAsBefore =
      series.subfolder === earlier?.subfolder && series.passwordNumber === earlier.passwordNumber;
    if (!isAsBefore) await settings.update({ backupsChangedSinceSheet: true });

    const phoneId = settings.getState().autoBackupPhoneId ?? randomId(services.crypto);
    const setUp = { ...series, bookmark, folderName: folder.name, masterSalt, phoneId };
    await database.write((sql) => writeSetUp(sql, key, setUp));
    await settings.update({ autoBackupPhoneId: phoneId });
  });
  await backUpIfDue(app, onProgress);
  return true;
}

/** Choosing the same folder again goes on with the backups that this phone has there. */
async function seriesIn(
  app: App,
  folder: Folder,
  { earlier, password }: { earlier: SetUp | null; password: string },
): Promise<Series> {
  const { crypto } = app.services;
  const isOwn = earlier !== null && earlier.phoneId === app.settings.getState().autoBackupPhoneId;
  if (isOwn && findNamed((await folder.list()).folders, earlier.subfolder)) {
    return withPassword(crypto, earlier, password);
  }

  const series = await startSeries(crypto, password);
  // A folder that takes nothing is refused here, while any earlier set-up still stands.
  await folder.createFolder(series.subfolder);
  return series;
}

/** Forgets the folder and the key. The backups stay. */
export async function turnOffAutoBackup(app: App): Promise<void> {
  const { autoBackup, session, settings } = app;
  const { database } = session.vault();
  await autoBackup.betweenRuns(async () => {
    await database.write((sql) => clearSlot(sql, 'autoBackup'));
    await settings.record({ autoBackupPhoneId: null });
    autoBackup.noteTurnedOff();
  });
}
