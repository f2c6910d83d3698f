import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pause } from '../../lib/slices';
import { UNKNOWN_TYPE, type Files, type OutgoingFile, type PickedFile } from '../files';
import { fileSource } from './fileSource';
import { folders } from './folders';
import { LIBRARY_FOLDERS, removeLibraryFolder } from './libraryFolders';

const OUTGOING_FOLDER = 'Outgoing';
/** Android's receivers read a shared file after the sheet has closed, and never say when they have. */
const ANDROID_READING_MILLISECONDS = 10 * 60 * 1000;

/** By the name of an outgoing file's folder: resolves when no other app can be reading it. */
const beingRead = new Map<string, Promise<unknown>>();

function remove(item: Directory | File): void {
  const reading = beingRead.get(item.name);
  // If that fails, the next sweep does it.
  if (reading) reading.then(() => remove(item)).catch(() => undefined);
  else if (item.exists) item.delete();
}

async function pick(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: '*/*',
    // iOS has made a copy already. Without one, Android would give us the original to delete.
    copyToCacheDirectory: Platform.OS === 'android',
  }).catch((error: unknown) => {
    // On a full disk, it leaves as much as it could copy.
    removeLibraryFolder('DocumentPicker');
    throw error;
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const copy = new File(asset.uri);
  // Whatever its types say, Android gives null when it cannot tell.
  const type = asset.mimeType ?? UNKNOWN_TYPE;
  return { ...fileSource(copy), name: asset.name, type, discard: async () => remove(copy) };
}

async function saveToFolder(file: File, type: string): Promise<boolean> {
  const folder = await folders.pick();
  if (!folder) return false;
  if (!file.exists) throw new Error('A lock swept the file away while the picker was open');

  // Android numbers the new file when its name is taken, so no older backup is overwritten.
  await folder.copyIn(file.name, type, fileSource(file));
  return true;
}

async function waitForReceivers(): Promise<void> {
  if (Platform.OS === 'android') await pause(ANDROID_READING_MILLISECONDS);
}

function share(file: File, type: string): Promise<void> {
  const { name } = file.parentDirectory;
  const sharing = shareAsync(file.uri, { mimeType: type });
  // A sheet that failed to open has given the file to nobody, but an earlier one may have.
  const reading = Promise.allSettled([beingRead.get(name), sharing.then(waitForReceivers)]).then(
    () => {
      // It may have been shared again meanwhile.
      if (beingRead.get(name) === reading) beingRead.delete(name);
    },
  );
  beingRead.set(name, reading);
  return sharing;
}

/** On a full disk, iOS's `write` with `append` raises an Objective-C exception. A handle throws. */
function append(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

async function create(name: string, type: string): Promise<OutgoingFile> {
  // A folder of its own keeps it apart from an earlier file of the same name.
  const folder = new Directory(Paths.cache, OUTGOING_FOLDER, randomUUID());
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return {
    ...fileSource(file),
    append: async (bytes) => append(file, bytes),
    share: () => share(file, type),
    saveToFolder: () => saveToFolder(file, type),
    discard: async () => remove(folder),
  };
}

function itemsIn(folder: Directory): (Directory | File)[] {
  return folder.exists ? folder.list() : [];
}

/** iOS puts the picker's copies in tmp/<bundle identifier>-Inbox. */
function inboxes(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const items = itemsIn(new Directory(Paths.document.parentDirectory, 'tmp'));
  return items.filter(({ name }) => name.endsWith('-Inbox'));
}

/** A failure rejects, but only after every item has had its turn. */
async function tryEach<Item>(items: readonly Item[], work: (item: Item) => void): Promise<void> {
  await Promise.all(items.map(async (item) => work(item)));
}

async function sweep(): Promise<void> {
  await Promise.all([
    tryEach(itemsIn(new Directory(Paths.cache, OUTGOING_FOLDER)), remove),
    tryEach(LIBRARY_FOLDERS, removeLibraryFolder),
    tryEach(inboxes(), remove),
  ]);
}

export const files: Files = {
  offersSaveToFolder: Platform.OS === 'android',
  freeBytes: () => Paths.availableDiskSpace,
  pick,
  create,
  sweep,
};
