import { isConflictCopy } from './conflictCopy';
import type { Entry } from '../model/entry';

/** An entry and a conflict copy of it. */
export interface Twins {
  original: Entry;
  copy: Entry;
}

/** Finds them from either one. Null when the entry has no twin, or the twin was deleted. */
export function findTwins(entries: readonly Entry[], entry: Entry): Twins | null {
  const relatives = entries.filter((other) => other.id !== entry.id && areRelated(entry, other));
  const [copy] = relatives.filter(isConflictCopy);
  if (!isConflictCopy(entry)) return copy ? { original: entry, copy } : null;
  const original = relatives.find((other) => !isConflictCopy(other));
  return original ? { original, copy: entry } : null;
}

/** A copy has a new ID, but keeps the time of making and its fields' IDs, whichever release made it. */
function areRelated(a: Entry, b: Entry): boolean {
  if (a.createdAt !== b.createdAt) return false;
  return a.fields.some(({ id }) => b.fields.some((field) => field.id === id));
}
