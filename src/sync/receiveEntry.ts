import { isSameSealedEntry, openPulledEntry } from './blobs';
import { merge } from './merge';
import { markSynced, markUnsynced, type BlobProblem } from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { randomId } from '../security/randomId';
import type { Crypto } from '../services/crypto';
import type { Sql } from '../services/storage';
import { findAncestor, keepAncestor } from '../vault/merge/ancestors';
import { isConflictCopy } from '../vault/merge/conflict';
import { commonEdits, covers } from '../vault/merge/edits';
import { hasSameContent } from '../vault/model/content';
import { readEntryRow } from '../vault/storage/entryRows';
import type { EntryVersion, SealedEntry } from '../vault/storage/sealedEntry';
import type { VaultTransaction } from '../vault/storage/transaction';

/** Applies one pulled entry. A row that this leaves unsynced goes out with the next push. */
export async function receiveEntry(
  transaction: VaultTransaction,
  sealed: SealedEntry,
  crypto: Crypto,
): Promise<BlobProblem | null> {
  const { sql, vault } = transaction;
  const row = await readEntryRow(sql, sealed.id);
  if (row && isSameSealedEntry(row, sealed)) {
    await markSynced(sql, sealed);
    return null;
  }

  const theirs = openPulledEntry(vault.key, sealed);
  if (theirs === 'unreadable') return theirs;
  if (theirs === 'damaged') {
    await markUnsynced(sql, sealed.id);
    return theirs;
  }

  const ours = await transaction.read(sealed.id);
  if (!ours || supersedes(theirs, ours)) {
    await transaction.put(theirs, sealed);
    await markSynced(sql, sealed);
    if (!row && isConflictCopy(theirs.entry)) await noteCopy(sql, sealed.id);
  } else if (supersedes(ours, theirs)) {
    await markUnsynced(sql, sealed.id);
    await keepAncestor(sql, vault.key, theirs);
  } else {
    await saveMerged(transaction, ours, theirs, randomId(crypto));
    await keepAncestor(sql, vault.key, theirs);
  }
  return null;
}

function supersedes(a: EntryVersion, b: EntryVersion): boolean {
  if (!covers(a.edits, b.edits)) return false;
  // A phone that was put back to an earlier state can give two changes the same count.
  return !covers(b.edits, a.edits) || hasSameContent(a.entry, b.entry);
}

async function saveMerged(
  transaction: VaultTransaction,
  ours: EntryVersion,
  theirs: EntryVersion,
  copyId: string,
): Promise<void> {
  const { sql, vault } = transaction;
  const sharedEdits = commonEdits(ours.edits, theirs.edits);
  const ancestor = await findAncestor(sql, vault.key, ours.entry.id, sharedEdits);
  const { winner, copy } = merge(ours.entry, theirs.entry, ancestor, copyId);
  await transaction.save(winner, theirs.edits);
  if (!copy) return;
  await transaction.save(copy);
  await noteCopy(sql, copy.id);
}

async function noteCopy(sql: Sql, id: string): Promise<void> {
  const { copyIds } = await readSyncState(sql);
  await updateSyncState(sql, { copyIds: [...copyIds, id] });
}
