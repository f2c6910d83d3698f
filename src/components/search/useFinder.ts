import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import type { Entry } from '../../vault/model/entry';
import type { Finder, SearchIndex } from '../../vault/search/searchIndex';

interface Prepared {
  index: SearchIndex;
  entries: Entry[];
  finder: Finder;
}

/**
 * Indexes the entries in the background, so that the first keystroke does not have to. A search
 * that comes sooner gets those that are ready, and the rest when they are.
 */
export function useFinder(
  index: SearchIndex | null,
  entries: Entry[],
  isSearching: boolean,
): Finder | undefined {
  const isLoading = useStore(useApp().vault, ({ status }) => status === 'loading');
  const waitsForLoad = isLoading && !isSearching;
  const [prepared, setPrepared] = useState<Prepared | null>(null);
  const ready = prepared?.index === index && prepared.entries === entries ? prepared.finder : null;
  if (prepared && !ready) setPrepared(null);

  useEffect(() => {
    if (!index || waitsForLoad) return;
    const work = new AbortController();
    void index.prepare(entries, work.signal).then((finder) => {
      if (!work.signal.aborted) setPrepared({ index, entries, finder });
    });
    return () => work.abort();
  }, [index, entries, waitsForLoad]);

  return useMemo(
    () => (isSearching ? (ready ?? index?.prepareAtOnce(entries)) : undefined),
    [isSearching, ready, index, entries],
  );
}
