import { wasEditedSince, type Ancestor } from './ancestors';
import { withMarksOf } from './marks';
import { withTagsOf } from './mergeTags';
import { differsAtMostInTags } from '../model/content';
import { hiddenLike, type Entry } from '../model/entry';

export interface Merged {
  /** It has the marks and tags of both. Its revision is just the higher of theirs. */
  winner: Entry;
  /** What must be kept as a conflict copy. Null when the winner leaves nothing out. */
  loser: Entry | null;
}

/**
 * Settles two versions of one entry, for sync, backups and the editor alike. A side that only
 * starred, ticked or tagged gives way. Without their ancestor, both count as edits.
 */
export function merge(ours: Entry, theirs: Entry, ancestor: Ancestor | null = null): Merged {
  const weEdited = !ancestor || wasEditedSince(ancestor, ours);
  const theyEdited = !ancestor || wasEditedSince(ancestor, theirs);
  const weWin = weEdited && (!theyEdited || beats(ours, theirs));
  const [won, lost] = weWin ? [ours, theirs] : [theirs, ours];
  const revision = Math.max(ours.revision, theirs.revision);
  const marked = { ...withMarksOf(lost, withTagsOf(lost, won, ancestor), ancestor), revision };
  if (!weEdited || !theyEdited) return { winner: marked, loser: null };

  // A value that one side hides must not show in the list through the other.
  const [winner, loser] = [hiddenLike(lost, marked), hiddenLike(won, lost)];
  return { winner, loser: loser.deleted || differsAtMostInTags(winner, loser) ? null : loser };
}

/** The higher revision wins, then the later time. */
export function beats(a: Entry, b: Entry): boolean {
  if (a.revision !== b.revision) return a.revision > b.revision;
  return Date.parse(a.updatedAt) > Date.parse(b.updatedAt);
}
