import { applyDraft, overwritesUnseenChange } from './applyDraft';
import type { Draft } from './draft';
import { ancestorOf } from '../merge/ancestors';
import { addCopy, conflictCopy } from '../merge/conflictCopy';
import { hasSameMarks, withMarksOf } from '../merge/marks';
import { merge } from '../merge/merge';
import { hasSameContent } from '../model/content';
import type { Entry } from '../model/entry';
import { withEmptyBoxes } from '../notes/checkboxes';
import type { VaultTransaction } from '../storage/transaction';

/** `conflict` means that the same field was changed elsewhere meanwhile, and a copy was made. */
export type SaveOutcome = 'saved' | 'conflict';

/** Saves a valid draft over its entry, which sync may have changed since editing began. */
export async function saveDraft(transaction: VaultTransaction, draft: Draft): Promise<SaveOutcome> {
  const { now, vault } = transaction;
  const stored = (await transaction.read(draft.id))?.entry;
  if (!stored || stored.deleted) {
    await transaction.save(applyDraft(draft, draft.base ?? emptyEntry(draft, now), now));
    return 'saved';
  }

  // A note's ticks are in its text, so both the editor and sync may have changed them.
  const base = draft.base ?? stored;
  const edited = withMarksOf(stored, applyDraft(draft, stored, now), ancestorOf(base));
  if (hasSameContent(edited, stored)) {
    const marked = withMarksOf(edited, stored, ancestorOf(stored));
    if (!hasSameMarks(marked, stored)) await transaction.save(marked);
    return 'saved';
  }
  if (!overwritesUnseenChange(unticked(base), unticked(stored), unticked(edited))) {
    await transaction.save(edited);
    return 'saved';
  }

  const { winner, loser } = merge(edited, stored);
  await transaction.save(winner);
  if (!loser) return 'saved';
  await addCopy(transaction, conflictCopy(vault.key, loser));
  return 'conflict';
}

function unticked(entry: Entry): Entry {
  return { ...entry, fields: entry.fields.map(withEmptyBoxes) };
}

function emptyEntry({ id, title, category }: Draft, now: Date): Entry {
  const time = now.toISOString();
  return {
    id,
    title,
    category,
    fields: [],
    createdAt: time,
    updatedAt: time,
    deleted: false,
    revision: 0,
  };
}
