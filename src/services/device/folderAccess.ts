import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { append } from './append';
import { pickedFolders } from '../../../modules/picked-folders';

/** All that differs between the two platforms in a picked folder. */
interface FolderAccess {
  bookmark(directory: Directory): Promise<string>;
  /** Gives the folder's URI. Null when the user has deleted the folder. */
  resolve(bookmark: string): Promise<string | null>;
  nameOf(item: Directory | File): Promise<string>;
  list(directory: Directory): Promise<(Directory | File)[]>;
  readable(file: File): Promise<File>;
  append(file: File, bytes: Uint8Array): void;
}

/** The picker has made the permission last, so the tree's URI is all that has to be kept. */
const android: FolderAccess = {
  bookmark: async ({ uri }) => uri,
  resolve: async (uri) => uri,
  nameOf: async (item) => (await pickedFolders().nameOf(item.uri)) ?? item.name,
  async list(directory) {
    const items = await pickedFolders().list(directory.uri);
    return items.map(({ uri, isDirectory }) => (isDirectory ? new Directory(uri) : new File(uri)));
  },
  readable: async (file) => file,
  // A handle in a picked folder may close by itself.
  append: (file, bytes) => file.write(bytes, { append: true }),
};

/** A file that has yet to be downloaded is listed as `.name.icloud`. */
function realName({ name }: Directory | File): string {
  return name.replace(/^\.(.+)\.icloud$/, '$1');
}

/** iCloud Drive and the phone have the one, and an external drive has the other. */
const TRASH_FOLDERS = ['.Trash', '.Trashes'];

const ios: FolderAccess = {
  bookmark: ({ uri }) => pickedFolders().bookmark(uri),
  async resolve(bookmark) {
    const uri = await pickedFolders().resolve(bookmark);
    // A bookmark follows its folder into Recently Deleted, which the system empties by itself.
    return uri.split('/').some((name) => TRASH_FOLDERS.includes(name)) ? null : uri;
  },
  nameOf: async (item) => realName(item),
  async list(directory) {
    await pickedFolders().download(directory.uri);
    return directory.list();
  },
  async readable(listed) {
    const file = new File(listed.parentDirectory, realName(listed));
    await pickedFolders().download(file.uri);
    return file;
  },
  append,
};

export const folderAccess = Platform.OS === 'android' ? android : ios;
