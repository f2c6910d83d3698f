import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';

// expo-file-system ships its own mock, which keeps files in memory.
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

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

function userPicksAFolder(name) {
  const folder = new Directory(Paths.document, name);
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  return folder;
}

function folderPickerFails(code) {
  const error = Object.assign(new Error(code), { code });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
}

const writeBackup = (text = '{}') => files.write('backup.json', text);

describe('picking', () => {
  it('reads a file of exactly the largest size, under its own name', async () => {
    userPicksAFile();
    expect(await files.pick(3)).toEqual({ status: 'picked', name: 'export.csv', bytes: BYTES });
  });

  it("deletes the copy and keeps the user's file", async () => {
    const { original, copy } = userPicksAFile();
    await files.pick(3);
    expect([copy.exists, original.exists]).toEqual([false, true]);
  });

  it('refuses a file that is too large, and deletes the copy', async () => {
    const { copy } = userPicksAFile();
    expect(await files.pick(2)).toEqual({ status: 'tooLarge' });
    expect(copy.exists).toBe(false);
  });

  it('deletes a copy that cannot be read', async () => {
    const { copy } = userPicksAFile();
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('Unreadable'));
    await expect(files.pick(3)).rejects.toThrow('Unreadable');
    expect(copy.exists).toBe(false);
  });

  it('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick(3)).toEqual({ status: 'cancelled' });
  });
});

describe('an outgoing file', () => {
  it('replaces an earlier one of the same name', async () => {
    await writeBackup('a longer, earlier text');
    const backup = await writeBackup('Łódź');
    expect(new TextDecoder().decode(await backup.read())).toBe('Łódź');
  });

  it('can still be read after the share sheet has closed', async () => {
    const backup = await writeBackup();
    await backup.share();
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{}');
  });

  it('is saved to the folder that the user picks', async () => {
    const folder = userPicksAFolder('Backups');
    const backup = await writeBackup();
    expect(await backup.saveToFolder()).toBe(true);
    expect(await new File(folder, 'backup.json').text()).toBe('{}');
  });

  it('leaves nothing in a folder that has no room for it', async () => {
    const folder = userPicksAFolder('Full');
    const backup = await writeBackup();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(backup.saveToFolder()).rejects.toThrow('No space left');
    expect(folder.list()).toEqual([]);
  });

  it('is not saved when the folder picker is cancelled', async () => {
    folderPickerFails('ERR_PICKER_CANCELLED');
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
    await expect(backup.read()).rejects.toThrow('does not exist');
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

  it('leaves the rest of the cache alone', async () => {
    const font = fileAt(Paths.cache, 'font.ttf');
    await files.sweep();
    expect(font.exists).toBe(true);
  });
});
