import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { folders } from './folders';
import { pickedFolders } from '../../../modules/picked-folders';
import { readAll, sourceOf } from '../../lib/byteSource';

// expo-file-system ships its own mock, which keeps files in memory.
jest.mock('../../../modules/picked-folders');

const BYTES = Uint8Array.of(1, 2, 3);

/** Each platform's module has only its own functions. */
const NATIVE = Platform.select({
  ios: {
    bookmark: async (uri) => btoa(uri),
    resolve: async (bookmark) => atob(bookmark),
    download: async () => {},
  },
  android: {
    nameOf: async (uri) => Paths.basename(uri),
    list: async (uri) =>
      new Directory(uri)
        .list()
        .map((item) => ({ uri: item.uri, isDirectory: item instanceof Directory })),
  },
});

let directory;
let folder;
beforeEach(async () => {
  pickedFolders.mockReturnValue(NATIVE);
  directory = new Directory(Paths.document, randomUUID());
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  folder = await folders.pick();
});
afterEach(() => jest.restoreAllMocks());

function writingFails(message) {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error(message);
  });
}

it('reports a cancelled picker', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await folders.pick()).toBeNull();
});

it('finds what it wrote again by the folder’s bookmark', async () => {
  await (await folder.createFolder('inner')).write('a.json', 'application/json', BYTES);

  const reopened = await folders.reopen(await folder.bookmark());
  const [inner] = (await reopened.list()).folders;
  const [file] = (await inner.list()).files;

  expect([inner.name, file.name, ...(await readAll(await file.open()))]).toEqual([
    'inner',
    'a.json',
    ...BYTES,
  ]);
});

it('reads back a file that it copied in', async () => {
  const copy = await folder.copyIn('a.zip', 'application/zip', sourceOf(BYTES));
  expect([...(await readAll(await copy.open()))]).toEqual([...BYTES]);
});

it('says that a deleted folder is gone', async () => {
  const bookmark = await folder.bookmark();
  directory.delete();
  await expect(folders.reopen(bookmark)).rejects.toMatchObject({ reason: 'gone' });
});

it('says on iOS that a folder in Recently Deleted is gone', async () => {
  const deleted = new Directory(directory, '.Trash', 'Backups');
  deleted.create({ intermediates: true });
  Directory.pickDirectoryAsync.mockResolvedValue(deleted);
  const bookmark = await (await folders.pick()).bookmark();

  const { reason } = await folders.reopen(bookmark).catch((error) => error);

  expect(reason).toBe(Platform.select({ ios: 'gone' }));
});

it('does not append with `write` on iOS, where a full disk would end the app', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  await folder.copyIn('a.zip', 'application/zip', sourceOf(new Uint8Array(5 * 1024 * 1024)));
  expect(write.mock.calls.some(([, options]) => options?.append)).toBe(Platform.OS === 'android');
});

it('leaves nothing in a folder that is full', async () => {
  writingFails('write failed: ENOSPC (No space left on device)');
  await expect(folder.write('a', 'text/plain', BYTES)).rejects.toMatchObject({ reason: 'full' });
  expect(directory.list()).toEqual([]);
});

it('keeps the user’s paths out of its errors', async () => {
  writingFails('Cannot write to /Maria/Divorce');
  await expect(folder.write('a', 'text/plain', BYTES)).rejects.toThrow(/^refused$/);
});

it('names a file in a cloud folder as the user sees it', async () => {
  // iOS lists a placeholder, and Android's URI holds only the provider's own ID.
  new File(directory, Platform.OS === 'ios' ? '.a.json.icloud' : '4711').create();
  if (Platform.OS === 'android') jest.spyOn(NATIVE, 'nameOf').mockResolvedValue('a.json');
  expect((await folder.list()).files[0].name).toBe('a.json');
});
