import { useMemo, type ReactNode } from 'react';

import type { Entry } from '../../vault/model/entry';
import { search } from '../../vault/search';

interface Search {
  /** The best matches first. Equal ones keep the order that they came in. */
  found: Entry[];
  /** Stands under the results, and also when there are none. */
  footer: ReactNode;
}

export function useSearch(entries: Entry[], query: string): Search {
  const found = useMemo(() => search(entries, query), [entries, query]);
  return { found, footer: null };
}
