import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTagUses } from './useTagUses';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { applyFilter, filterChoices, type FilterChoices } from '../../vault/list/filters';
import type { Narrowing } from '../../vault/list/place';
import { createSorter, type ListOrder } from '../../vault/list/sorter';
import type { Entry } from '../../vault/model/entry';
import { useSearch } from '../search/useSearch';

interface ShownEntries {
  shown: Entry[];
  searchFooter: ReactNode;
  choices: FilterChoices;
  order: ListOrder;
  chooseOrder(order: ListOrder): Promise<void>;
}

/** The vault's entries: sorted, then filtered, then searched. */
export function useShownEntries({ query, filter }: Narrowing): ShownEntries {
  const { language } = useTranslation().i18n;
  const { place, services, settings, vault } = useApp();
  const entries = useStore(vault, (state) => state.entries);
  const order = useSetting('listOrder');
  const tags = useTagUses();

  const sorter = useMemo(() => createSorter(language, services.clock), [language, services]);
  const sorted = useMemo(() => sorter.sort(entries, order), [entries, order, sorter]);
  const filtered = useMemo(() => applyFilter(sorted, tags, filter), [filter, sorted, tags]);
  const choices = useMemo(() => filterChoices(entries, tags, filter), [entries, filter, tags]);
  const { found, footer } = useSearch(filtered, query, place.markQuerySecret);

  async function chooseOrder(listOrder: ListOrder): Promise<void> {
    await sorter.prepare(entries, listOrder);
    // Unlike `update`, this lets the user sort on a full disk too.
    await settings.record({ listOrder });
  }

  return { shown: found, searchFooter: footer, choices, order, chooseOrder };
}
