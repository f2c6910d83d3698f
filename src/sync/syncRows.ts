import type { Sql } from '../services/storage';
import { selectSealed } from '../vault/storage/entryRows';
import type { SealedEntry } from '../vault/storage/sealedEntry';

/** A damaged blob does not decrypt. An unreadable one does, but is from a later release. */
export type BlobProblem = 'damaged' | 'unreadable';

/** What the sync server was last seen to hold under one ID. */
export interface ServerBlob {
  id: string;
  nonce: string;
  problem?: BlobProblem | null;
}

export interface UnsyncedRow extends SealedEntry {
  serverNonce: string | null;
}

export async function readServerBlob(sql: Sql, id: string): Promise<ServerBlob | null> {
  const [row] = await sql.all<ServerBlob>('SELECT * FROM serverBlobs WHERE id = ?', [id]);
  return row ?? null;
}

export function noteServerBlob(sql: Sql, { id, nonce, problem = null }: ServerBlob): Promise<void> {
  const statement = 'INSERT OR REPLACE INTO serverBlobs (id, nonce, problem) VALUES (?, ?, ?)';
  return sql.run(statement, [id, nonce, problem]);
}

export function forgetServerBlob(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM serverBlobs WHERE id = ?', [id]);
}

export function forgetServerBlobs(sql: Sql): Promise<void> {
  return sql.run('DELETE FROM serverBlobs');
}

export async function countServerBlobs(sql: Sql, problem: BlobProblem): Promise<number> {
  const query = 'SELECT count(*) AS count FROM serverBlobs WHERE problem = ?';
  const [row] = await sql.all<{ count: number }>(query, [problem]);
  return row?.count ?? 0;
}

export async function countUnsyncedRows(sql: Sql): Promise<number> {
  const query = 'SELECT count(*) AS count FROM entries WHERE isSynced = 0';
  const [row] = await sql.all<{ count: number }>(query);
  return row?.count ?? 0;
}

/** The next rows to push, by ID. A row whose blob is unreadable is held back. */
export function readUnsyncedRows(sql: Sql, afterId: string, limit: number): Promise<UnsyncedRow[]> {
  return selectSealed<UnsyncedRow>(
    sql,
    `SELECT entries.*, serverBlobs.nonce AS serverNonce FROM entries LEFT JOIN serverBlobs USING (id)
     WHERE isSynced = 0 AND id > ? AND problem IS NOT 'unreadable' ORDER BY id LIMIT ?`,
    [afterId, limit],
  );
}

export async function isRowSynced(sql: Sql, id: string): Promise<boolean> {
  const rows = await sql.all('SELECT id FROM entries WHERE id = ? AND isSynced = 1', [id]);
  return rows.length > 0;
}

/** The server holds this sealed version. A row that has changed since stays unsynced. */
export async function markSynced(sql: Sql, { id, nonce }: SealedEntry): Promise<void> {
  await sql.run('UPDATE entries SET isSynced = 1 WHERE id = ? AND nonce = ?', [id, nonce]);
  await sql.run(
    'DELETE FROM ancestors WHERE id IN (SELECT id FROM entries WHERE id = ? AND isSynced = 1)',
    [id],
  );
}

export function markUnsynced(sql: Sql, id: string): Promise<void> {
  return sql.run('UPDATE entries SET isSynced = 0 WHERE id = ?', [id]);
}

export function markUnsyncedWhatServerLacks(sql: Sql): Promise<void> {
  return sql.run('UPDATE entries SET isSynced = 0 WHERE id NOT IN (SELECT id FROM serverBlobs)');
}
