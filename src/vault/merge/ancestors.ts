import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import type { Edits } from './edits';
import { fromJsonBytes, toJsonBytes } from '../../lib/json';
import { joinSealed, splitSealed } from '../../security/aes';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { contentOf } from '../model/content';
import type { Entry } from '../model/entry';
import type { EntryVersion } from '../storage/sealedEntry';

/**
 * A version that another device may be building on, kept while the entry has unsynced changes.
 * It tells a merge which side changed what. It has only a digest, so no erased value stays here.
 */
export interface Ancestor {
  contentDigest: string;
  favorite: boolean;
}

export function ancestorOf(entry: Entry): Ancestor {
  const contentDigest = base64.encode(sha256(toJsonBytes([entry.deleted, contentOf(entry)])));
  return { contentDigest, favorite: entry.favorite ?? false };
}

export function keepAncestor(
  sql: Sql,
  key: VaultKey,
  { entry, edits }: EntryVersion,
): Promise<void> {
  const sealed = key.seal(toJsonBytes(ancestorOf(entry)), associatedDataOf(entry.id, edits));
  const statement = 'INSERT OR REPLACE INTO ancestors (id, edits, sealed) VALUES (?, ?, ?)';
  return sql.run(statement, [entry.id, textOf(edits), joinSealed(sealed)]);
}

/** The version that had exactly these edits. Null when it was not kept. */
export async function findAncestor(
  sql: Sql,
  key: VaultKey,
  id: string,
  edits: Edits,
): Promise<Ancestor | null> {
  const query = 'SELECT sealed FROM ancestors WHERE id = ? AND edits = ?';
  const [row] = await sql.all<{ sealed: Uint8Array }>(query, [id, textOf(edits)]);
  const plaintext = row && key.open(splitSealed(row.sealed), associatedDataOf(id, edits));
  return plaintext ? (fromJsonBytes(plaintext) as Ancestor) : null;
}

function associatedDataOf(id: string, edits: Edits): string {
  return `ancestor|1|${id}|${textOf(edits)}`;
}

function textOf(edits: Edits): string {
  const counts = Object.entries(edits).map(([deviceId, count]) => `${deviceId}:${count}`);
  return counts.sort().join(',');
}
