import { readHistory } from './history';
import { withMarksOf } from '../merge/marks';
import { hasSameContent } from '../model/content';
import type { Entry, Field } from '../model/entry';
import { eraseKeptVersions, type KeptHeader } from '../storage/keptVersions';
import type { VaultTransaction } from '../storage/transaction';

/** Makes a kept version the present one. `requireRoom` may refuse to bring a deleted entry back. */
export async function restoreVersion(
  transaction: VaultTransaction,
  { id, number }: KeptHeader,
  requireRoom: () => void,
): Promise<void> {
  const { sql, vault, now } = transaction;
  // It comes back as the history shows it, so a field that was hidden since stays hidden.
  const { deletion, earlier } = await readHistory(sql, vault.key, id);
  const kept = [deletion, ...earlier].find((version) => version?.number === number)?.entry;
  if (!kept) throw new Error('The version is gone or damaged');

  const present = (await transaction.read(id))?.entry;
  const updatedAt = now.toISOString();
  if (!present || present.deleted) {
    requireRoom();
    await transaction.save({ ...kept, updatedAt });
    // Undoing a deletion would otherwise leave the entry among its own earlier versions.
    if (number === deletion?.number) await eraseKeptVersions(sql, [number]);
  } else if (!hasSameContent(present, kept)) {
    await transaction.save({ ...withContentOf(kept, present), updatedAt });
  }
}

function withContentOf(kept: Entry, present: Entry): Entry {
  const fields = kept.fields.map((field) => withoutOutdatedTicks(field, present));
  return withMarksOf(present, { ...kept, fields, favorite: present.favorite });
}

/** The present entry knows best about the codes that it holds. Any other used code stays used. */
function withoutOutdatedTicks(field: Field, present: Entry): Field {
  const twin = present.fields.find(({ id }) => id === field.id);
  if (!twin || !field.usedCodes) return field;
  return { ...field, usedCodes: field.usedCodes.filter((code) => !twin.value.includes(code)) };
}
