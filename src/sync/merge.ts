import { ancestorOf, type Ancestor } from '../vault/merge/ancestors';
import { resolveConflict, type Resolution } from '../vault/merge/conflict';
import { withMarksOf } from '../vault/merge/marks';
import type { Entry } from '../vault/model/entry';

/**
 * Settles two versions that were made without knowing of each other. A side that only starred or
 * ticked gives way to the other's content. Without their ancestor, both count as edits.
 */
export function merge(
  ours: Entry,
  theirs: Entry,
  ancestor: Ancestor | null,
  copyId: string,
): Resolution {
  const { winner, copy } = mergeContent(ours, theirs, ancestor, copyId);
  if (winner.deleted) return { winner, copy };

  const favorite = ancestor ? mergeFavorite(ours, theirs, ancestor) : winner.favorite;
  // Keys that this release does not know are kept from both sides.
  return { winner: { ...ours, ...theirs, ...winner, favorite }, copy };
}

function mergeContent(
  ours: Entry,
  theirs: Entry,
  ancestor: Ancestor | null,
  copyId: string,
): Resolution {
  const weEdited = ancestorOf(ours).contentDigest !== ancestor?.contentDigest;
  const theyEdited = ancestorOf(theirs).contentDigest !== ancestor?.contentDigest;
  if (weEdited && theyEdited) return resolveConflict(ours, theirs, copyId);

  const [edited, marked] = weEdited ? [ours, theirs] : [theirs, ours];
  const revision = Math.max(ours.revision, theirs.revision) + 1;
  return { winner: { ...withMarksOf(marked, edited), revision }, copy: null };
}

function mergeFavorite(ours: Entry, theirs: Entry, ancestor: Ancestor): boolean | undefined {
  const weChangedIt = (ours.favorite ?? false) !== ancestor.favorite;
  return weChangedIt ? ours.favorite : theirs.favorite;
}
