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

/** Throws `FileLimitError` unless the draft and the vault have room for one more file of this size. */
export function requireRoomForFile(bytes: number, draft: Draft, entries: readonly Entry[]): void {
  if (bytes > MAX_FILE_BYTES) throw new FileLimitError('fileTooLarge');
  if (draft.fields.filter(isFileField).length >= MAX_FILES_PER_ENTRY) {
    throw new FileLimitError('tooManyFiles');
  }
  if (draft.fields.length >= MAX_FIELDS) throw new FileLimitError('tooManyFields');

  const others = entries.filter(({ id }) => id !== draft.id);
  const used = totalBytes(filesNamedBy([...others, draft]));
  if (used + bytes > MAX_FILE_BYTES_PER_VAULT) throw new FileLimitError('vaultFull');
}
