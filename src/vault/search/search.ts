import { numbersOneSlipFrom } from './slips';
import type { TermList } from './termList';
import { kindOf, wordsOf, type TermKind } from './terms';
import type { Entry } from '../model/entry';

/** Where an entry has a word. An entry that lacks it has rank 0. */
const RANKS = { nearlyInTitle: 1, elsewhere: 2, inTitle: 3 };

/** The terms of the entries that are numbered from 0 up to `count`. */
export interface Terms {
  count: number;
  inTitles: Record<TermKind, TermList>;
  elsewhere: Record<TermKind, TermList>;
}

/** The entries to search, and at the same places their numbers. */
export interface NumberedEntries {
  entries: Entry[];
  numbers: number[];
}

/**
 * The entries that hold every word of the query, in any order. Those whose title does come first.
 * If no title does, those that a slip of the finger missed come last. Each group keeps its order.
 */
export function search(
  terms: Terms,
  { entries, numbers }: NumberedEntries,
  query: string,
): Entry[] {
  const words = wordsOf(query);
  if (words.length === 0) return entries;

  function withRank(rank: number, ranks: Uint8Array): Entry[] {
    if (!ranks.includes(rank)) return [];
    return entries.filter((_, place) => ranks[numbers[place] ?? -1] === rank);
  }

  const byWord = words.map((word) => ({ word, ranks: ranksFor(word, terms) }));
  const asTyped = byWord.map(({ ranks }) => ranks).reduce(lowerOfEach);
  const byTitle = withRank(RANKS.inTitle, asTyped);
  const others = withRank(RANKS.elsewhere, asTyped);
  if (byTitle.length > 0) return byTitle.concat(others);

  const asMeant = byWord
    .map(({ word, ranks }) => withSlips(word, ranks, terms))
    .reduce(lowerOfEach);
  return others.concat(withRank(RANKS.nearlyInTitle, asMeant));
}

/** Each entry's rank for one word, under the entry's number. */
function ranksFor(word: string, terms: Terms): Uint8Array {
  const ranks = new Uint8Array(terms.count);
  const kind = kindOf(word);
  const inTitles = terms.inTitles[kind];
  const elsewhere = terms.elsewhere[kind];

  function give(rank: number, list: TermList, found: string[]): void {
    for (const term of found) list.numbersOf(term).forEach((number) => (ranks[number] = rank));
  }

  // A higher rank is given later, and so takes the place of a lower one.
  give(RANKS.elsewhere, elsewhere, elsewhere.termsHolding(word));
  give(RANKS.inTitle, inTitles, inTitles.termsHolding(word));
  return ranks;
}

/** The same ranks, with one for each entry that lacks the word but nearly has it in its title. */
function withSlips(word: string, ranks: Uint8Array, terms: Terms): Uint8Array {
  const forgiving = ranks.slice();
  numbersOneSlipFrom(word, terms.inTitles.withoutDigits).forEach((number) => {
    if (ranks[number] === 0) forgiving[number] = RANKS.nearlyInTitle;
  });
  return forgiving;
}

function lowerOfEach(ranks: Uint8Array, others: Uint8Array): Uint8Array {
  return ranks.map((rank, number) => Math.min(rank, others[number] ?? 0));
}
