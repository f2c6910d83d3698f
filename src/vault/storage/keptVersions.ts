import { JSON_LIST } from './batches';
import { SEALED_COLUMNS, sealedValues, selectSealed } from './entryRows';
import { openEntry, type SealedEntry } from './sealedEntry';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import type { Entry } from '../model/entry';

export const KEPT_VERSIONS = 10;
export const KEPT_DAYS_AFTER_DELETE = 30;

export interface KeptHeader {
  /** Counts up across the whole vault, and is never used twice. */
  number: number;
  /** The entry's ID. */
  id: string;
  /** When this device replaced the version, by its own clock. */
  replacedAt: string;
}

export interface KeptVersion extends KeptHeader {
  /** Null when the version is damaged. */
  entry: Entry | null;
}

export type KeptRow = KeptHeader & SealedEntry;

/** Sets the stored versions aside, still sealed and in this order, before these replace them. */
export async function keepStoredVersions(sql: Sql, entries: Entry[], now: Date): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `INSERT INTO keptVersions (replacedAt, ${SEALED_COLUMNS})
     SELECT ?, ${SEALED_COLUMNS}
     FROM (SELECT key AS place, value AS id FROM json_each(?)) CROSS JOIN entries USING (id)
     WHERE deleted = 0 ORDER BY place`,
    [now.toISOString(), JSON.stringify(entries.map(({ id }) => id))],
  );
  const edited = entries.filter(({ deleted }) => !deleted);
  const removed = entries.filter(({ deleted }) => deleted);
  await keepOnlyNewest(sql, edited, KEPT_VERSIONS);
  // A deleted entry is kept too, and must not push out the oldest of its own earlier versions.
  await keepOnlyNewest(sql, removed, KEPT_VERSIONS + 1);
}

async function keepOnlyNewest(sql: Sql, entries: Entry[], limit: number): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `DELETE FROM keptVersions AS kept WHERE id IN ${JSON_LIST} AND number NOT IN
       (SELECT number FROM keptVersions WHERE id = kept.id ORDER BY number DESC LIMIT ?)`,
    [JSON.stringify(entries.map(({ id }) => id)), limit],
  );
}

export function writeKeptRow(sql: Sql, row: KeptRow): Promise<void> {
  return sql.run(
    `INSERT INTO keptVersions (number, replacedAt, ${SEALED_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [row.number, row.replacedAt, ...sealedValues(row)],
  );
}

/** Newest first. */
export function readKeptRowsOf(sql: Sql, id: string): Promise<KeptRow[]> {
  return selectSealed(sql, 'SELECT * FROM keptVersions WHERE id = ? ORDER BY number DESC', [id]);
}

/** The newest kept row of each of these entries that has any. */
export function readNewestKeptRows(sql: Sql, ids: string[]): Promise<KeptRow[]> {
  const query = `SELECT * FROM keptVersions WHERE number IN
    (SELECT MAX(number) FROM keptVersions WHERE id IN ${JSON_LIST} GROUP BY id)`;
  return selectSealed(sql, query, [JSON.stringify(ids)]);
}

export function readKeptRows(sql: Sql, numbers: number[]): Promise<KeptRow[]> {
  const query = `SELECT * FROM keptVersions WHERE number IN ${JSON_LIST}`;
  return selectSealed(sql, query, [JSON.stringify(numbers)]);
}

export function openKeptRows(key: VaultKey, rows: KeptRow[]): Promise<KeptVersion[]> {
  return Promise.all(
    rows.map(async (row) => {
      const { number, id, replacedAt } = row;
      return { number, id, replacedAt, entry: (await openEntry(key, row))?.entry ?? null };
    }),
  );
}

export function eraseKeptVersions(sql: Sql, numbers: number[]): Promise<void> {
  const statement = `DELETE FROM keptVersions WHERE number IN ${JSON_LIST}`;
  return sql.run(statement, [JSON.stringify(numbers)]);
}
