import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchFooter } from './SearchFooter';
import { useFinder } from './useFinder';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import type { Entry } from '../../vault/model/entry';
import type { Wording } from '../../vault/rowWords';
import { createSearchIndex } from '../../vault/search/searchIndex';

interface Search {
  /** The best matches first. Equal ones keep the order that they came in. */
  found: Entry[];
  /** Stands under the results, and also when there are none. */
  footer: ReactNode;
}

/**
 * `entries` must stay the same array until they change. The indexes are this screen's state, so a
 * lock drops them. The one with hidden values exists only while the user asks for it.
 */
export function useSearch(entries: Entry[], query: string, onSearchHidden?: () => void): Search {
  const wording = useWording();
  const isSearching = query.trim() !== '';
  const [includesHidden, setIncludesHidden] = useState(false);
  if (includesHidden && !isSearching) setIncludesHidden(false);

  const shownIndex = useMemo(
    () => createSearchIndex({ ...wording, includesHidden: false }),
    [wording],
  );
  const wholeIndex = useMemo(
    () => (includesHidden ? createSearchIndex({ ...wording, includesHidden }) : null),
    [wording, includesHidden],
  );
  const inShown = useFinder(shownIndex, entries, isSearching);
  const inWhole = useFinder(wholeIndex, entries, isSearching);

  function includeHidden(isIncluded: boolean): void {
    setIncludesHidden(isIncluded);
    if (isIncluded) onSearchHidden?.();
  }

  const finder = inWhole?.isComplete ? inWhole : inShown;
  const found = useMemo(() => finder?.find(query) ?? entries, [finder, query, entries]);
  const footer = isSearching && entries.length > 0 && (
    <SearchFooter
      isBusy={!(inWhole ?? inShown)?.isComplete}
      includesHidden={includesHidden}
      onIncludeHidden={includeHidden}
    />
  );
  return { found, footer };
}

function useWording(): Wording {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const today = useToday();
  const showsLastFour = useSetting('showsLastFour');
  return useMemo(
    () => ({ t, language, today, showsLastFour }),
    [t, language, today, showsLastFour],
  );
}
