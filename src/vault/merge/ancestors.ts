import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import { commonEdits, covers, type Edits } from './edits';
import { fromJsonBytes, toJsonBytes } from '../../lib/json';
import { forEachInSlices } from '../../lib/slices';
import { joinSealed, splitSealed } from '../../security/aes';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { contentOf } from '../model/content';
import type { Entry, Field } from '../model/entry';
import { tickedKeysOf } from '../notes/checkboxes';
import { placeholdersFor } from '../storage/batches';
import type { EntryVersion } from '../storage/sealedEntry';
import { tagsOf, withoutTags } from '../tags';

/**
 * A version that another device may be building on, kept while the entry has unsynced changes.
 * It tells a merge which side changed what. It has only digests, so no erased value stays here.
 */
export interface Ancestor {
  favorite: boolean;
  /** The first release kept this, and none of the three below. */
  contentDigest?: string;
  tickDigests?: string[];
  tagDigests?: string[];
  untaggedDigest?: string;
}

export function ancestorOf(entry: Entry): Ancestor {
  return {
    untaggedDigest: contentDigestOf(withoutTags(entry)),
    tagDigests: tagsOf(entry).map(digestOf),
    favorite: entry.favorite ?? false,
    tickDigests: entry.fields.flatMap((field) =>
      ticksOf(field).map((tick) => digestOf([field.id, tick])),
    ),
  };
}

/** A field's used codes, and the keys of its ticked boxes. */
export function ticksOf(field: Field): string[] {
  return [...(field.usedCodes ?? []), ...tickedKeysOf(field)];
}

/** True when more than the entry's marks and tags have changed since. */
export function wasEditedSince(ancestor: Ancestor, entry: Entry): boolean {
  if (ancestor.untaggedDigest === undefined)
    return contentDigestOf(entry) !== ancestor.contentDigest;
  return contentDigestOf(withoutTags(entry)) !== ancestor.untaggedDigest;
}

export function hadTag({ tagDigests = [] }: Ancestor, tag: string): boolean {
  return tagDigests.includes(digestOf(tag));
}

export function hadTick({ tickDigests = [] }: Ancestor, fieldId: string, tick: string): boolean {
  return tickDigests.includes(digestOf([fieldId, tick]));
}

export function keepAncestor(sql: Sql, key: VaultKey, version: EntryVersion): Promise<void> {
  return keepAncestors(sql, key, [version]);
}

export async function keepAncestors(sql: Sql, key: VaultKey, batch: EntryVersion[]): Promise<void> {
  if (batch.length === 0) return;
  const rows = await Promise.all(
    batch.map(async ({ entry, edits }) => {
      const plaintext = toJsonBytes(ancestorOf(entry));
      const sealed = await key.seal(plaintext, associatedDataOf(entry.id, textOf(edits)));
      return [entry.id, textOf(edits), joinSealed(sealed)];
    }),
  );
  const statement = `INSERT OR REPLACE INTO ancestors (id, edits, sealed) VALUES ${placeholdersFor(rows)}`;
  await sql.run(statement, rows.flat());
}

export function forgetAncestors(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM ancestors WHERE id = ?', [id]);
}

/** The version that had just the edits which both of these have. Null when it was not kept. */
export async function findAncestor(
  sql: Sql,
  key: VaultKey,
  ours: EntryVersion,
  theirs: EntryVersion,
): Promise<Ancestor | null> {
  // Where a count was used twice, the version kept under it is no ancestor of the other.
  if (covers(theirs.edits, ours.edits)) return null;
  const { id } = ours.entry;
  const edits = commonEdits(ours.edits, theirs.edits);
  const query = 'SELECT sealed FROM ancestors WHERE id = ? AND edits = ?';
  const [row] = await sql.all<{ sealed: Uint8Array }>(query, [id, textOf(edits)]);
  const plaintext =
    row && (await key.open(splitSealed(row.sealed), associatedDataOf(id, textOf(edits))));
  return plaintext ? (fromJsonBytes(plaintext) as Ancestor) : null;
}

export async function resealAncestors(sql: Sql, oldKey: VaultKey, newKey: VaultKey): Promise<void> {
  const rows = await sql.all<{ id: string; edits: string; sealed: Uint8Array }>(
    'SELECT * FROM ancestors',
  );
  await forEachInSlices(rows, async ({ id, edits, sealed }) => {
    const plaintext = await oldKey.open(splitSealed(sealed), associatedDataOf(id, edits));
    if (!plaintext) return;
    const resealed = joinSealed(await newKey.seal(plaintext, associatedDataOf(id, edits)));
    await sql.run('UPDATE ancestors SET sealed = ? WHERE id = ? AND edits = ?', [
      resealed,
      id,
      edits,
    ]);
  });
}

function contentDigestOf(entry: Entry): string {
  return digestOf([entry.deleted, contentOf(entry)]);
}

function digestOf(value: unknown): string {
  return base64.encode(sha256(toJsonBytes(value)));
}

function associatedDataOf(id: string, editsAsText: string): string {
  return `ancestor|1|${id}|${editsAsText}`;
}

function textOf(edits: Edits): string {
  const counts = Object.entries(edits).map(([deviceId, count]) => `${deviceId}:${count}`);
  return counts.sort().join(',');
}
