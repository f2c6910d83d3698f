import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import { readAll } from '../../lib/byteSource';
import { pause, type OnProgress } from '../../lib/slices';
import type { Crypto } from '../../services/crypto';
import { UNKNOWN_TYPE } from '../../services/files';
import { FolderError, type Folder, type FolderFile } from '../../services/folders';
import type { FileContent, StoredFiles } from '../../vault/files/storedFiles';
import type { FileRef } from '../../vault/model/fileRef';
import {
  BackupError,
  openBackupWithKey,
  parseBackup,
  writeBackupWithKey,
  type BackupContents,
  type BackupKey,
} from '../backupFile';
import { isCarriedWhole, passParts } from '../carriedFiles';

export async function writeJson(
  crypto: Crypto,
  folder: Folder,
  { name, contents, key }: { name: string; contents: BackupContents; key: BackupKey },
): Promise<void> {
  const bytes = utf8ToBytes(await writeBackupWithKey(crypto, contents, key));
  await writeAndReadBack(folder, { name, type: 'application/json', bytes }, (written) =>
    isSoundJson(crypto, written, { exportedAt: contents.exportedAt, key }),
  );
}

/** Whether the file opens with the key, as the backup of that time. */
export async function isSoundJson(
  crypto: Crypto,
  json: FolderFile,
  { exportedAt, key }: { exportedAt: string; key: BackupKey },
): Promise<boolean> {
  // Parsing is one long call, so the screen gets its turn first.
  await pause();
  try {
    const file = parseBackup(crypto, await readAll(await json.open()));
    return (await openBackupWithKey(file, key.bytes)).exportedAt === exportedAt;
  } catch (error) {
    if (error instanceof BackupError) return false;
    throw error;
  }
}

/** Sees to it that the folder has a sound copy of the file. False when this device has none to give. */
export async function copyFile(
  { crypto, stored }: { crypto: Crypto; stored: StoredFiles },
  folder: Folder,
  { file, earlierCopy }: { file: FileRef; earlierCopy?: FolderFile },
  onPart: OnProgress,
): Promise<boolean> {
  const isSound = (copy: FolderFile): Promise<boolean> =>
    isCarriedWhole(crypto, { open: () => copy.open() }, file);
  if (earlierCopy && (await isSound(earlierCopy))) return true;

  const parts: Uint8Array[] = [];
  const readPart = stored.partReader(file);
  if (!(await passParts(file, readPart, (part) => parts.push(part), onPart))) return false;

  await earlierCopy?.remove();
  const content = { name: file.id, type: UNKNOWN_TYPE, bytes: concatBytes(...parts) };
  await writeAndReadBack(folder, content, isSound);
  return true;
}

async function writeAndReadBack(
  folder: Folder,
  { name, type, bytes }: FileContent,
  isSound: (written: FolderFile) => Promise<boolean>,
): Promise<void> {
  const written = await folder.write(name, type, bytes);
  // Under a name that Android has numbered, it would never be found again.
  if (written.name === name && (await isSound(written))) return;
  await written.remove();
  throw new FolderError('refused');
}
