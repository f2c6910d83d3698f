import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';
import { codedError, noAnswer } from '../../../test/phone/answers';
import { FOLDER_PICKER_CANCELLED, userPicksAFolder } from '../../../test/phone/pickedFolders';
import { readAll } from '../../lib/byteSource';

// expo-file-system ships its own mock, which keeps files in memory.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../../modules/picked-folders', () =>
  jest.requireActual('../../../test/phone/pickedFolders'),
);

const BYTES = Uint8Array.of(1, 2, 3);
const LARGE = 'abcde'.repeat(1_000_000);

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockResolvedValue();
});
afterEach(() => jest.restoreAllMocks());

function fileAt(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

/** As on a phone, Android's picker hands over the original unless it is asked for a copy. */
function userPicksAFile() {
  const original = fileAt('file:///downloads/export.csv');
  const copy = fileAt(Paths.cache, 'DocumentPicker', 'copy.csv');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const { uri } = Platform.OS === 'ios' || copyToCacheDirectory ? copy : original;
    return { canceled: false, assets: [{ name: original.name, uri }] };
  });
  return { original, copy };
}

function folderPickerFails(code) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(codedError(code));
}

async function writeBackup(text = '{}') {
  const file = await files.create('backup.json', 'application/json');
  await file.append(new TextEncoder().encode(text));
  return file;
}

const textOf = async (file) => new TextDecoder().decode(await readAll(file));
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

describe('picking', () => {
  it('gives the file under its own name', async () => {
    userPicksAFile();
    const picked = await files.pick();
    expect([picked.name, ...(await readAll(picked))]).toEqual(['export.csv', ...BYTES]);
  });

  it('gives a type to a file whose type Android cannot tell', async () => {
    const { uri } = userPicksAFile().copy;
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'key', uri, mimeType: null }] });
    expect((await files.pick()).type).toBe('application/octet-stream');
  });

  it('deletes what the picker had copied before it failed', async () => {
    const { copy } = userPicksAFile();
    getDocumentAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(files.pick()).rejects.toThrow('No space');
    expect(copy.exists).toBe(false);
  });

  it('reads a piece from the middle', async () => {
    userPicksAFile();
    const picked = await files.pick();
    expect([...(await picked.read(1, 1))]).toEqual([2]);
  });

  it("discards the copy and keeps the user's file", async () => {
    const { original, copy } = userPicksAFile();
    await (await files.pick()).discard();
    expect([copy.exists, original.exists]).toEqual([false, true]);
  });

  it('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });
});

