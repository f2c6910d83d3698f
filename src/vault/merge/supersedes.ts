import { covers, type Edits } from './edits';
import { hasSameMarks } from './marks';
import { randomId } from '../../security/randomId';
import type { Crypto } from '../../services/crypto';
import { hasSameContent } from '../model/content';
import type { Entry } from '../model/entry';
import type { EntryVersion } from '../storage/sealedEntry';

/** No device ID has a colon. */
const RESTORED = 'restored:';

/** For an entry from a backup that has no `edits`. No other version covers these. */
export function unknownEdits(crypto: Crypto): Edits {
  return { [RESTORED + randomId(crypto)]: 1 };
}

/** True when `next` can take the place of `previous` with no merge, and nothing is lost. */
export function supersedes(next: EntryVersion, previous: EntryVersion): boolean {
  if (covers(next.edits, previous.edits)) {
    // A phone that was put back to an earlier state can give two changes the same count.
    return !covers(previous.edits, next.edits) || looksTheSame(next.entry, previous.entry);
  }
  return isAsRestored(previous.edits) && seemsToFollow(next.entry, previous.entry);
}

function isAsRestored(edits: Edits): boolean {
  return Object.keys(edits).every((name) => name.startsWith(RESTORED));
}

function seemsToFollow(next: Entry, previous: Entry): boolean {
  if (next.revision === previous.revision) return looksTheSame(next, previous);
  return (
    next.revision > previous.revision &&
    !isLater(previous.updatedAt, next.updatedAt) &&
    !hasLaterValue(previous, next)
  );
}

function hasLaterValue(entry: Entry, other: Entry): boolean {
  return entry.fields.some(({ id, valueChangedAt }) => {
    // A field that the other lacks was removed there, unless it came after the entry was made.
    const otherTime = other.fields.find((field) => field.id === id)?.valueChangedAt;
    return !other.deleted && isLater(valueChangedAt, otherTime ?? other.createdAt);
  });
}

function isLater(time: string, other: string): boolean {
  return Date.parse(time) > Date.parse(other);
}

function looksTheSame(a: Entry, b: Entry): boolean {
  return hasSameContent(a, b) && hasSameMarks(a, b);
}
