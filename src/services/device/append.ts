import { FileMode, type File } from 'expo-file-system';

/** On a full disk, iOS's `write` with `append` raises an Objective-C exception. A handle throws. */
export function append(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
