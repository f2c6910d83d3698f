import { pause } from '../../lib/slices';
import { filesNamedBy, type FileRef } from '../model/fileRef';
import { selectSealed } from '../storage/entryRows';
import { openKeptRows, readKeptRows, type KeptRow } from '../storage/keptVersions';
import type { OpenVault } from '../storage/transaction';

const PAGE = 100;

/** A file, and the number of one kept version that names it. */
export interface KeptFile extends FileRef {
  number: number;
}

/**
 * Those of the files that a kept version names. The versions found `before` are tried first, so
 * that all of them are decrypted only when a file has lost its last one.
 */
export async function findKeptFiles(
  { database, key }: OpenVault,
  ids: string[],
  before: KeptFile[],
): Promise<KeptFile[]> {
  const sought = new Set(ids);
  const found: KeptFile[] = [];

  async function lookIn(rows: KeptRow[]): Promise<void> {
    for (const { entry, number } of await openKeptRows(key, rows)) {
      for (const file of filesNamedBy(entry ? [entry] : [])) {
        if (sought.delete(file.id)) found.push({ ...file, number });
      }
    }
  }

  const numbers = before.filter(({ id }) => sought.has(id)).map(({ number }) => number);
  if (numbers.length > 0) await lookIn(await database.read((sql) => readKeptRows(sql, numbers)));

  const query = 'SELECT * FROM keptVersions WHERE number < ? ORDER BY number DESC LIMIT ?';
  let below: number | undefined = Number.MAX_SAFE_INTEGER;
  while (sought.size > 0 && below !== undefined) {
    const parameters: number[] = [below, PAGE];
    const rows = await database.read((sql) => selectSealed<KeptRow>(sql, query, parameters));
    await lookIn(rows);
    below = rows.at(-1)?.number;
    await pause();
  }
  return found;
}
