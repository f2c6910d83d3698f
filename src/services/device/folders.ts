import { Directory, File, Paths } from 'expo-file-system';

import type { ByteSource } from '../../lib/byteSource';
import { forEachPiece } from '../../lib/pieces';
import {
  FolderError,
  type Folder,
  type FolderFile,
  type Folders,
  type Listing,
  type PickedFolder,
} from '../folders';
import { hasErrorCode } from './errorCode';
import { fileSource } from './fileSource';
import { folderAccess } from './folderAccess';

/** Android's, and iOS's. */
const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const COPY_PIECE_BYTES = 4 * 1024 * 1024;

/** Null when the user cancels. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLED_CODES.some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
}

/** Deletes a new file that cannot be filled, because half a file must not pass for a backup. */
async function fillOrDelete(file: File, fill: () => unknown): Promise<void> {
  try {
    await fill();
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/**
 * In a picked folder, `copy` cannot write to a file that exists and gives no way to delete one that
 * it left half written.
 */
export function copyInto(file: File, source: ByteSource): Promise<void> {
  return fillOrDelete(file, async () => {
    const size = source.size();
    await forEachPiece(source, COPY_PIECE_BYTES, (piece, offset) =>
      offset === 0 ? file.write(piece) : folderAccess.append(file, piece),
    );
    // The folder may be another app's, which is free to take an append for an overwrite.
    if (size > COPY_PIECE_BYTES && file.size !== size) throw new Error('The copy is incomplete');
  });
}

/** Neither platform has a code for a full disk, and only Android names it in its message. */
async function explained<Result>(work: () => Promise<Result>, neededBytes = 0): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const isFull = String(error).includes('ENOSPC') || Paths.availableDiskSpace < neededBytes;
    throw new FolderError(isFull ? 'full' : 'refused');
  }
}

async function toFolderFile(file: File): Promise<FolderFile> {
  return {
    name: await folderAccess.nameOf(file),
    open: () => explained(async () => fileSource(await folderAccess.readable(file))),
    remove: () => explained(async () => file.delete()),
  };
}

async function list(directory: Directory): Promise<Listing> {
  const items = await folderAccess.list(directory);
  return {
    files: await Promise.all(items.filter((item) => item instanceof File).map(toFolderFile)),
    folders: await Promise.all(items.filter((item) => item instanceof Directory).map(toFolder)),
  };
}

async function createFolder(parent: Directory, name: string): Promise<Folder> {
  const directory = parent.createDirectory(name);
  const folder = await toFolder(directory);
  if (folder.name === name) return folder;
  // Android has numbered it, because the name is taken.
  if (folder.name.startsWith(`${name} (`)) directory.delete();
  throw new FolderError('refused');
}

async function fill(file: File, bytes: Uint8Array): Promise<FolderFile> {
  await fillOrDelete(file, () => file.write(bytes));
  return toFolderFile(file);
}

async function toFolder(directory: Directory): Promise<Folder> {
  return {
    name: await folderAccess.nameOf(directory),
    list: () => explained(() => list(directory)),
    createFolder: (name) => explained(() => createFolder(directory, name)),
    write: (name, type, bytes) =>
      explained(() => fill(directory.createFile(name, type), bytes), bytes.length),
  };
}

async function fillFrom(file: File, source: ByteSource): Promise<FolderFile> {
  await copyInto(file, source);
  return toFolderFile(file);
}

export const folders: Folders = {
  async pick() {
    const directory = await pickDirectory();
    if (!directory) return null;
    const bookmark = (): Promise<string> => explained(() => folderAccess.bookmark(directory));
    const copyIn: PickedFolder['copyIn'] = (name, type, source) =>
      explained(() => fillFrom(directory.createFile(name, type), source), source.size());
    return { ...(await toFolder(directory)), bookmark, copyIn };
  },

  async reopen(bookmark) {
    const uri = await folderAccess.resolve(bookmark).catch(() => null);
    const directory = uri === null ? null : new Directory(uri);
    // A folder whose permission was taken back looks the same.
    if (!directory?.exists) throw new FolderError('gone');
    return toFolder(directory);
  },
};
