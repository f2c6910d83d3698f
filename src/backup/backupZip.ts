import { BackupError, MAX_IMPORT_BYTES } from './backupFile';
import { passParts, tryEachFile, type CarriedFiles, type LackingFile } from './carriedFiles';
import { BACKUP_JSON, FILES_FOLDER, isBackupJson } from './layout';
import { sourceOf, type ByteSource } from '../lib/byteSource';
import { forEachPiece } from '../lib/pieces';
import { twoStages } from '../lib/progress';
import type { OnProgress } from '../lib/slices';
import { ZipError, type ZipEntry } from '../lib/zip/format';
import { listZip, salvageZip } from '../lib/zip/listZip';
import { openUnchecked, readEntry } from '../lib/zip/readEntry';
import type { ZipWriter } from '../lib/zip/zipWriter';
import { PART_BYTES, partCount } from '../vault/files/parts';
import type { StoredFiles } from '../vault/files/storedFiles';
import type { Entry } from '../vault/model/entry';
import type { FileRef } from '../vault/model/fileRef';

export interface BackupZip {
  json: Uint8Array;
  files: CarriedFiles;
}

/** Names the files that it leaves out, because they are damaged or missing on this device. */
export async function writeBackupZip(
  zip: ZipWriter,
  { json, entries }: { json: Uint8Array; entries: readonly Entry[] },
  stored: StoredFiles,
  onProgress?: OnProgress,
): Promise<LackingFile[]> {
  function addFile(file: FileRef, onPart: OnProgress): Promise<boolean> {
    const readPart = stored.partReader(file);
    // The writer goes through the file twice.
    const passes = twoStages(onPart, partCount(file), partCount(file));
    return zip.add(`${FILES_FOLDER}/${file.id}`, (take) =>
      passParts(file, readPart, take, passes.shift()),
    );
  }

  // The entries come first, so that a ZIP that was cut off still has them.
  await zip.add(BACKUP_JSON, (take) =>
    forEachPiece(sourceOf(json), PART_BYTES, take).then(() => true),
  );
  const leftOut = await tryEachFile(entries, addFile, onProgress);
  await zip.finish();
  return leftOut;
}

/** Also takes a backup that was zipped again, or cut off. Throws a `BackupError`. */
export async function readBackupZip(zip: ByteSource): Promise<BackupZip> {
  try {
    return await readByDirectory(zip).catch((error: unknown) => salvage(zip, error));
  } catch (error) {
    throw error instanceof ZipError ? new BackupError(error.reason) : error;
  }
}

async function readByDirectory(zip: ByteSource): Promise<BackupZip> {
  const backup = await backupAmong(zip, await listZip(zip));
  if (!backup) throw new BackupError('invalid');
  return backup;
}

/** The local headers say again all that a lost or damaged directory did. */
async function salvage(zip: ByteSource, failure: unknown): Promise<BackupZip> {
  const backup = await backupAmong(zip, await salvageZip(zip));
  if (!backup) throw failure;
  return backup;
}

/** Of several, the one nearest the top. */
export function findBackupJson(entries: ZipEntry[]): ZipEntry | undefined {
  return entries
    .filter(({ name }) => isBackupJson(name))
    .sort((a, b) => a.name.length - b.name.length)[0];
}

async function backupAmong(zip: ByteSource, entries: ZipEntry[]): Promise<BackupZip | null> {
  const json = findBackupJson(entries);
  if (!json) return null;
  const folder = json.name.slice(0, -BACKUP_JSON.length) + FILES_FOLDER;
  const byName = new Map(entries.map((entry) => [entry.name, entry]));

  async function open(id: string): Promise<ByteSource | null> {
    const entry = byName.get(`${folder}/${id}`);
    // Each part's tag proves more than the CRC would, and the CRC would take most of the time.
    const sealed = entry && (await openUnchecked(zip, entry).catch(nullIfUnreadable));
    if (!sealed) return null;
    return {
      size: sealed.size,
      read: async (offset, length) =>
        (await sealed.read(offset, length).catch(nullIfUnreadable)) ?? new Uint8Array(0),
    };
  }

  return { json: await readEntry(zip, json, MAX_IMPORT_BYTES), files: { open } };
}

/** One bad entry costs one file. A failure to read the disk still stops everything. */
function nullIfUnreadable(error: unknown): null {
  if (error instanceof ZipError) return null;
  throw error;
}
