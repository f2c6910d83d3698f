import type { BackupContents } from './backupFile';
import type { OnProgress } from '../lib/slices';
import { unknownEdits } from '../vault/merge/supersedes';
import { forEachBatch } from '../vault/storage/batches';
import type { VaultTransaction } from '../vault/storage/transaction';

/** Fills a new vault. That is no edit, so a device with later versions replaces these silently. */
export function fillFromBackup(
  transaction: VaultTransaction,
  { entries, edits }: BackupContents,
  onProgress?: OnProgress,
): Promise<void> {
  const unknown = unknownEdits(transaction.vault.crypto);
  const versions = entries.map((entry) => ({ entry, edits: edits?.[entry.id] ?? unknown }));
  return forEachBatch(versions, (batch) => transaction.putBatch(batch), onProgress);
}
