import { search, type Terms } from './search';
import { createTextReader, type SearchScope } from './shownTexts';
import { TermList } from './termList';
import { termsOf, type TermKind } from './terms';
import { forEachInSlices, pause } from '../../lib/slices';
import type { Entry } from '../model/entry';

/** About one frame, which is enough for an everyday vault. */
const AT_ONCE_MILLISECONDS = 16;

/** Searches one list of entries. */
export interface Finder {
  find(query: string): Entry[];
  /** False when some of the list was not indexed yet, and so cannot be found. */
  isComplete: boolean;
}

/** Reads each entry once. It holds decrypted text, so keep it only where a lock drops it. */
export interface SearchIndex {
  /** Indexes all these entries, in slices, until it is called off. */
  prepare(entries: Entry[], signal?: AbortSignal): Promise<Finder>;
  /** For a search that cannot wait. It indexes only as many as it can in a moment. */
  prepareAtOnce(entries: Entry[]): Finder;
}

export function createSearchIndex(scope: SearchScope): SearchIndex {
  const textsOf = createTextReader(scope);
  const terms: Terms = { count: 0, inTitles: emptyLists(), elsewhere: emptyLists() };
  // A changed entry is a new object, and gets a new number. Its old terms then lead to nothing.
  const numberOf = new WeakMap<Entry, number>();

  function add(entry: Entry): void {
    if (numberOf.has(entry)) return;
    const number = terms.count++;
    addTexts(terms.inTitles, [entry.title], number);
    addTexts(terms.elsewhere, textsOf(entry), number);
    numberOf.set(entry, number);
  }

  function finderFor(all: Entry[]): Finder {
    const entries = all.filter((entry) => numberOf.has(entry));
    const numbers = entries.flatMap((entry) => numberOf.get(entry) ?? []);
    return {
      find: (query) => search(terms, { entries, numbers }, query),
      isComplete: entries.length === all.length,
    };
  }

  function notIndexed(entries: Entry[]): Entry[] {
    return entries.filter((entry) => !numberOf.has(entry));
  }

  async function prepare(entries: Entry[], signal?: AbortSignal): Promise<Finder> {
    // Or the first slice would follow the drawing of the list without a break.
    await pause();
    await forEachInSlices(notIndexed(entries), (entry) => !signal?.aborted && add(entry));
    return finderFor(entries);
  }

  function prepareAtOnce(entries: Entry[]): Finder {
    const deadline = performance.now() + AT_ONCE_MILLISECONDS;
    for (const entry of notIndexed(entries)) {
      add(entry);
      if (performance.now() >= deadline) break;
    }
    return finderFor(entries);
  }

  return { prepare, prepareAtOnce };
}

function emptyLists(): Record<TermKind, TermList> {
  return { withDigits: new TermList(), withoutDigits: new TermList() };
}

function addTexts(lists: Record<TermKind, TermList>, texts: string[], number: number): void {
  const { withDigits, withoutDigits } = termsOf(texts);
  lists.withDigits.add(withDigits, number);
  lists.withoutDigits.add(withoutDigits, number);
}
