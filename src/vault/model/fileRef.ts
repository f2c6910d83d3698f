import * as v from 'valibot';

import { idSchema } from './idSchema';

/** What a field holds of a file. A file never changes: a rotated photo is a new one. */
export interface FileRef {
  id: string;
  /** 32 random bytes in base64, which seal this file alone. */
  key: string;
  name: string;
  /** A media type, such as `image/jpeg`. */
  type: string;
  bytes: number;
  /** The CRC-32 of an imported file, by which a later import knows it again. */
  checksum?: number;
}

/** A file's field, in an entry or in a draft. */
export interface LabelledFile {
  id: string;
  label: string;
  file: FileRef;
}

interface WithFields {
  fields: readonly { file?: unknown }[];
}

/** Far past what any client stores. It only keeps a made-up size from causing endless work. */
const ABSURD_BYTES = 2 ** 31;

const fileRefSchema = v.object({
  id: idSchema,
  key: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{43}=$/)),
  name: v.string(),
  type: v.string(),
  bytes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(ABSURD_BYTES)),
});

/** Every save goes through all the vault's files, so each is checked only once. */
const checkedRefs = new WeakSet<object>();

/** A field whose `file` is malformed stays an ordinary field. */
export function isFileField<Item extends { file?: unknown }>(
  field: Item,
): field is Item & { file: FileRef } {
  const { file } = field;
  if (typeof file !== 'object' || file === null) return false;
  if (!checkedRefs.has(file) && v.is(fileRefSchema, file)) checkedRefs.add(file);
  return checkedRefs.has(file);
}

/** Each file once, although a duplicate or a conflict copy names the same ones. */
export function filesNamedBy(entries: readonly WithFields[]): FileRef[] {
  const byId = new Map<string, FileRef>();
  for (const { fields } of entries) {
    for (const field of fields) if (isFileField(field)) byId.set(field.file.id, field.file);
  }
  return [...byId.values()];
}

export function totalBytes(files: readonly Pick<FileRef, 'bytes'>[]): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}
