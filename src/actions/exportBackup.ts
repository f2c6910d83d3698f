import { utf8ToBytes } from '@noble/ciphers/utils.js';

import type { App } from './app';
import { contentsOf } from './backupContents';
import { masterSaltFor, recordBackupSaved, takeCheckpoint, type Checkpoint } from './backupHealth';
import { confirmOwner, type OwnerProof } from './confirmOwner';
import { countUnreadable } from './repair';
import { untilLock } from './untilLock';
import {
  BackupError,
  backupFileName,
  writeBackup,
  type BackupContents,
} from '../backup/backupFile';
import { writeBackupZip } from '../backup/backupZip';
import { countParts, findLackingFiles, type LackingFile } from '../backup/carriedFiles';
import { fingerprintOf } from '../backup/fingerprint';
import { openWithFiles, readBackup, type OpenedBackup } from '../backup/readBackup';
import type { ByteSource } from '../lib/byteSource';
import { twoStages } from '../lib/progress';
import type { OnProgress } from '../lib/slices';
import { ZipError } from '../lib/zip/format';
import { listZip } from '../lib/zip/listZip';
import { createZipWriter } from '../lib/zip/zipWriter';
import type { OutgoingFile } from '../services/files';

/** How many times longer it takes to write a part than to read it back. */
const WRITING_TO_CHECKING = 5;

/** A backup in the app's cache, which has been read back but is not kept anywhere yet. */
export interface ExportedBackup extends Checkpoint {
  file: OutgoingFile;
  name: string;
  format: 'json' | 'zip';
  /** A media type. */
  type: string;
  /** In bytes. */
  size: number;
  entryCount: number;
  /** It tells whether the vault has changed since. */
  fingerprint: string;
  /** Entries that could not be read, and so are not in the file. */
  damagedCount: number;
  /** Files that are damaged or have not arrived, and so are not in it either. */
  lackingFiles: LackingFile[];
}

/** What is to be written, and what it takes to read that back. */
interface Job extends BackupContents {
  file: OutgoingFile;
  json: Uint8Array;
  password: string;
}

/** An unlocked vault is not enough to export. Null when the owner is not confirmed. */
export async function exportBackup(
  app: App,
  proof: OwnerProof,
  password: string,
  onProgress?: OnProgress,
): Promise<ExportedBackup | null> {
  if (!(await confirmOwner(app, proof))) return null;
  const { clock, crypto, files } = app.services;
  const { database, key } = app.session.vault();
  await database.check();
  await app.vault.whenLoaded();
  const { entries, edits } = contentsOf(app, app.vault.getState().entries);
  const damagedCount = countUnreadable(app);
  const checkpoint = takeCheckpoint(app, masterSaltFor(app, proof, password));
  const { exportedAt } = checkpoint;

  const fingerprint = await fingerprintOf({ entries, edits });
  const json = utf8ToBytes(await writeBackup(crypto, { entries, exportedAt, edits }, password));
  key.assertUnlocked();
  const nextLock = app.session.nextLock();
  const format = countParts(entries) > 0 ? 'zip' : 'json';
  const write = format === 'zip' ? writeZip : writeJson;
  const name = backupFileName(clock.now(), format);
  const type = `application/${format}`;
  const file = await files.create(name, type);
  try {
    const lackingFiles = await untilLock(nextLock, onProgress, (report) =>
      write(app, { file, json, entries, exportedAt, password }, report),
    );
    app.diagnostics.record({ name: 'export' });
    const counts = { size: file.size(), entryCount: entries.length, damagedCount };
    return { ...checkpoint, ...counts, file, fingerprint, format, name, type, lackingFiles };
  } catch (error) {
    // If this fails too, the next lock or start does it.
    await file.discard().catch(() => undefined);
    throw error;
  }
}

async function writeJson(app: App, job: Job, onProgress: OnProgress): Promise<LackingFile[]> {
  await job.file.append(job.json);
  await readBack(app, job.file, { ...job, lackingFiles: [] }, onProgress);
  return [];
}

async function writeZip(app: App, job: Job, onProgress: OnProgress): Promise<LackingFile[]> {
  const parts = countParts(job.entries);
  const [onWriting, onChecking] = twoStages(onProgress, WRITING_TO_CHECKING * parts, parts);
  const zip = createZipWriter(job.file.append, app.services.clock.now());
  const lackingFiles = await writeBackupZip(zip, job, app.files.stored, onWriting);

  // The app can do without the directory, but other programs cannot.
  await listZip(job.file);
  await readBack(app, job.file, { ...job, lackingFiles }, onChecking);
  return lackingFiles;
}

/** Opens a backup and each of its files. It rejects unless all that was written is there. */
export async function readBack(
  { services: { crypto } }: App,
  source: ByteSource,
  written: { exportedAt: string; lackingFiles: LackingFile[]; password: string },
  onProgress: OnProgress,
): Promise<OpenedBackup> {
  const backup = await readBackup(crypto, source);
  // Where there are files, they take nearly all of the time.
  const [onEntries, onFiles] = backup.files ? [undefined, onProgress] : [onProgress, undefined];
  const opened = await openWithFiles(crypto, backup, written.password, onEntries);
  if (opened.exportedAt !== written.exportedAt) throw new Error('An older backup was read back');
  const lacking = await findLackingFiles(crypto, opened, onFiles);
  if (lacking.length > written.lackingFiles.length) throw new Error('A file was not read back');
  return opened;
}

export function isTooLarge(error: unknown): boolean {
  return (error instanceof BackupError || error instanceof ZipError) && error.reason === 'tooLarge';
}

/** A cancelled share looks like a finished one, so this does not count as saving. */
export function shareBackup({ presence }: App, { file }: ExportedBackup): Promise<void> {
  return presence.withSystemUi(() => file.share());
}

/** False when the user cancels. */
export async function saveBackupToFolder(app: App, backup: ExportedBackup): Promise<boolean> {
  const isSaved = await app.presence.withSystemUi(() => backup.file.saveToFolder());
  if (isSaved) await recordBackupSaved(app, backup);
  return isSaved;
}
