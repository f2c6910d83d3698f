import { copyTitleOf, isConflictCopy } from './conflictCopy';
import type { Entry } from '../model/entry';

/** An entry and a conflict copy of it. */
export interface Twins {
  original: Entry;
  copy: Entry;
}

/** Finds them from either one. Null when the entry has no twin, or the twin was deleted. */
export function findTwins(entries: readonly Entry[], entry: Entry): Twins | null {
  const relatives = relativesOf(entry, entries);
  const [copy] = relatives.filter(isConflictCopy);
  if (!isConflictCopy(entry)) return copy ? { original: entry, copy } : null;
  const original = relatives.find((other) => !isConflictCopy(other));
  return original ? { original, copy: entry } : null;
}

/** A copy has a new ID, but keeps the time of making and its fields' IDs, whichever release made it. */
function relativesOf(entry: Entry, entries: readonly Entry[]): Entry[] {
  const madeWith = entries.filter(
    ({ id, createdAt }) => createdAt === entry.createdAt && id !== entry.id,
  );
  // An import makes many entries at one time.
  const withSameFields = madeWith.filter(({ fields }) =>
    fields.some(({ id }) => entry.fields.some((field) => field.id === id)),
  );
  if (withSameFields.length > 0) return withSameFields;
  return madeWith.filter(
    (other) => copyTitleOf(other) === entry.title || copyTitleOf(entry) === other.title,
  );
}
