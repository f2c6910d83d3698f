import type { Comparison } from './compare';
import { twoStages } from '../lib/progress';
import { forEachInSlices, type OnProgress } from '../lib/slices';
import { randomId } from '../security/randomId';
import type { VaultKey } from '../security/vaultKey';
import { addCopy, conflictCopy } from '../vault/merge/conflictCopy';
import { hasSameMarks } from '../vault/merge/marks';
import { merge } from '../vault/merge/merge';
import { contentOf, hasSameContent } from '../vault/model/content';
import type { Entry } from '../vault/model/entry';
import { forEachBatch } from '../vault/storage/batches';
import type { VaultTransaction } from '../vault/storage/transaction';

/** What an import does to the vault. */
export interface ImportPlan {
  added: Entry[];
  /** New versions of entries that the vault holds. */
  overwritten: Entry[];
  /** The losers of conflicts, as entries of their own. */
  copies: Entry[];
  removed: Entry[];
}

export async function planMerge(comparison: Comparison, key: VaultKey): Promise<ImportPlan> {
  const { onlyInBackup, onlyInVault, same, different } = comparison;
  const merged = [...onlyInBackup, ...onlyInVault];
  const overwritten: Entry[] = [];
  const copies: Entry[] = [];

  await forEachInSlices([...same, ...different], ({ inVault, inBackup }) => {
    const { winner, loser } = merge(inVault, inBackup);
    const isUnchanged = hasSameContent(inVault, winner) && hasSameMarks(inVault, winner);
    merged.push(winner);
    if (!isUnchanged) overwritten.push(winner);
    if (loser) copies.push(conflictCopy(key, loser));
  });
  return { added: onlyInBackup, overwritten, copies: await notAmong(merged, copies), removed: [] };
}

/** An earlier merge or a sync may have made the same copy already. */
async function notAmong(entries: Entry[], copies: Entry[]): Promise<Entry[]> {
  if (copies.length === 0) return [];
  const held = new Set<string>();
  await forEachInSlices(entries, (entry) => held.add(contentOf(entry)));
  return copies.filter((copy) => !held.has(contentOf(copy)));
}

/** An entry that differs only by a star or a ticked code is overwritten too, and counted so. */
export function planReplace({
  onlyInBackup,
  onlyInVault,
  same,
  different,
}: Comparison): ImportPlan {
  const markedOtherwise = same.filter(({ inVault, inBackup }) => !hasSameMarks(inVault, inBackup));
  const overwritten = [...different, ...markedOtherwise].map(({ inBackup }) => inBackup);
  return { added: onlyInBackup, overwritten, copies: [], removed: onlyInVault };
}

export function countChanges({ added, overwritten, copies, removed }: ImportPlan): number {
  return added.length + overwritten.length + copies.length + removed.length;
}

export async function applyPlan(
  transaction: VaultTransaction,
  plan: ImportPlan,
  onProgress?: OnProgress,
): Promise<void> {
  const saved = [...plan.added, ...plan.overwritten];
  const removedIds = plan.removed.map(({ id }) => id);
  const [onSaved, onRemoved] = twoStages(onProgress, saved.length, removedIds.length);
  await forEachBatch(saved, (batch) => transaction.saveBatch(batch), onSaved);
  await forEachInSlices(plan.copies, (copy) => addCopyAnew(transaction, copy));
  await forEachBatch(removedIds, (batch) => transaction.removeBatch(batch), onRemoved);
}

/** Merging brings back what was deleted, so a copy that is gone or changed is made again. */
async function addCopyAnew(transaction: VaultTransaction, copy: Entry): Promise<void> {
  if (await addCopy(transaction, copy)) return;
  await addCopy(transaction, { ...copy, id: randomId(transaction.vault.crypto) });
}
