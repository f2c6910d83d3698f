import type { Draft } from '../editing/draft';
import type { Entry } from '../model/entry';
import { filesNamedBy, isFileField, totalBytes } from '../model/fileRef';
import {
  MAX_FIELDS,
  MAX_FILE_BYTES,
  MAX_FILE_BYTES_PER_VAULT,
  MAX_FILES_PER_ENTRY,
} from '../model/limits';

export type FileLimit = 'fileTooLarge' | 'tooManyFiles' | 'tooManyFields' | 'vaultFull';

export class FileLimitError extends Error {
  override name = 'FileLimitError';

  constructor(readonly limit: FileLimit) {
    super(limit);
  }
}

/** How many more files the draft may have, whatever their size. */
export function placesForFiles({ fields }: Draft): number {
  const files = fields.filter(isFileField);
  return Math.min(MAX_FILES_PER_ENTRY - files.length, MAX_FIELDS - fields.length);
}

/** Throws `FileLimitError` unless the draft and the vault have room for more files of these sizes. */
export function requireRoomForFiles(
  sizes: number[],
  draft: Draft,
  entries: readonly Entry[],
): void {
  if (sizes.some((bytes) => bytes > MAX_FILE_BYTES)) throw new FileLimitError('fileTooLarge');
  if (draft.fields.length + sizes.length > MAX_FIELDS) throw new FileLimitError('tooManyFields');
  if (sizes.length > placesForFiles(draft)) throw new FileLimitError('tooManyFiles');

  const others = entries.filter(({ id }) => id !== draft.id);
  const needed = sizes.reduce((sum, bytes) => sum + bytes, 0);
  requireRoomInVault(needed, [...others, draft]);
}

/** Throws `FileLimitError` unless this many bytes fit beside the files of these entries. */
export function requireRoomInVault(bytes: number, entries: readonly (Entry | Draft)[]): void {
  const used = totalBytes(filesNamedBy(entries));
  if (used + bytes > MAX_FILE_BYTES_PER_VAULT) throw new FileLimitError('vaultFull');
}
