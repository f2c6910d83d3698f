import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { readSlot, writeSlot } from './slots';
import { parseJsonBytes, toJsonBytes } from '../../lib/json';
import { vaultMetaSchema, type VaultMeta } from '../../security/vaultMeta';
import type { Sql } from '../../services/storage';

export interface StoredMeta {
  meta: VaultMeta | null;
  /** False when one of the two copies is missing or damaged. */
  hasBothCopies: boolean;
}

/** Writes it to two tables, and so to two pages. The digest later tells which copy is sound. */
export async function writeStoredMeta(sql: Sql, meta: VaultMeta): Promise<void> {
  const value = toJsonBytes(meta);
  await writeSlot(sql, 'meta', meta);
  await sql.run('DELETE FROM metaCopy');
  await sql.run('INSERT INTO metaCopy (value, digest) VALUES (?, ?)', [value, sha256(value)]);
}

export async function readStoredMeta(sql: Sql): Promise<StoredMeta> {
  const first = await readSlot(sql, 'meta', vaultMetaSchema);
  const second = await readSecondCopy(sql);
  return { meta: second ?? first, hasBothCopies: JSON.stringify(first) === JSON.stringify(second) };
}

async function readSecondCopy(sql: Sql): Promise<VaultMeta | null> {
  const query = 'SELECT CAST(value AS BLOB) AS value, CAST(digest AS BLOB) AS digest FROM metaCopy';
  const [row] = await sql.all<{ value: Uint8Array | null; digest: Uint8Array | null }>(query);
  if (!row?.value || !row.digest || !equalBytes(sha256(row.value), row.digest)) return null;
  return parseJsonBytes(vaultMetaSchema, row.value);
}
