import type { App } from './app';
import { contentsOf } from './backupContents';
import { clearClipboard } from './eraseVault';
import { exportBackup, readBack, type ExportedBackup } from './exportBackup';
import { pickFolder } from './pickFolder';
import { restoreBackup } from './restoreBackup';
import { unlockWithBiometrics } from './unlock';
import { untilLock } from './untilLock';
import { timedName } from '../backup/automatic/names';
import { fingerprintOf } from '../backup/fingerprint';
import { freeName } from '../backup/freeName';
import type { OpenedBackup } from '../backup/readBackup';
import { twoStages } from '../lib/progress';
import type { OnProgress } from '../lib/slices';
import type { PickedFolder } from '../services/folders';
import { extrasInUse } from '../store/settings';

/** A backup that lies outside the app, and has been read back from there. */
export interface SavedBackup extends Pick<
  ExportedBackup,
  'damagedCount' | 'fingerprint' | 'lackingFiles'
> {
  contents: OpenedBackup;
  fileName: string;
  folderName: string;
  /** It becomes the new vault's master password. */
  password: string;
}

/** The way through a forgotten password begins here. False when biometrics did not unlock. */
export async function unlockToStartAgain(app: App): Promise<boolean> {
  app.startAgain.setStage('wanted');
  try {
    return await unlockWithBiometrics(app);
  } finally {
    if (app.session.getState().phase !== 'unlocked') app.startAgain.setStage(null);
  }
}

/** Exports under the new password, to a folder that the user picks. The vault is not changed. */
export async function saveToStartAgain(
  app: App,
  password: string,
  onProgress?: OnProgress,
): Promise<SavedBackup | 'noFolder' | 'notConfirmed'> {
  const nextLock = app.session.nextLock();
  const folder = await pickFolder(app);
  if (!folder) return 'noFolder';

  const [onExporting, onChecking] = twoStages(onProgress, 80, 20);
  const exported = await exportBackup(app, 'biometrics', password, onExporting);
  if (!exported) return 'notConfirmed';
  try {
    return await untilLock(nextLock, onChecking, (report) =>
      saveIn(app, folder, { ...exported, password }, report),
    );
  } finally {
    // If it fails, the next lock or start does it.
    await exported.file.discard().catch(() => undefined);
  }
}

async function saveIn(
  app: App,
  folder: PickedFolder,
  exported: ExportedBackup & { password: string },
  onProgress: OnProgress,
): Promise<SavedBackup> {
  const { damagedCount, exportedAt, file, fingerprint, format, lackingFiles, password } = exported;
  // With only its day, it would be listed below that day's backups under the forgotten password.
  const name = timedName(exportedAt, `.${format}`);
  const taken = (await folder.list()).files.map((other) => other.name);
  const copy = await folder.copyIn(freeName(name, taken), exported.type, file);
  try {
    const contents = await readBack(app, await copy.open(), exported, onProgress);
    const place = { fileName: copy.name, folderName: folder.name };
    return { ...place, contents, damagedCount, fingerprint, lackingFiles, password };
  } catch (error) {
    // A copy that was not read back must not pass for a backup.
    await copy.remove().catch(() => undefined);
    throw error;
  }
}

/** Erases the vault and restores the saved backup. If it stops in between, Welcome names that backup. */
export async function eraseAndRestore(app: App, saved: SavedBackup): Promise<void> {
  const { openedBackup, session, settings, startAgain, vault } = app;
  const { contents, fileName, folderName, password } = saved;
  const { key } = session.vault();
  const { autoLockSeconds, showsLastFour } = settings.getState();
  const extras = extrasInUse(settings.getState());

  await settings.update({
    startingAgain: { extras, fileName, folderName, oldSalt: session.meta().salt },
  });
  try {
    await clearClipboard(app);
    await openedBackup.hold(Promise.resolve(contents));
    const { entries } = vault.getState();
    const fingerprint = await fingerprintOf(contentsOf(app, entries));
    key.assertUnlocked();
    // Taking the fingerprint takes time, in which sync may bring yet another change.
    if (fingerprint !== saved.fingerprint || entries !== vault.getState().entries) {
      throw new BackupOutdatedError();
    }

    startAgain.setStage('replacing');
    // The sealed files stay, so restoring needs no room for them. Their keys are in the backup.
    await session.erase();
    await settings.record({ autoLockSeconds, showsLastFour });
    await restoreBackup(app, password);
  } finally {
    openedBackup.close();
    startAgain.setStage(null);
    await concludeStartingAgain(app);
  }
}

/** Sync has changed the vault since the backup was saved. */
export class BackupOutdatedError extends Error {
  override name = 'BackupOutdatedError';
}

/** Finds out which vault is there, also at a start that follows a kill. */
export async function concludeStartingAgain({ session, settings }: App): Promise<void> {
  const { startingAgain } = settings.getState();
  const { phase } = session.getState();
  if (startingAgain === null || !session.hasVault()) return;
  if (session.meta().salt === startingAgain.oldSalt) {
    return settings.record({ startingAgain: null });
  }

  session.resumeSetUp();
  if (phase === 'locked') await settings.record({ passwordChange: 'changed' });
}

/** The user has seen the receipt. */
export function finishStartingAgain({ session, settings }: App): Promise<void> {
  session.finishSetUp();
  return settings.record({ startingAgain: null });
}
