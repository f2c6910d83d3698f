import { selectSealed } from './entryRows';
import { associatedDataOf, type SealedEntry } from './sealedEntry';
import { copySealedSlots } from './slots';
import { forEachInSlices } from '../../lib/slices';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { resealAncestors } from '../merge/ancestors';

/** Seals all that is sealed in the database under another key. */
export async function resealVault(sql: Sql, oldKey: VaultKey, newKey: VaultKey): Promise<void> {
  for (const table of ['entries', 'keptVersions']) {
    const query = `SELECT rowid AS position, * FROM ${table}`;
    const update = `UPDATE ${table} SET nonce = ?, ciphertext = ? WHERE rowid = ?`;
    const rows = await selectSealed<SealedEntry & { position: number }>(sql, query);
    await forEachInSlices(rows, async (row) => {
      const plaintext = await oldKey.open(row, associatedDataOf(row));
      // A damaged row stays as it is, and is still reported as damaged.
      if (!plaintext) return;
      const { nonce, ciphertext } = await newKey.seal(plaintext, associatedDataOf(row));
      await sql.run(update, [nonce, ciphertext, row.position]);
    });
  }
  await resealAncestors(sql, oldKey, newKey);
  await copySealedSlots(sql, sql, oldKey, newKey);
}
