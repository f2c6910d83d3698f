import { isSameSealedEntry, openPulledEntry } from './blobs';
import { markSynced, markUnsynced, type BlobProblem } from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { findAncestor, forgetAncestors, keepAncestor } from '../vault/merge/ancestors';
import {
  addCopy,
  conflictCopy,
  isConflictCopy,
  removeRepeatsOf,
} from '../vault/merge/conflictCopy';
import { joinEdits } from '../vault/merge/edits';
import { merge } from '../vault/merge/merge';
import { supersedes } from '../vault/merge/supersedes';
import type { Entry } from '../vault/model/entry';
import { readEntryRow, readEntryRows } from '../vault/storage/entryRows';
import type { EntryVersion, SealedEntry } from '../vault/storage/sealedEntry';
import type { VaultTransaction } from '../vault/storage/transaction';

/**
 * Takes in together those of a batch that need no decision: this device's own rows coming back, and
 * entries that it has never had. Gives them, so that only the rest go to `receiveEntry`.
 */
export async function receiveUndisputed(
  transaction: VaultTransaction,
  batch: SealedEntry[],
): Promise<SealedEntry[]> {
  const ids = batch.map(({ id }) => id);
  // An entry that changed between two pages comes twice.
  const firsts = batch.filter(({ id }, index) => ids.indexOf(id) === index);
  const rows = await readEntryRows(transaction.sql, ids);

  const own = firsts.filter((sealed) => {
    const row = rows.get(sealed.id);
    return row && isSameSealedEntry(row, sealed);
  });
  await markSynced(transaction.sql, own);
  const unknown = firsts.filter(({ id }) => !rows.has(id));
  return own.concat(await storeNew(transaction, unknown));
}

/** Leaves out what does not open, and conflict copies, which may repeat one that is here. */
async function storeNew(
  transaction: VaultTransaction,
  batch: SealedEntry[],
): Promise<SealedEntry[]> {
  const opened = await Promise.all(
    batch.map(async (sealed) => {
      const version = await openPulledEntry(transaction.vault.key, sealed);
      return typeof version === 'string' || isConflictCopy(version.entry)
        ? []
        : { sealed, version };
    }),
  );
  const kept = opened.flat();
  const versions = kept.map(({ version }) => version);
  const stored = kept.map(({ sealed }) => sealed);
  await transaction.putBatch(versions, stored);
  return stored;
}

/** Applies one pulled entry. A row that this leaves unsynced goes out with the next push. */
export async function receiveEntry(
  transaction: VaultTransaction,
  sealed: SealedEntry,
): Promise<BlobProblem | null> {
  const { sql, vault } = transaction;
  const row = await readEntryRow(sql, sealed.id);
  if (row && isSameSealedEntry(row, sealed)) {
    await markSynced(sql, [sealed]);
    return null;
  }

  const theirs = await openPulledEntry(vault.key, sealed);
  if (theirs === 'unreadable') return theirs;
  if (theirs === 'damaged') {
    await markUnsynced(sql, sealed.id);
    return theirs;
  }

  const ours = await transaction.open(sealed.id, row);
  if (!ours || supersedes(theirs, ours)) {
    await transaction.put(theirs, sealed);
    if (row) await forgetAncestors(sql, sealed.id);
    if (!row && isConflictCopy(theirs.entry)) await noteNewCopy(transaction, theirs.entry);
  } else if (supersedes(ours, theirs)) {
    await markUnsynced(sql, sealed.id);
    await keepAncestor(sql, vault.key, theirs);
  } else {
    await storeMerged(transaction, ours, theirs);
    await keepAncestor(sql, vault.key, theirs);
  }
  return null;
}

async function storeMerged(
  transaction: VaultTransaction,
  ours: EntryVersion,
  theirs: EntryVersion,
): Promise<void> {
  const { sql, vault } = transaction;
  const ancestor = await findAncestor(sql, vault.key, ours, theirs);
  const { winner, loser } = merge(ours.entry, theirs.entry, ancestor);
  const edits = joinEdits(ours.edits, theirs.edits);
  await transaction.putCounted({ ...ours, ...theirs, entry: winner, edits });

  const copy = loser && conflictCopy(vault.key, loser);
  if (copy && (await addCopy(transaction, copy))) await noteNewCopy(transaction, copy);
}

async function noteNewCopy(transaction: VaultTransaction, copy: Entry): Promise<void> {
  const { sql } = transaction;
  const { copyIds } = await readSyncState(sql);
  await updateSyncState(sql, { copyIds: [...copyIds, copy.id] });
  await removeRepeatsOf(transaction, copy);
}
