import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickedFolders } from '../../../modules/picked-folders';
import { withDeadline } from '../../lib/deadline';
import { CALL_DEADLINE_MS, TRANSFER_DEADLINE_MS } from '../folders';

/** All that differs between the two platforms in a picked folder. */
interface FolderAccess {
  bookmark(directory: Directory): Promise<string>;
  /** Gives the folder's URI. Null when the user has deleted the folder. */
  resolve(bookmark: string): Promise<string | null>;
  nameOf(item: Directory | File): Promise<string>;
  list(directory: Directory): Promise<(Directory | File)[]>;
  readable(file: File): Promise<File>;
  /** When the name is taken, Android numbers the new item and iOS refuses. */
  createDirectory(parent: Directory, name: string): Promise<Directory>;
  createFile(parent: Directory, name: string, type: string): Promise<File>;
  /** The offset is always the file's end. */
  write(file: File, piece: Uint8Array, offset: number): Promise<void>;
  remove(item: Directory | File): Promise<void>;
}

/** The folder may be another app's, which need never answer. */
function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return withDeadline(answer, CALL_DEADLINE_MS);
}

/** The picker has made the permission last, so the tree's URI is all that has to be kept. */
const android: FolderAccess = {
  bookmark: async ({ uri }) => uri,
  resolve: async (uri) => uri,
  nameOf: async (item) => (await inTime(pickedFolders().nameOf(item.uri))) ?? item.name,
  async list(directory) {
    const items = await inTime(pickedFolders().list(directory.uri));
    return items.map(({ uri, isDirectory }) => (isDirectory ? new Directory(uri) : new File(uri)));
  },
  readable: async (file) => file,
  createDirectory: async (parent, name) => parent.createDirectory(name),
  createFile: async (parent, name, type) => parent.createFile(name, type),
  // A handle in a picked folder may close by itself, and not every folder takes an append.
  write: async (file, piece, offset) => file.write(piece, { append: offset > 0 }),
  remove: async (item) => item.delete(),
};

/** A file that has yet to be downloaded is listed as `.name.icloud`. */
function realName({ name }: Directory | File): string {
  return name.replace(/^\.(.+)\.icloud$/, '$1');
}

/** iCloud Drive and the phone have the one, and an external drive has the other. */
const TRASH_FOLDERS = ['.Trash', '.Trashes'];

const ios: FolderAccess = {
  bookmark: ({ uri }) => inTime(pickedFolders().bookmark(uri)),
  async resolve(bookmark) {
    const uri = await inTime(
      pickedFolders()
        .resolve(bookmark)
        .catch(() => null),
    );
    // A bookmark follows its folder into Recently Deleted, which the system empties by itself.
    return uri?.split('/').some((name) => TRASH_FOLDERS.includes(name)) ? null : uri;
  },
  nameOf: async (item) => realName(item),
  async list(directory) {
    await inTime(pickedFolders().download(directory.uri));
    return directory.list();
  },
  async readable(listed) {
    const file = new File(listed.parentDirectory, realName(listed));
    await withDeadline(pickedFolders().download(file.uri), TRANSFER_DEADLINE_MS);
    return file;
  },
  async createDirectory(parent, name) {
    const directory = new Directory(parent, name);
    await inTime(pickedFolders().createFolder(directory.uri));
    return directory;
  },
  async createFile(parent, name) {
    const file = new File(parent, name);
    await inTime(pickedFolders().createFile(file.uri));
    return file;
  },
  write: (file, piece) =>
    withDeadline(pickedFolders().append(file.uri, piece), TRANSFER_DEADLINE_MS),
  remove: ({ uri }) => inTime(pickedFolders().remove(uri)),
};

export const folderAccess = Platform.OS === 'android' ? android : ios;
