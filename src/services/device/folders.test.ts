import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { folders } from './folders';
import { codedError, noAnswer } from '../../../test/phone/answers';
import {
  FOLDER_PICKER_CANCELLED,
  pickedFolders,
  spyOnListing,
  userPicksAFolder,
} from '../../../test/phone/pickedFolders';
import { readAll, sourceOf } from '../../lib/byteSource';

// expo-file-system ships its own mock, which keeps files in memory.
jest.mock('../../../modules/picked-folders', () =>
  jest.requireActual('../../../test/phone/pickedFolders'),
);

const BYTES = Uint8Array.of(1, 2, 3);
const native = pickedFolders();

let directory;
let folder;
beforeEach(async () => {
  directory = userPicksAFolder();
  folder = await folders.pick();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function writingFails(message) {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error(message);
  });
}

it('reports a cancelled picker', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(codedError(FOLDER_PICKER_CANCELLED));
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

it('copies in a large file whole', async () => {
  const large = Uint8Array.from({ length: 5 * 1024 * 1024 }, (_, index) => index % 251);
  const copy = await folder.copyIn('a.zip', 'application/zip', sourceOf(large));
  expect(Buffer.compare(await readAll(await copy.open()), large)).toBe(0);
});

it('removes a file', async () => {
  await (await folder.write('a.json', 'application/json', BYTES)).remove();
  expect(directory.list()).toEqual([]);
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
  if (Platform.OS === 'android') jest.spyOn(native, 'nameOf').mockResolvedValue('a.json');
  expect((await folder.list()).files[0].name).toBe('a.json');
});

/** Why the call has failed after so many minutes, if it has. */
async function problemAfter(minutes, call) {
  jest.useFakeTimers();
  const problem = call().catch(({ reason }) => reason);
  await jest.advanceTimersByTimeAsync(minutes * 60_000);
  return Promise.race([problem, 'none yet']);
}

it('gives up after a minute on a folder that does not list', async () => {
  spyOnListing().mockImplementation(noAnswer);
  expect(await problemAfter(1, folder.list)).toBe('refused');
});

if (Platform.OS === 'android') {
  it('gives up on a picked folder that does not say its name', async () => {
    jest.spyOn(native, 'nameOf').mockImplementation(noAnswer);
    expect(await problemAfter(1, folders.pick)).toBe('refused');
  });
}

if (Platform.OS === 'ios') {
  const writeFile = (bytes = BYTES) => folder.write('a.json', 'application/json', bytes);

  it.each([
    [9, 'none yet'],
    [10, 'refused'],
  ])('has, after %i minutes of a download, the problem %p', async (minutes, problem) => {
    const file = await writeFile();
    jest.spyOn(native, 'download').mockImplementation(noAnswer);
    expect(await problemAfter(minutes, file.open)).toBe(problem);
  });

  it('leaves nothing of a write that gets no answer', async () => {
    jest.spyOn(native, 'append').mockImplementation(noAnswer);
    expect([await problemAfter(10, writeFile), directory.list()]).toEqual(['refused', []]);
  });

  it('does not take a folder that is slow to be found for one that is gone', async () => {
    const bookmark = await folder.bookmark();
    jest.spyOn(native, 'resolve').mockImplementation(noAnswer);
    expect(await problemAfter(1, () => folders.reopen(bookmark))).toBe('refused');
  });

  it('keeps the file whose name a write asks for', async () => {
    const earlier = await writeFile();
    await expect(writeFile(Uint8Array.of(9))).rejects.toMatchObject({ reason: 'refused' });
    expect([...(await readAll(await earlier.open()))]).toEqual([...BYTES]);
  });

  it('changes the folder only through the calls that its provider hears of', async () => {
    const earlier = await writeFile();
    for (const call of ['createFolder', 'createFile', 'append', 'remove']) {
      jest.spyOn(native, call).mockResolvedValue();
    }

    await folder.createFolder('inner');
    await folder.write('b.json', 'application/json', BYTES);
    await folder.copyIn('c.zip', 'application/zip', sourceOf(BYTES));
    await earlier.remove();

    expect(directory.list().map(({ name }) => name)).toEqual(['a.json']);
  });
}
