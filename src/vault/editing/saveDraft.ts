import type { Draft, DraftField } from './draft';
import { resolveConflict } from '../merge/conflict';
import { withMarksOf, withoutMarks } from '../merge/marks';
import { hasSameContent } from '../model/content';
import type { Entry, Field } from '../model/entry';
import type { VaultTransaction } from '../storage/transaction';
import { parseDate } from '../values/dates';
import { toAsciiDigits } from '../values/digits';

/** `conflict` means that the entry changed while it was being edited, and a copy was made. */
export type SaveOutcome = 'saved' | 'conflict';

/** The entry that a valid draft stands for. It has no star and no ticked codes. */
export function entryOf(draft: Draft, now: Date): Entry {
  const { id, title, category, base } = draft;
  const time = now.toISOString();
  const fields = draft.fields.map((field, order): Field => {
    const value = normalisedValue(field);
    const before = base?.fields.find((saved) => saved.id === field.id);
    const valueChangedAt = before?.value === value ? before.valueChangedAt : time;
    return { ...field, value, order, valueChangedAt };
  });
  return withoutMarks({
    // Carries the keys that this release does not know.
    ...base,
    id,
    title,
    category,
    fields,
    createdAt: base?.createdAt ?? time,
    updatedAt: time,
    deleted: false,
    revision: (base?.revision ?? 0) + 1,
  });
}

/** Saves a draft over its stored entry, which sync may have changed since editing began. */
export async function saveOver(
  transaction: VaultTransaction,
  stored: Entry,
  draft: Draft,
  copyId: string,
): Promise<SaveOutcome> {
  const edited = entryOf(draft, transaction.now);
  const base = draft.base ?? stored;
  if (hasSameContent(edited, base)) return 'saved';

  if (hasSameContent(stored, base)) {
    await transaction.save(withMarksOf(stored, edited));
    return 'saved';
  }

  const { winner, copy } = resolveConflict(edited, stored, copyId);
  await transaction.save(winner);
  if (copy) await transaction.save(copy);
  return copy ? 'conflict' : 'saved';
}

function normalisedValue({ kind, value }: DraftField): string {
  if (kind === 'date') return parseDate(value) ?? value.trim();
  if (kind === 'pin' || kind === 'number') return toAsciiDigits(value);
  return value;
}
