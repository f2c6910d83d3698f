import type { SyncClient } from './client';
import type { FileSpace } from './fileSpace';
import type { Queue } from '../lib/queue';
import type { StoredFiles } from '../vault/files/storedFiles';
import type { Entry } from '../vault/model/entry';
import { filesNamedBy, type FileRef } from '../vault/model/fileRef';

/** A sync client, with the two ends of its files. */
export interface FileClient extends SyncClient {
  fileSpace: FileSpace;
  /** The spaces that a cut-off has left, and that are not erased yet. */
  oldFileSpaces(): Promise<FileSpace[]>;
  stored: StoredFiles;
  /** How much room this device's disk has left. */
  freeBytes(): number;
  /** All the live entries, as they are at this moment. */
  entries(): Entry[];
  /** Those of these files that an earlier version or a deleted entry names. */
  keptAmong(ids: string[]): Promise<FileRef[]>;
  /** An entry that cannot be read may name any file. */
  isEveryRowReadable(): Promise<boolean>;
  /** Runs a job that no sync of entries may overlap. */
  betweenRuns: Queue;
}

export function namedFiles(client: FileClient): FileRef[] {
  return filesNamedBy(client.entries());
}
