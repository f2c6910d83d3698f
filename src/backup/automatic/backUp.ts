import { fingerprintOf } from './fingerprint';
import type { Ledger, WrittenBackup } from './ledger';
import { datedName } from './names';
import { withBackupKey, type Series } from './setUp';
import { copyFile, writeJson } from './writing';
import type { OnProgress } from '../../lib/slices';
import type { Crypto } from '../../services/crypto';
import { findNamed, type Folder } from '../../services/folders';
import type { StoredFiles } from '../../vault/files/storedFiles';
import { filesNamedBy } from '../../vault/model/fileRef';
import type { BackupContents } from '../backupFile';
import { FILES_FOLDER, filesByName } from '../backupFolder';
import { tryEachFile, type LackingFile } from '../carriedFiles';

export interface Job {
  crypto: Crypto;
  stored: StoredFiles;
  series: Series;
  subfolder: Folder;
  contents: BackupContents;
  /** Writes a backup even if nothing has changed, and reads every file in the folder again. */
  isThorough: boolean;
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
  const soundIds = new Set(job.isThorough ? [] : ledger.fileIds.filter(isKnownSound));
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
  const next = { ...ledger, fileIds: [...soundIds], begun: unproven };
  await job.saveLedger(next);
  return { ledger: next, lackingFiles };
}

async function addJson(job: Job, ledger: Ledger): Promise<Ledger> {
  const { contents, crypto, series, subfolder } = job;
  const { passwordNumber } = series;
  const present = await filesByName(subfolder);
  const fingerprint = await fingerprintOf(contents);
  const last = ledger.backups.at(-1);
  const isUpToDate =
    last?.fingerprint === fingerprint &&
    last.passwordNumber === passwordNumber &&
    present.has(last.name);
  if (isUpToDate && !job.isThorough) return ledger;

  const taken = new Set([...present.keys(), ...ledger.backups.map((backup) => backup.name)]);
  const name = datedName(contents.exportedAt, taken);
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
  };
  const next = { ...ledger, backups: [...ledger.backups, written] };
  await job.saveLedger(next);
  return next;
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
