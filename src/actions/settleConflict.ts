import type { App } from './app';
import { combine } from '../vault/merge/combine';
import { titleBeforeConflict } from '../vault/merge/conflictCopy';
import type { Twins } from '../vault/merge/twins';
import { hasSameContent } from '../vault/model/content';
import type { Entry } from '../vault/model/entry';
import type { VaultTransaction } from '../vault/storage/transaction';

/** Saves one entry and removes the copy. False when either has changed since the user saw it. */
export function combineTwins(
  { vault }: App,
  seen: Twins,
  keysFromCopy: ReadonlySet<string>,
): Promise<boolean> {
  return vault.change(async (transaction) => {
    const original = await readUnchanged(transaction, seen.original);
    const copy = await readUnchanged(transaction, seen.copy);
    if (!original || !copy) return false;

    const combined = combine({ original, copy }, keysFromCopy);
    const updatedAt = hasSameContent(combined, original)
      ? original.updatedAt
      : transaction.now.toISOString();
    await transaction.save({ ...combined, updatedAt });
    await transaction.remove(copy.id);
    return true;
  });
}

/** Makes the copy an entry like any other. False when it has changed since the user saw it. */
export function keepCopy({ vault }: App, seen: Entry, original: Entry | null): Promise<boolean> {
  return vault.change(async (transaction) => {
    const copy = await readUnchanged(transaction, seen);
    if (!copy) return false;

    // With a time of making of its own, it is no longer taken for the original's twin.
    const now = transaction.now.toISOString();
    const title = titleBeforeConflict(copy, original);
    await transaction.save({ ...copy, title, createdAt: now, updatedAt: now });
    return true;
  });
}

async function readUnchanged(transaction: VaultTransaction, seen: Entry): Promise<Entry | null> {
  const stored = (await transaction.read(seen.id))?.entry;
  return stored && hasSameContent(stored, seen) ? stored : null;
}
