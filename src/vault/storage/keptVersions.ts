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

/** Sets the entry's stored version aside, still sealed, before this one replaces it. */
export async function keepStoredVersion(
  sql: Sql,
  { id, deleted }: Entry,
  now: Date,
): Promise<void> {
  // A deleted entry is kept too, and must not push out the oldest of its own earlier versions.
  const limit = deleted ? KEPT_VERSIONS + 1 : KEPT_VERSIONS;
  await sql.run(
    `INSERT INTO keptVersions (replacedAt, ${SEALED_COLUMNS})
     SELECT ?, ${SEALED_COLUMNS} FROM entries WHERE id = ? AND deleted = 0`,
    [now.toISOString(), id],
  );
  await sql.run(
    `DELETE FROM keptVersions WHERE id = ?1 AND number NOT IN
       (SELECT number FROM keptVersions WHERE id = ?1 ORDER BY number DESC LIMIT ?2)`,
    [id, limit],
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

export function readKeptRows(sql: Sql, numbers: number[]): Promise<KeptRow[]> {
  const query = 'SELECT * FROM keptVersions WHERE number IN (SELECT value FROM json_each(?))';
  return selectSealed(sql, query, [JSON.stringify(numbers)]);
}

export async function openKeptRow(key: VaultKey, row: KeptRow): Promise<KeptVersion> {
  const { number, id, replacedAt } = row;
  return { number, id, replacedAt, entry: (await openEntry(key, row))?.entry ?? null };
}

export function eraseKeptVersion(sql: Sql, number: number): Promise<void> {
  return sql.run('DELETE FROM keptVersions WHERE number = ?', [number]);
}
