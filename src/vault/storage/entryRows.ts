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

export async function listLiveIdsAt(sql: Sql, updatedAt: string): Promise<string[]> {
  const query = 'SELECT id FROM entries WHERE deleted = 0 AND updatedAt = ? ORDER BY id';
  return (await sql.all<{ id: string }>(query, [updatedAt])).map(({ id }) => id);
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

export function writeEntryRow(
  sql: Sql,
  sealed: SealedEntry,
  { isSynced = false } = {},
): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO entries (${SEALED_COLUMNS}, isSynced) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [...sealedValues(sealed), Number(isSynced)],
  );
}
