import type { ByteSource } from '../lib/byteSource';

export const UNKNOWN_TYPE = 'application/octet-stream';

/** The picker's copy of a file, in the app's cache. */
export interface PickedFile extends ByteSource {
  name: string;
  /** A media type, as the system guesses it from the name. */
  type: string;
  /** Deletes the copy. Do so as soon as it has been read. */
  discard(): Promise<void>;
}

/** A file in the app's cache, on its way out. */
export interface OutgoingFile extends ByteSource {
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the share sheet. Resolves alike whether the user finished or cancelled. */
  share(): Promise<void>;
  /** Copies it, as a new file, to a folder the user picks. False when the user cancels. */
  saveToFolder(): Promise<boolean>;
  /** Deletes it, as soon as no other app may still be reading it. */
  discard(): Promise<void>;
}

/** The way in and out of the app for files. */
export interface Files {
  /** True on Android, whose share sheet may offer no way to save. */
  offersSaveToFolder: boolean;
  /** How much room the phone's disk has left. */
  freeBytes(): number;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** An empty file. The name must be a plain one, with no path in it. */
  create(name: string, type: string): Promise<OutgoingFile>;
  /** Discards all that is in the cache, from this run and from earlier ones. */
  sweep(): Promise<void>;
}

export interface Printer {
  /** Opens the print dialog. Cancelling it is not an error. */
  print(html: string): Promise<void>;
}
