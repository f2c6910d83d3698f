import {
  BackupError,
  MAX_IMPORT_BYTES,
  openBackup,
  parseBackup,
  type BackupContents,
  type BackupFile,
} from './backupFile';
import { readBackupZip } from './backupZip';
import type { CarriedFiles } from './carriedFiles';
import { readAll, type ByteSource } from '../lib/byteSource';
import type { OnProgress } from '../lib/slices';
import { isZip } from '../lib/zip/listZip';
import type { Crypto } from '../services/crypto';

/** A well-formed backup that is still encrypted. */
export interface Backup extends BackupFile {
  /** A bare JSON file has none. */
  files?: CarriedFiles;
}

/** A decrypted backup. Its files are still sealed, and still where the backup is. */
export interface OpenedBackup extends BackupContents, Pick<Backup, 'files'> {}

/** Takes a JSON file or a ZIP, whose `files` go on reading the source. Throws a `BackupError`. */
export async function readBackup(crypto: Crypto, source: ByteSource): Promise<Backup> {
  if (await isZip(source)) {
    const { json, files } = await readBackupZip(source);
    return { ...parseBackup(crypto, json), files };
  }
  if (source.size() > MAX_IMPORT_BYTES) throw new BackupError('tooLarge');
  return parseBackup(crypto, await readAll(source));
}

export async function openWithFiles(
  crypto: Crypto,
  backup: Backup,
  password: string,
  onProgress?: OnProgress,
): Promise<OpenedBackup> {
  return { ...(await openBackup(crypto, backup, password, onProgress)), files: backup.files };
}
