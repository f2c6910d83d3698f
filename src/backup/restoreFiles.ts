import { readSealedPart, tryEachFile, type LackingFile } from './carriedFiles';
import type { OpenedBackup } from './readBackup';
import type { OnProgress } from '../lib/slices';
import { partIndexes } from '../vault/files/parts';
import type { StoredFiles } from '../vault/files/storedFiles';
import type { FileRef } from '../vault/model/fileRef';

export interface RestoredFiles {
  /** Files that were new to this device, or damaged or incomplete on it. */
  restoredFileCount: number;
  /** Files that neither the backup nor this device has whole. */
  lackingFiles: LackingFile[];
}

/** Stores each file that the backup's entries name, unless this device has it whole already. */
export async function restoreFiles(
  backup: OpenedBackup,
  { stored, inVault }: { stored: StoredFiles; inVault: FileRef[] },
  onProgress?: OnProgress,
): Promise<RestoredFiles> {
  const keysInVault = new Map(inVault.map(({ id, key }) => [id, key]));
  const storedIds = new Set(await stored.listIds());
  let restoredFileCount = 0;

  async function isWhole(file: FileRef): Promise<boolean> {
    return storedIds.has(file.id) && (await stored.checkParts(file)).length === 0;
  }

  async function restore(file: FileRef, onPart: OnProgress): Promise<boolean> {
    // Another file under the same ID must not take the place of the vault's.
    if ((keysInVault.get(file.id) ?? file.key) !== file.key) return false;
    if (await isWhole(file)) return true;
    const sealed = await backup.files?.open(file.id);
    if (!sealed) return false;

    const indexes = partIndexes(file);
    const wereAllSound = await stored.storeParts(file, indexes, (index) => {
      onPart(index, indexes.length);
      return readSealedPart(sealed, index);
    });
    // The device may have had just those parts that the backup lacks.
    const isRestored = wereAllSound || (await isWhole(file));
    if (isRestored) restoredFileCount += 1;
    return isRestored;
  }

  const lackingFiles = await tryEachFile(backup.entries, restore, onProgress);
  return { restoredFileCount, lackingFiles };
}
