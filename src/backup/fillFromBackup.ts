import type { BackupContents } from './backupFile';
import { forEachInSlices, type OnProgress } from '../lib/slices';
import { unknownEdits } from '../vault/merge/supersedes';
import type { VaultTransaction } from '../vault/storage/transaction';

/** Fills a new vault. That is no edit, so a device with later versions replaces these silently. */
export function fillFromBackup(
  transaction: VaultTransaction,
  { entries, edits }: BackupContents,
  onProgress?: OnProgress,
): Promise<void> {
  const unknown = unknownEdits(transaction.vault.crypto);
  const versions = entries.map((entry) => ({ entry, edits: edits?.[entry.id] ?? unknown }));
  return forEachInSlices(versions, (version) => transaction.put(version), onProgress);
}