describe('an outgoing file', () => {
  it('leaves an earlier one of the same name alone', async () => {
    const [earlier, later] = [await writeBackup('earlier'), await writeBackup('Łódź')];
    expect([await textOf(earlier), await textOf(later)]).toEqual(['earlier', 'Łódź']);
  });

  it('grows by what is appended', async () => {
    const backup = await writeBackup('ab');
    await backup.append(Uint8Array.of(99));
    expect(await textOf(backup)).toBe('abc');
  });

  it('does not grow through `write`, which on a full iPhone would end the app', async () => {
    const write = jest.spyOn(File.prototype, 'write');
    await writeBackup();
    expect(write).not.toHaveBeenCalled();
  });

  it('outlives a sweep while the share sheet is open', async () => {
    shareAsync.mockImplementation(noAnswer);
    void (await writeBackup()).share();
    await files.sweep();
    expect(sharedFile().exists).toBe(true);
  });

  it('outlives the closed share sheet only on Android, whose receivers read it later', async () => {
    const backup = await writeBackup();
    await backup.share();
    await backup.discard();
    await jest.advanceTimersByTimeAsync(0);
    expect(sharedFile().exists).toBe(Platform.OS === 'android');
  });

  it('is gone ten minutes after it was shared and discarded', async () => {
    const backup = await writeBackup();
    await backup.share();
    await backup.discard();
    await jest.advanceTimersByTimeAsync(10 * 60 * 1000);
    expect(sharedFile().exists).toBe(false);
  });

  it('is gone at once when the share sheet did not open', async () => {
    shareAsync.mockRejectedValue(codedError('ERR_SHARING_FAILED'));
    const backup = await writeBackup();
    await expect(backup.share()).rejects.toThrow('ERR_SHARING_FAILED');
    await backup.discard();
    await jest.advanceTimersByTimeAsync(0);
    expect(sharedFile().exists).toBe(false);
  });

  it('stays for the first receiver on Android when a second sheet did not open', async () => {
    const backup = await writeBackup();
    await backup.share();
    shareAsync.mockRejectedValue(codedError('ERR_SHARING_FAILED'));
    await backup.share().catch(() => {});
    await backup.discard();
    await jest.advanceTimersByTimeAsync(0);
    expect(sharedFile().exists).toBe(Platform.OS === 'android');
  });

  it('is saved to the folder that the user picks', async () => {
    const folder = userPicksAFolder();
    const backup = await writeBackup();
    expect(await backup.saveToFolder()).toBe(true);
    expect(await new File(folder, 'backup.json').text()).toBe('{}');
  });

  it('is saved a piece at a time when it is large', async () => {
    const folder = userPicksAFolder();
    const backup = await writeBackup(LARGE);
    const write = jest.spyOn(File.prototype, 'write');
    await backup.saveToFolder();
    expect(write.mock.calls[0][0].length).toBeLessThan(LARGE.length);
    expect((await new File(folder, 'backup.json').text()) === LARGE).toBe(true);
  });

  it('leaves nothing in a folder that loses a piece', async () => {
    const folder = userPicksAFolder();
    const backup = await writeBackup(LARGE);
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {});
    await expect(backup.saveToFolder()).rejects.toMatchObject({ reason: 'refused' });
    expect(folder.list()).toEqual([]);
  });

  it('is not saved as an empty file after a sweep', async () => {
    const folder = userPicksAFolder();
    const backup = await writeBackup();
    await files.sweep();
    await expect(backup.saveToFolder()).rejects.toThrow('swept');
    expect(folder.list()).toEqual([]);
  });

  it('leaves nothing in a folder that has no room for it', async () => {
    const folder = userPicksAFolder();
    const backup = await writeBackup();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC (No space left on device)');
    });
    await expect(backup.saveToFolder()).rejects.toMatchObject({ reason: 'full' });
    expect(folder.list()).toEqual([]);
  });

  it('is not saved when the folder picker is cancelled', async () => {
    folderPickerFails(FOLDER_PICKER_CANCELLED);
    const backup = await writeBackup();
    expect(await backup.saveToFolder()).toBe(false);
  });

  it('rejects when the folder picker fails', async () => {
    folderPickerFails('ERR_UNEXPECTED');
    const backup = await writeBackup();
    await expect(backup.saveToFolder()).rejects.toThrow('ERR_UNEXPECTED');
  });
});

describe('sweeping', () => {
  it('deletes outgoing files', async () => {
    const backup = await writeBackup();
    await files.sweep();
    expect(backup.size()).toBeFalsy();
  });

  it('deletes a copy that the picker left when the app was killed', async () => {
    const folder = Platform.select({
      ios: new Directory(Paths.document, '../tmp/app.example-Inbox'),
      android: new Directory(Paths.cache, 'DocumentPicker'),
    });
    const copy = fileAt(folder, 'export.csv');
    await files.sweep();
    expect(copy.exists).toBe(false);
  });

  it('goes on past a folder that will not delete', async () => {
    await files.sweep();
    await writeBackup();
    const copy = fileAt(Paths.cache, 'Camera', 'shot.jpg');
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Busy');
    });
    await expect(files.sweep()).rejects.toThrow('Busy');
    expect(copy.exists).toBe(false);
  });

  it('leaves the rest of the cache alone', async () => {
    const font = fileAt(Paths.cache, 'font.ttf');
    await files.sweep();
    expect(font.exists).toBe(true);
  });
});
