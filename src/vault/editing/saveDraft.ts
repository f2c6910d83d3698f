import { applyDraft, overwritesUnseenChange } from './applyDraft';
import type { Draft } from './draft';
import { addCopy, conflictCopy } from '../merge/conflictCopy';
import { merge } from '../merge/merge';
import { hasSameContent } from '../model/content';
import type { Entry } from '../model/entry';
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

  const edited = applyDraft(draft, stored, now);
  if (hasSameContent(edited, stored)) return 'saved';
  if (!draft.base || !overwritesUnseenChange(draft.base, stored, edited)) {
    await transaction.save(edited);
    return 'saved';
  }

  const { winner, loser } = merge(edited, stored);
  await transaction.save(winner);
  if (loser) await addCopy(transaction, conflictCopy(vault.key, loser));
  return 'conflict';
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
