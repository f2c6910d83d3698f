import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sourceOf } from '../src/lib/byteSource';
import { listZip } from '../src/lib/zip/listZip';
import { readEntry } from '../src/lib/zip/readEntry';

export const MAX_UNPACKED_BYTES = 1024 * 1024;

/** A ZIP of one small table, as Info-ZIP's `zip` or Python's zipfile wrote it. */
export function sampleZip(name: string) {
  return readFileSync(join(__dirname, '../src/lib/zip/fixtures', `${name}.zip`));
}

/** Reads a ZIP with our own reader, and gives each file's bytes as text, by its name. */
export async function unzip(bytes: Uint8Array, list = listZip) {
  const zip = sourceOf(bytes);
  const files = [];
  for (const entry of await list(zip)) {
    const content = await readEntry(zip, entry, MAX_UNPACKED_BYTES);
    files.push([entry.name, Buffer.from(content).toString('latin1')]);
  }
  return Object.fromEntries(files);
}
