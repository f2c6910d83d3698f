import { withMarksOf } from './marks';
import { hasSameContent } from '../model/content';
import type { Entry } from '../model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../model/limits';

/** Part of the sync protocol, so it is the same in every language. */
const COPY_SUFFIX = ' (conflict)';

export interface Resolution {
  /** Has a revision above both versions. */
  winner: Entry;
  /** The loser as a new entry, unless it is a tombstone or says the same as the winner. */
  copy: Entry | null;
}

/** Settles two versions of one entry: the higher revision wins, then the later time, then theirs. */
export function resolveConflict(ours: Entry, theirs: Entry, copyId: string): Resolution {
  const [winner, loser] = beats(ours, theirs) ? [ours, theirs] : [theirs, ours];
  const needsCopy = !loser.deleted && !hasSameContent(winner, loser);
  return {
    winner: { ...withMarksOf(loser, winner), revision: winner.revision + 1 },
    copy: needsCopy ? conflictCopy(loser, copyId) : null,
  };
}

function beats(a: Entry, b: Entry): boolean {
  if (a.revision !== b.revision) return a.revision > b.revision;
  return Date.parse(a.updatedAt) > Date.parse(b.updatedAt);
}

export function conflictCopy(loser: Entry, id: string): Entry {
  const title = shorten(loser.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { ...loser, id, title, revision: 1 };
}

export function isConflictCopy({ title }: Entry): boolean {
  return title.endsWith(COPY_SUFFIX);
}
