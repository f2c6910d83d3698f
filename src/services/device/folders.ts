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
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLED_CODES.some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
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
    remove: () => explained(() => folderAccess.remove(file)),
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
  const directory = await folderAccess.createDirectory(parent, name);
  const folder = await toFolder(directory);
  if (folder.name === name) return folder;
  // Android has numbered it, because the name is taken.
  if (folder.name.startsWith(`${name} (`)) await folderAccess.remove(directory);
  throw new FolderError('refused');
}

/** Deletes a new file that cannot be filled, because half a file must not pass for a backup. */
async function createFilled(
  parent: Directory,
  name: string,
  type: string,
  fill: (file: File) => Promise<void>,
): Promise<FolderFile> {
  const file = await folderAccess.createFile(parent, name, type);
  try {
    await fill(file);
  } catch (error) {
    if (file.exists) await folderAccess.remove(file);
    throw error;
  }
  return toFolderFile(file);
}

async function toFolder(directory: Directory): Promise<Folder> {
  return {
    name: await folderAccess.nameOf(directory),
    list: () => explained(() => list(directory)),
    createFolder: (name) => explained(() => createFolder(directory, name)),
    write(name, type, bytes) {
      const fill = (file: File): Promise<void> => folderAccess.write(file, bytes, 0);
      return explained(() => createFilled(directory, name, type, fill), bytes.length);
    },
  };
}

/**
 * In a picked folder, `copy` cannot write to a file that exists and gives no way to delete one that
 * it left half written.
 */
async function copyInto(file: File, source: ByteSource): Promise<void> {
  const size = source.size();
  await forEachPiece(source, COPY_PIECE_BYTES, (piece, offset) =>
    folderAccess.write(file, piece, offset),
  );
  // The folder may be another app's, which is free to take an append for an overwrite.
  if (size > COPY_PIECE_BYTES && file.size !== size) throw new Error('The copy is incomplete');
}

async function toPickedFolder(directory: Directory): Promise<PickedFolder> {
  return {
    ...(await toFolder(directory)),
    bookmark: () => explained(() => folderAccess.bookmark(directory)),
    copyIn(name, type, source) {
      const fill = (file: File): Promise<void> => copyInto(file, source);
      return explained(() => createFilled(directory, name, type, fill), source.size());
    },
  };
}

export const folders: Folders = {
  async pick() {
    const directory = await pickDirectory();
    return directory && explained(() => toPickedFolder(directory));
  },

  async reopen(bookmark) {
    const uri = await explained(() => folderAccess.resolve(bookmark));
    const directory = uri === null ? null : new Directory(uri);
    // A folder whose permission was taken back looks the same.
    if (!directory?.exists) throw new FolderError('gone');
    return explained(() => toFolder(directory));
  },
};
