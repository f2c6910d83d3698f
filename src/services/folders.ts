import type { ByteSource } from '../lib/byteSource';

export type FolderProblem = 'gone' | 'full' | 'refused';

/** Stands in for the system's own errors, which quote the user's paths. */
export class FolderError extends Error {
  override name = 'FolderError';
  readonly reason: FolderProblem;

  constructor(reason: FolderProblem) {
    super(reason);
    this.reason = reason;
  }
}

export interface FolderFile {
  name: string;
  /** In a cloud folder, this may have to download it. */
  open(): Promise<ByteSource>;
  remove(): Promise<void>;
}

export interface Listing {
  files: FolderFile[];
  folders: Folder[];
}

/** A folder outside the app. Other apps and devices may change it at any time. */
export interface Folder {
  name: string;
  /** Android gives an empty listing when a cloud folder does not answer. */
  list(): Promise<Listing>;
  /** A name that is taken is refused. */
  createFolder(name: string): Promise<Folder>;
  /**
   * Never overwrites: when the name is taken, Android numbers the new file and iOS refuses. A
   * failure leaves nothing, but a kill may leave half a file.
   */
  write(name: string, type: string, bytes: Uint8Array): Promise<FolderFile>;
}

export interface PickedFolder extends Folder {
  /** Leads back to the folder after a restart. */
  bookmark(): Promise<string>;
  /** Like `write`, for a file that may be too large to hold. */
  copyIn(name: string, type: string, source: ByteSource): Promise<FolderFile>;
}

export const CALL_DEADLINE_MS = 60_000;
/** A cloud folder may have to move a whole file over a slow connection. */
export const TRANSFER_DEADLINE_MS = 10 * 60_000;

/**
 * Folders that the user picks in the system's picker. Work in one throws `FolderError`, and one
 * that does not answer in time counts as refusing. Reads, and on Android writes too, are
 * synchronous in expo-file-system, so no deadline can end those.
 */
export interface Folders {
  /** Null when the user cancels. */
  pick(): Promise<PickedFolder | null>;
  reopen(bookmark: string): Promise<Folder>;
}

export function findNamed<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  return items.find((item) => item.name === name);
}
