import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

const itemAt = (uri) => (new File(uri).exists ? new File(uri) : new Directory(uri));

/** Each platform's module has only its own functions. */
const native = Platform.select({
  ios: {
    bookmark: async (uri) => btoa(uri),
    resolve: async (bookmark) => atob(bookmark),
    download: async () => {},
    createFolder: async (uri) => new Directory(uri).create(),
    createFile: async (uri) => new File(uri).create(),
    append: async (uri, bytes) => new File(uri).write(bytes, { append: true }),
    remove: async (uri) => itemAt(uri).delete(),
  },
  android: {
    nameOf: async (uri) => Paths.basename(uri),
    list: async (uri) =>
      new Directory(uri)
        .list()
        .map((item) => ({ uri: item.uri, isDirectory: item instanceof Directory })),
  },
});

/** Stands for modules/picked-folders, on the files that expo-file-system's mock keeps in memory. */
export const pickedFolders = () => native;

/** The native call that every listing of a folder waits for. */
export const spyOnListing = () => jest.spyOn(native, Platform.OS === 'ios' ? 'download' : 'list');

/** Gives the folder, which is new and empty. */
export function userPicksAFolder() {
  const directory = new Directory(Paths.document, randomUUID());
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

export const FOLDER_PICKER_CANCELLED = Platform.select({
  ios: 'ERR_FILE_PICKING_CANCELLED',
  android: 'ERR_PICKER_CANCELLED',
});
