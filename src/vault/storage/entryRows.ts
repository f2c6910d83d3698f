import { JSON_LIST, placeholdersFor } from './batches';
import type { SealedEntry } from './sealedEntry';
import type { Sql, SqlValue } from '../../services/storage';

export const SEALED_COLUMNS = 'id, revision, updatedAt, deleted, nonce, ciphertext';

/** The values for `SEALED_COLUMNS`. */
export function sealedValues(sealed: SealedEntry): SqlValue[] {
  const { id, revision, updatedAt, deleted, nonce, ciphertext } = sealed;
  return [id, revision, updatedAt, Number(deleted), nonce, ciphertext];
}

/** Runs a query whose rows are sealed entries. SQLite gives `deleted` as 0 or 1. */
export async function selectSealed<Row extends SealedEntry = SealedEntry>(
  sql: Sql,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const rows = await sql.all<Row>(query, parameters);
  return rows.map((row) => ({ ...row, deleted: Boolean(row.deleted) }));
}

export async function readEntryRow(sql: Sql, id: string): Promise<SealedEntry | null> {
  const [row] = await selectSealed(sql, 'SELECT * FROM entries WHERE id = ?', [id]);
  return row ?? null;
}

/** The rows that are there, by ID. */
export async function readEntryRows(sql: Sql, ids: string[]): Promise<Map<string, SealedEntry>> {
  if (ids.length === 0) return new Map();
  const query = `SELECT ${SEALED_COLUMNS} FROM entries WHERE id IN ${JSON_LIST}`;
  const rows = await selectSealed(sql, query, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
}

export function listLiveIdsAt(sql: Sql, updatedAt: string): Promise<string[]> {
  const query = 'SELECT id FROM entries WHERE deleted = 0 AND updatedAt = ? ORDER BY id';
  return selectIds(sql, query, updatedAt);
}

/** Those of the entries whose stored version the server holds. */
export async function listSyncedIds(sql: Sql, ids: string[]): Promise<string[]> {
  const query = `SELECT id FROM entries WHERE id IN ${JSON_LIST} AND isSynced = 1`;
  return ids.length > 0 ? selectIds(sql, query, JSON.stringify(ids)) : [];
}

/** Those of the entries that the server was seen to hold in any version. */
export async function listIdsOnServer(sql: Sql, ids: string[]): Promise<string[]> {
  const query = `SELECT id FROM serverBlobs WHERE id IN ${JSON_LIST}`;
  return ids.length > 0 ? selectIds(sql, query, JSON.stringify(ids)) : [];
}

async function selectIds(sql: Sql, query: string, parameter: string): Promise<string[]> {
  return (await sql.all<{ id: string }>(query, [parameter])).map(({ id }) => id);
}

/** A page of live entries, newest first, that goes on from the row `after`. */
export function readNewestRows(
  sql: Sql,
  limit: number,
  after?: SealedEntry,
): Promise<SealedEntry[]> {
  const older = after ? 'AND (updatedAt, id) < (?, ?)' : '';
  return selectSealed(
    sql,
    `SELECT ${SEALED_COLUMNS} FROM entries WHERE deleted = 0 ${older}
     ORDER BY updatedAt DESC, id DESC LIMIT ?`,
    after ? [after.updatedAt, after.id, limit] : [limit],
  );
}

export async function writeEntryRows(
  sql: Sql,
  batch: SealedEntry[],
  { isSynced = false } = {},
): Promise<void> {
  if (batch.length === 0) return;
  const rows = batch.map((sealed) => [...sealedValues(sealed), Number(isSynced)]);
  await sql.run(
    `INSERT OR REPLACE INTO entries (${SEALED_COLUMNS}, isSynced) VALUES ${placeholdersFor(rows)}`,
    rows.flat(),
  );
}
