import type { StoredFiles } from '../vault/files/storedFiles';
import type { FileRef } from '../vault/model/fileRef';

/** `unsupported` is a server that keeps no files, and `failed` a round that broke off. */
export type FileProblem = 'noRoom' | 'diskFull' | 'unsupported' | 'failed';

/** It counts parts. */
export interface FileProgress {
  done: number;
  total: number;
}

export interface FileStatus {
  /** The files that a live entry names, and that are not whole on this device. */
  missingIds: string[];
  /** Those of them that the last round found absent or damaged on the server. */
  strandedIds: string[];
  /** The files that are whole on this device, and were not when the server was last asked. */
  unsentIds: string[];
  /** The files or their space have changed, and no round has ended since. */
  isRoundDue: boolean;
  progress: FileProgress | null;
  /** Of the download that comes before a cut-off, or before erasing the synced copy. */
  lastDownload: FileProgress | null;
  problems: FileProblem[];
}

export const NO_FILES: FileStatus = {
  missingIds: [],
  strandedIds: [],
  unsentIds: [],
  isRoundDue: false,
  progress: null,
  lastDownload: null,
  problems: [],
};

export function areFilesWaiting({ missingIds, unsentIds }: FileStatus): boolean {
  return missingIds.length > 0 || unsentIds.length > 0;
}

export async function findMissing(stored: StoredFiles, files: FileRef[]): Promise<FileRef[]> {
  const missing: FileRef[] = [];
  for (const file of files) if ((await stored.lackingParts(file)).length > 0) missing.push(file);
  return missing;
}
