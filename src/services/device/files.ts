import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, OutgoingFile, PickedFile } from '../files';
import { hasErrorCode } from './errorCode';

const OUTGOING_FOLDER = 'Outgoing';
/** Where expo-document-picker puts its copies on Android. */
const PICKER_FOLDER = 'DocumentPicker';
/** Backups are the only files that the app writes. */
const MIME_TYPE = 'application/json';

async function pick(maxBytes: number): Promise<PickedFile> {
  const { assets } = await getDocumentAsync({
    type: '*/*',
    // iOS has made a copy already. Without one, Android would give us the original to delete.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const copy = new File(asset.uri);
  try {
    if (copy.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', name: asset.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

async function saveToFolder(file: File): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;

  // Android numbers the new file when its name is taken, so no older backup is overwritten.
  const saved = folder.createFile(file.name, MIME_TYPE);
  try {
    saved.write(await file.bytes());
    return true;
  } catch (error) {
    // Half a file must not pass for a backup.
    saved.delete();
    throw error;
  }
}

async function write(name: string, text: string): Promise<OutgoingFile> {
  const file = new File(Paths.cache, OUTGOING_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return {
    read: () => file.bytes(),
    // The file stays until the next sweep: Android's receivers read it after the sheet closes.
    share: () => shareAsync(file.uri, { mimeType: MIME_TYPE }),
    saveToFolder: () => saveToFolder(file),
  };
}

async function sweep(): Promise<void> {
  for (const name of [PICKER_FOLDER, OUTGOING_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  if (Platform.OS === 'ios') {
    // iOS puts the picker's copies in tmp/<bundle identifier>-Inbox.
    const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
    for (const item of temporary.exists ? temporary.list() : []) {
      if (item.name.endsWith('-Inbox')) item.delete();
    }
  }
}

export const files: Files = { offersSaveToFolder: Platform.OS === 'android', pick, write, sweep };
