import { forEachInSlices, type OnProgress } from '../../lib/slices';
import type { Sql } from '../../services/storage';
import { eraseKeptVersion, openKeptRow, readKeptRowsOf } from '../storage/keptVersions';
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
  await forEachInSlices(ids, (id) => transaction.remove(id), onProgress);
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

/** An entry that came back in another way, as by sync, stays as it is now. */
async function bringBack(transaction: VaultTransaction, id: string): Promise<void> {
  const { sql, vault } = transaction;
  const present = await transaction.read(id);
  if (present && !present.entry.deleted) return;

  const [row] = await readKeptRowsOf(sql, id);
  const deletion = row && (await openKeptRow(vault.key, row));
  if (!deletion?.entry) throw new Error('The deleted entry is gone or damaged');
  await transaction.save(deletion.entry);
  await eraseKeptVersion(sql, deletion.number);
}

/** On disk, since the list may still be loading. */
async function countEntries(sql: Sql): Promise<number> {
  const query = 'SELECT COUNT(*) AS count FROM entries WHERE deleted = 0';
  const [row] = await sql.all<{ count: number }>(query);
  return row?.count ?? 0;
}
