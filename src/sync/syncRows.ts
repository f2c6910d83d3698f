import type { Refusal } from './space';
import { checksumOf, VAULT_META_BLOB_ID } from './wire';
import type { Sql } from '../services/storage';
import { JSON_LIST, placeholdersFor } from '../vault/storage/batches';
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

export function noteServerBlobs(sql: Sql, blobs: ServerBlob[]): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO serverBlobs (id, nonce, problem)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(blobs.map(({ id, nonce, problem }) => [id, nonce, problem]))],
  );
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

/** True when this device has seen just the blobs that the server holds, and has a row for each. */
export async function matchesServer(sql: Sql, checksum: string | undefined): Promise<boolean> {
  const [seen] = await sql.all<{ nonces: string; lostRows: number }>(
    `SELECT ifnull(group_concat(nonce, ''), '') AS nonces,
       total(problem IS NULL AND id != ? AND id NOT IN (SELECT id FROM entries)) AS lostRows
     FROM serverBlobs`,
    [VAULT_META_BLOB_ID],
  );
  if (seen?.lostRows !== 0) return false;
  return checksum === undefined || checksum === checksumOf([seen.nonces]);
}

/** The entries that the server holds in a form which this device could not take in. */
export async function listMissedIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM serverBlobs WHERE id != ? AND
       (problem = 'unreadable' OR (problem = 'damaged' AND id NOT IN (SELECT id FROM entries)))`,
    [VAULT_META_BLOB_ID],
  );
  return rows.map(({ id }) => id);
}

/** `waiting` includes the refused ones. */
export type UnsyncedCounts = Record<'waiting' | Refusal, number>;

export async function countUnsyncedRows(sql: Sql): Promise<UnsyncedCounts | undefined> {
  const [counts] = await sql.all<UnsyncedCounts>(
    `SELECT count(*) AS waiting, total(refusal = 'tooLarge') AS tooLarge, total(refusal = 'noRoom') AS noRoom
     FROM entries WHERE isSynced = 0`,
  );
  return counts;
}

export async function listUnsyncedIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>('SELECT id FROM entries WHERE isSynced = 0');
  return rows.map(({ id }) => id);
}

/** A row whose blob is unreadable is held back. */
const ROWS_TO_PUSH = `
  SELECT entries.*, serverBlobs.nonce AS serverNonce FROM entries LEFT JOIN serverBlobs USING (id)
  WHERE isSynced = 0 AND problem IS NOT 'unreadable'`;

/** The next rows, by ID, that the server has not refused. */
export function readUnsyncedRows(sql: Sql, afterId: string, limit: number): Promise<UnsyncedRow[]> {
  const query = `${ROWS_TO_PUSH} AND refusal IS NULL AND id > ? ORDER BY id LIMIT ?`;
  return selectSealed(sql, query, [afterId, limit]);
}

/** Smallest first. */
export function readRowsWithNoRoom(sql: Sql, limit: number): Promise<UnsyncedRow[]> {
  const query = `${ROWS_TO_PUSH} AND refusal = 'noRoom' ORDER BY length(ciphertext) LIMIT ?`;
  return selectSealed(sql, query, [limit]);
}

export function markRefused(sql: Sql, { id, nonce }: SealedEntry, refusal: Refusal): Promise<void> {
  return sql.run('UPDATE entries SET refusal = ? WHERE id = ? AND nonce = ?', [refusal, id, nonce]);
}

export function forgetRefusals(sql: Sql): Promise<void> {
  return sql.run('UPDATE entries SET refusal = NULL WHERE isSynced = 0 AND refusal IS NOT NULL');
}

/** The server holds these sealed versions. A row that has changed since stays unsynced. */
export async function markSynced(sql: Sql, batch: SealedEntry[]): Promise<void> {
  if (batch.length === 0) return;
  const ids = JSON.stringify(batch.map(({ id }) => id));
  const nonces = batch.map(({ nonce }) => nonce);
  await sql.run(
    `UPDATE entries SET isSynced = 1, refusal = NULL
     WHERE id IN ${JSON_LIST} AND nonce IN ${placeholdersFor([nonces])}`,
    [ids, ...nonces],
  );
  await sql.run(
    `DELETE FROM ancestors WHERE id IN (SELECT id FROM entries WHERE id IN ${JSON_LIST} AND isSynced = 1)`,
    [ids],
  );
}

export function markUnsynced(sql: Sql, id: string): Promise<void> {
  return sql.run('UPDATE entries SET isSynced = 0 WHERE id = ?', [id]);
}

export function markUnsyncedWhatServerLacks(sql: Sql): Promise<void> {
  return sql.run('UPDATE entries SET isSynced = 0 WHERE id NOT IN (SELECT id FROM serverBlobs)');
}
