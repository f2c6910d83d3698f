import dayjs from 'dayjs';

import { dateInName, numberInName, SUBFOLDER_PREFIX } from './automatic/names';
import type { CarriedFiles } from './carriedFiles';
import { BACKUP_JSON, FILES_FOLDER } from './layout';
import { readBackup, type Backup } from './readBackup';
import type { Crypto } from '../services/crypto';
import { findNamed, type Folder, type FolderFile } from '../services/folders';

const DATED_BACKUP = /^innerpocket-.*\.(json|zip)$/;

/** A file that has a backup's name. It has not been read. */
export interface FoundBackup {
  file: FolderFile;
  /** An ISO time or a plain day. Null when neither its name nor its folder's tells. */
  date: string | null;
  folderName: string;
  filesFolder?: Folder;
}

/** The backups in a folder, in its set-ups' subfolders and in unzipped exports, newest first. */
export async function findBackups(folder: Folder): Promise<FoundBackup[]> {
  const { files, folders } = await folder.list();
  const here = files
    .filter(({ name }) => name === BACKUP_JSON || DATED_BACKUP.test(name))
    .map((file) => ({
      file,
      date: dateInName(file.name) ?? dateInName(folder.name),
      folderName: folder.name,
      filesFolder: findNamed(folders, FILES_FOLDER),
    }));
  // The user may have picked a whole drive, so other folders are not searched.
  const ours = folders.filter(({ name }) => /^innerpocket/i.test(name));
  const below = await Promise.all(ours.map(findBackups));
  const order = folder.name.startsWith(SUBFOLDER_PREFIX) ? byNumber : byDate;
  return below.reduce(mergeByDate, here.sort(order));
}

function byDate(a: FoundBackup, b: FoundBackup): number {
  return dayjs(b.date ?? 0).diff(a.date ?? 0);
}

/** A set-up numbers its backups, and no wrong clock can upset that order. */
function byNumber(a: FoundBackup, b: FoundBackup): number {
  return numberInName(b.file.name) - numberInName(a.file.name) || byDate(a, b);
}

/** Unlike a sort, it keeps the order within each of the two lists. */
function mergeByDate(some: FoundBackup[], others: FoundBackup[]): FoundBackup[] {
  const [one] = some;
  const [other] = others;
  if (!one || !other) return [...some, ...others];
  return byDate(one, other) <= 0
    ? [one, ...mergeByDate(some.slice(1), others)]
    : [other, ...mergeByDate(some, others.slice(1))];
}

/** Throws a `BackupError` or a `FolderError`. */
export async function readFoundBackup(crypto: Crypto, found: FoundBackup): Promise<Backup> {
  const backup = await readBackup(crypto, await found.file.open());
  if (backup.files || !found.filesFolder) return backup;
  return { ...backup, files: await carriedIn(found.filesFolder) };
}

async function carriedIn(folder: Folder): Promise<CarriedFiles> {
  const copies = await filesByName(folder);
  // A file that a cloud folder will not hand over is named as missing, and the rest restores.
  return {
    open: async (id) =>
      copies
        .get(id)
        ?.open()
        .catch(() => null) ?? null,
  };
}

export async function filesByName(folder: Folder): Promise<Map<string, FolderFile>> {
  const { files } = await folder.list();
  return new Map(files.map((file) => [file.name, file]));
}
