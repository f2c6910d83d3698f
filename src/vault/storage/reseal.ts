import { forEachBatch } from './batches';
import { selectSealed } from './entryRows';
import { associatedDataOf, type SealedEntry } from './sealedEntry';
import { copySealedSlots } from './slots';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { resealAncestors } from '../merge/ancestors';

type Row = SealedEntry & { position: number };

/** Seals all that is sealed in the database under another key. */
export async function resealVault(sql: Sql, oldKey: VaultKey, newKey: VaultKey): Promise<void> {
  for (const table of ['entries', 'keptVersions']) {
    const query = `SELECT rowid AS position, * FROM ${table}`;
    const update = `UPDATE ${table} SET nonce = ?, ciphertext = ? WHERE rowid = ?`;
    const rows = await selectSealed<Row>(sql, query);
    await forEachBatch(rows, async (batch) => {
      const resealed = await Promise.all(batch.map((row) => resealRow(row, oldKey, newKey)));
      for (const { nonce, ciphertext, position } of resealed) {
        await sql.run(update, [nonce, ciphertext, position]);
      }
    });
  }
  await resealAncestors(sql, oldKey, newKey);
  await copySealedSlots(sql, sql, oldKey, newKey);
}

/** A damaged row stays as it is, and is still reported as damaged. */
async function resealRow(row: Row, oldKey: VaultKey, newKey: VaultKey): Promise<Row> {
  const plaintext = await oldKey.open(row, associatedDataOf(row));
  return plaintext ? { ...row, ...(await newKey.seal(plaintext, associatedDataOf(row))) } : row;
}
