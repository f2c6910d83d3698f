import { fileFields, type Entry, type FileField } from '../model/entry';

export interface FileInEntry {
  entry: Entry;
  field: FileField;
}

/** A file that two entries share is listed for both, since it takes room until both let it go. */
export function largestFiles(entries: readonly Entry[], count: number): FileInEntry[] {
  return entries
    .flatMap((entry) => fileFields(entry).map((field) => ({ entry, field })))
    .sort((a, b) => b.field.file.bytes - a.field.file.bytes)
    .slice(0, count);
}
