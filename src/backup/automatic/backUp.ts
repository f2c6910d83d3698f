import dayjs from 'dayjs';

import type { Ledger, WrittenBackup } from './ledger';
import { nextName } from './names';
import { withBackupKey, type Series } from './setUp';
import { copyFile, isSoundJson, writeJson } from './writing';
import type { OnProgress } from '../../lib/slices';
import type { Crypto } from '../../services/crypto';
import { findNamed, FolderError, type Folder, type FolderFile } from '../../services/folders';
import type { StoredFiles } from '../../vault/files/storedFiles';
import { filesNamedBy } from '../../vault/model/fileRef';
import type { BackupContents } from '../backupFile';
import { filesByName } from '../backupFolder';
import { tryEachFile, type LackingFile } from '../carriedFiles';
import { fingerprintOf } from '../fingerprint';
import { FILES_FOLDER } from '../layout';

const DAYS_BETWEEN_REREADS = 30;

export interface Job {
  crypto: Crypto;
  stored: StoredFiles;
  series: Series;
  subfolder: Folder;
  contents: BackupContents;
  /** Writes a backup even if nothing has changed. */
  writesAnyway: boolean;
  /** Reads every file in the folder again, and replaces any that is damaged. */
  rereadsFiles: boolean;
  saveLedger(ledger: Ledger): Promise<void>;
}

export interface Outcome {
  ledger: Ledger;
  /** Files that neither the folder nor this device has whole. */
  lackingFiles: LackingFile[];
}

export async function openOrCreate(parent: Folder, name: string): Promise<Folder> {
  return findNamed((await parent.list()).folders, name) ?? parent.createFolder(name);
}

/** A file can be damaged where it lies, and its name does not tell. */
export function areFilesDueForRereading({ backups, filesReadAt }: Ledger, now: Date): boolean {
  if (!backups.at(-1)?.fileIds.length) return false;
  if (filesReadAt === null) return true;
  // The last reading may be dated in the future, by a clock that was wrong.
  return Math.abs(dayjs(now).diff(filesReadAt, 'day')) >= DAYS_BETWEEN_REREADS;
}

/** Writes what the subfolder lacks. Files come first, so that no backup is ever without them. */
export async function backUp(job: Job, onProgress: OnProgress): Promise<Outcome> {
  const { ledger, lackingFiles } = await addFiles(job, onProgress);
  return { ledger: await addJson(job, ledger), lackingFiles };
}

async function addFiles(job: Job, onProgress: OnProgress): Promise<Outcome> {
  const { ledger } = job.series;
  const { entries } = job.contents;
  const ids = filesNamedBy(entries).map(({ id }) => id);
  if (ids.length === 0) return { ledger, lackingFiles: [] };

  const folder = await openOrCreate(job.subfolder, FILES_FOLDER);
  const copies = await filesByName(folder);
  const isKnownSound = (id: string): boolean => copies.has(id) && !ledger.begun.includes(id);
  const soundIds = new Set(job.rereadsFiles ? [] : ledger.fileIds.filter(isKnownSound));
  const dueIds = ids.filter((id) => !soundIds.has(id));
  if (dueIds.length === 0) return { ledger, lackingFiles: [] };

  const { begun } = await noteBegun(job, ledger, dueIds);
  const lackingFiles = await tryEachFile(
    entries,
    async (file, onPart) => {
      if (soundIds.has(file.id)) return true;
      const earlierCopy = copies.get(file.id);
      const isCopied = await copyFile(job, folder, { file, earlierCopy }, onPart);
      if (isCopied) soundIds.add(file.id);
      return isCopied;
    },
    onProgress,
  );

  const unproven = union(begun, ledger.fileIds).filter((name) => !soundIds.has(name));
  const filesReadAt = dueIds.length === ids.length ? job.contents.exportedAt : ledger.filesReadAt;
  const next = { ...ledger, fileIds: [...soundIds], filesReadAt, begun: unproven };
  await job.saveLedger(next);
  return { ledger: next, lackingFiles };
}

async function addJson(job: Job, ledger: Ledger): Promise<Ledger> {
  const { contents, crypto, series, subfolder } = job;
  const { passwordNumber } = series;
  const present = await filesByName(subfolder);
  const fingerprint = await fingerprintOf(contents);
  const last = ledger.backups.at(-1);
  const isUnchanged = last?.fingerprint === fingerprint && last.passwordNumber === passwordNumber;
  if (isUnchanged && !job.writesAnyway && (await stillOpens(job, last, present.get(last.name)))) {
    return ledger;
  }

  const taken = [...present.keys(), ...ledger.backups.map(({ name }) => name), ...ledger.begun];
  const name = nextName(contents.exportedAt, taken);
  await noteBegun(job, ledger, [name]);
  await withBackupKey(crypto, series, (key) =>
    writeJson(crypto, subfolder, { name, contents, key }),
  );

  const written: WrittenBackup = {
    name,
    exportedAt: contents.exportedAt,
    entryCount: contents.entries.length,
    fingerprint,
    fileIds: filesNamedBy(contents.entries).map(({ id }) => id),
    passwordNumber,
    lostAfter: 0,
  };
  const entryIds = contents.entries.map(({ id }) => id);
  const next = withBackup(ledger, written, entryIds);
  await job.saveLedger(next);
  return next;
}

/** One that cannot be read counts as damaged, since the cure is the same: to write another. */
async function stillOpens(
  { crypto, series }: Job,
  { exportedAt }: WrittenBackup,
  json: FolderFile | undefined,
): Promise<boolean> {
  if (!json) return false;
  return withBackupKey(crypto, series, (key) =>
    isSoundJson(crypto, json, { exportedAt, key }).catch((error: unknown) => {
      if (error instanceof FolderError) return false;
      throw error;
    }),
  );
}

/** Adds a backup, and notes on the one before it how much has vanished in between. */
function withBackup(ledger: Ledger, written: WrittenBackup, entryIds: string[]): Ledger {
  const next = { ...ledger, lastEntryIds: entryIds };
  const last = ledger.backups.at(-1);
  if (!last) return { ...next, backups: [written] };

  const held = new Set([...entryIds, ...written.fileIds]);
  const lostAfter = [...ledger.lastEntryIds, ...last.fileIds].filter((id) => !held.has(id)).length;
  return { ...next, backups: [...ledger.backups.slice(0, -1), { ...last, lostAfter }, written] };
}

/** Whatever a kill leaves half written is then known to be ours to remove. */
async function noteBegun(job: Job, ledger: Ledger, names: string[]): Promise<Ledger> {
  const next = { ...ledger, begun: union(ledger.begun, names) };
  await job.saveLedger(next);
  return next;
}

function union(some: string[], others: string[]): string[] {
  return [...new Set([...some, ...others])];
}
