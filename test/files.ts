import { randomBytes } from 'node:crypto';

import { entryIn } from './editing';
import type { Phone } from './phone';
import type { Running } from './stores';
import { addFile } from '../src/actions/editFiles';
import type { FileContent } from '../src/vault/files/storedFiles';
import { fileFields, type Entry } from '../src/vault/model/entry';
import type { FileRef } from '../src/vault/model/fileRef';

/** Random bytes. The default size makes three parts. */
export function makeContent(name = 'front.jpg', size = 300_000, type = 'image/jpeg'): FileContent {
  return { name, type, bytes: new Uint8Array(randomBytes(size)) };
}

export const onEntry = ({ id }: Pick<Entry, 'id'>) => ({ entryId: id, isDraft: false });

/** Adds a file to a stored entry, and gives its field. */
export async function attach(app: Running, entry: Pick<Entry, 'id'>, content = makeContent()) {
  await addFile(app, onEntry(entry), content);
  return fileFields(entryIn(app, entry.id)).at(-1);
}

/** Whether the file opens to just these bytes. Jest's own comparison takes seconds on long arrays. */
export async function opensAs({ files }: Running, file: FileRef, { bytes }: FileContent) {
  const opened = await files.open(file);
  return opened !== null && Buffer.compare(opened, bytes) === 0;
}

/** The IDs of the files that have any bytes on the phone's disk. */
export async function storedFileIds({ fileDatabases }: Phone) {
  const names = await fileDatabases.list();
  const filled = names.filter((name) => fileDatabases.fileNamed(name).bytes().length > 0);
  return filled.map((name) => name.replace('.db', '')).sort();
}

export function databaseOf({ fileDatabases }: Phone, { id }: FileRef) {
  return fileDatabases.fileNamed(`${id}.db`);
}

/** Spoils one part on disk. The app finds out when it next reads it. */
export function damagePart(phone: Phone, file: FileRef, index = 0) {
  const statement = 'UPDATE pieces SET sealed = zeroblob(length(sealed)) WHERE piece = ?';
  return databaseOf(phone, file).run(statement, [index]);
}

/** The disk refuses this file, until the function that this returns is called. */
export function refuseReads(phone: Phone, file: FileRef) {
  const database = databaseOf(phone, file);
  const { open } = database;
  database.open = () => Promise.reject(new Error('disk I/O error'));
  return () => void (database.open = open);
}
