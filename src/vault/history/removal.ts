import type { OnProgress } from '../../lib/slices';
import type { Sql } from '../../services/storage';
import { forEachBatch } from '../storage/batches';
import { eraseKeptVersions, openKeptRows, readNewestKeptRows } from '../storage/keptVersions';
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
  await forEachBatch(ids, (batch) => transaction.removeBatch(batch), onProgress);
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
  await forEachBatch(ids, (batch) => bringBack(transaction, batch));
  if ((await countEntries(transaction.sql)) > countBefore) requireRoom(transaction.written.size);
}

/** An entry that came back in another way, as by sync, stays as it is now. */
async function bringBack(transaction: VaultTransaction, ids: string[]): Promise<void> {
  const { sql, vault } = transaction;
  const present = await transaction.readBatch(ids);
  const goneIds = ids.filter((_, index) => present[index]?.entry.deleted ?? true);

  const deletions = await openKeptRows(vault.key, await readNewestKeptRows(sql, goneIds));
  const entries = deletions.flatMap(({ entry }) => entry ?? []);
  if (entries.length < goneIds.length) throw new Error('A deleted entry is gone or damaged');
  await transaction.saveBatch(entries);
  const numbers = deletions.map(({ number }) => number);
  await eraseKeptVersions(sql, numbers);
}

/** On disk, since the list may still be loading. */
async function countEntries(sql: Sql): Promise<number> {
  const query = 'SELECT COUNT(*) AS count FROM entries WHERE deleted = 0';
  const [row] = await sql.all<{ count: number }>(query);
  return row?.count ?? 0;
}
