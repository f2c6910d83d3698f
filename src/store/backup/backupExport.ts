import type { BackupHealth, Checkpoint } from './backupHealth';
import { backupFileName, openBackup, parseBackup, writeBackup } from '../../backup/backupFile';
import type { OnProgress } from '../../lib/slices';
import type { OutgoingFile } from '../../services/files';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';

/** A backup in the app's cache, which has been read back but is not kept anywhere yet. */
export interface ExportedBackup extends Checkpoint {
  file: OutgoingFile;
  name: string;
  entryCount: number;
  /** Entries that would not decrypt, and so are not in the file. */
  damagedCount: number;
}

/** An unlocked vault is not enough to export: the owner proves afresh who they are. */
export interface BackupExport {
  /** Null when `master` is not the master password. */
  withPassword(
    master: string,
    backupPassword: string,
    onProgress?: OnProgress,
  ): Promise<ExportedBackup | null>;
  /** Null when the biometric check is not passed. */
  withBiometrics(backupPassword: string, onProgress?: OnProgress): Promise<ExportedBackup | null>;
  /** A cancelled share looks like a finished one, so this does not count as saving. */
  share(backup: ExportedBackup): Promise<void>;
  /** False when the user cancels. */
  saveToFolder(backup: ExportedBackup): Promise<boolean>;
}

interface Dependencies extends CoreStores {
  backupHealth: BackupHealth;
}

export function createBackupExport(
  { clock, crypto, files }: Pick<Services, 'clock' | 'crypto' | 'files'>,
  { backupHealth, biometrics, diagnostics, masterPassword, presence, session, vault }: Dependencies,
): BackupExport {
  async function write(password: string, onProgress?: OnProgress): Promise<ExportedBackup> {
    const firstHalf: OnProgress = (done, total) => onProgress?.(done, 2 * total);
    const secondHalf: OnProgress = (done, total) => onProgress?.(total + done, 2 * total);
    const { key } = session.vault();
    await vault.whenLoaded();
    const { entries, damagedIds } = vault.getState();
    const checkpoint = backupHealth.checkpoint();
    const { exportedAt } = checkpoint;

    const text = await writeBackup(crypto, { entries, exportedAt }, password, firstHalf);
    key.assertUnlocked();
    const name = backupFileName(clock.now());
    const file = await files.write(name, text);

    const readBack = await openBackup(crypto, parseBackup(await file.read()), password, secondHalf);
    if (readBack.exportedAt !== exportedAt) throw new Error('An older backup was read back');
    diagnostics.record({ name: 'export' });
    const entryCount = readBack.entries.length;
    return { ...checkpoint, file, name, entryCount, damagedCount: damagedIds.length };
  }

  async function saveToFolder(backup: ExportedBackup): Promise<boolean> {
    const isSaved = await presence.withSystemUi(() => backup.file.saveToFolder());
    if (isSaved) await backupHealth.recordSaved(backup);
    return isSaved;
  }

  return {
    withPassword: async (master, backupPassword, onProgress) =>
      (await masterPassword.check(master)) ? write(backupPassword, onProgress) : null,
    withBiometrics: async (backupPassword, onProgress) =>
      (await biometrics.confirm()) ? write(backupPassword, onProgress) : null,
    share: ({ file }) => presence.withSystemUi(() => file.share()),
    saveToFolder,
  };
}
