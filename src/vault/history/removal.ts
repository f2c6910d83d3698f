import { forEachInSlices, type OnProgress } from '../../lib/slices';
import type { Sql } from '../../services/storage';
import { selectSealed } from '../storage/entryRows';
import {
  eraseKeptVersion,
  KEPT_VERSIONS,
  openKeptRow,
  writeKeptRow,
  type KeptRow,
} from '../storage/keptVersions';
import type { VaultTransaction } from '../storage/transaction';

/** What it takes to undo the deleting of some entries. It holds nothing secret. */
export interface Removal {
  ids: string[];
  /** How many entries the vault had before. */
  countBefore: number;
}

export async function removeEntries(
  transaction: VaultTransaction,
  ids: string[],
  onProgress?: OnProgress,
): Promise<Removal> {
  const countBefore = await countEntries(transaction.sql);
  await forEachInSlices(ids, (id) => removeWithHistoryIntact(transaction, id), onProgress);
  return { ids: ids.filter((id) => transaction.written.has(id)), countBefore };
}

/**
 * Brings the entries back as they were, with their own dates. Going back to as many entries as there
 * were is not adding, so `requireRoom` is asked only when others have taken their place.
 */
export async function undoRemoval(
  transaction: VaultTransaction,
  { ids, countBefore }: Removal,
  requireRoom: (count: number) => void,
): Promise<void> {
  await forEachInSlices(ids, (id) => bringBack(transaction, id));
  if ((await countEntries(transaction.sql)) > countBefore) requireRoom(transaction.written.size);
}

/** The deleted entry becomes a kept version itself, which would push the oldest of a full set out. */
async function removeWithHistoryIntact(transaction: VaultTransaction, id: string): Promise<void> {
  const oldest = await readKeptRowAt(transaction.sql, id, KEPT_VERSIONS - 1);
  await transaction.remove(id);
  if (oldest && transaction.written.has(id)) await writeKeptRow(transaction.sql, oldest);
}

/** An entry that came back in another way, as by sync, stays as it is now. */
async function bringBack(transaction: VaultTransaction, id: string): Promise<void> {
  const { sql, vault } = transaction;
  const present = await transaction.read(id);
  if (present && !present.entry.deleted) return;

  const row = await readKeptRowAt(sql, id, 0);
  const deletion = row && (await openKeptRow(vault.key, row));
  if (!deletion?.entry) throw new Error('The deleted entry is gone or damaged');
  await transaction.save(deletion.entry);
  await eraseKeptVersion(sql, deletion.number);
}

/** Place 0 is the newest. */
async function readKeptRowAt(sql: Sql, id: string, place: number): Promise<KeptRow | undefined> {
  const query = 'SELECT * FROM keptVersions WHERE id = ? ORDER BY number DESC LIMIT 1 OFFSET ?';
  const [row] = await selectSealed<KeptRow>(sql, query, [id, place]);
  return row;
}

/** On disk, since the list may still be loading. */
async function countEntries(sql: Sql): Promise<number> {
  const query = 'SELECT COUNT(*) AS count FROM entries WHERE deleted = 0';
  const [row] = await sql.all<{ count: number }>(query);
  return row?.count ?? 0;
}
