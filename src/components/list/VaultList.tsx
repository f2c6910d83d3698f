import { useIsFocused } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ContinueRow } from './ContinueRow';
import { EmptyVault } from './EmptyVault';
import { EntryList } from './EntryList';
import { FilterChips } from './FilterChips';
import { ListNotices } from './ListNotices';
import { NoMatches } from './NoMatches';
import { RenameTagButton } from './RenameTagButton';
import { SelectAll } from './SelectAll';
import { SelectionBar } from './SelectionBar';
import { useIsShort } from './useIsShort';
import { useSelection } from './useSelection';
import { useShownEntries } from './useShownEntries';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { useAddEntry } from '../../hooks/useAddEntry';
import { useIsPro } from '../../hooks/useIsPro';
import { isNarrowed } from '../../vault/list/place';
import { LIST_ORDERS } from '../../vault/list/sorter';
import { CATEGORIES } from '../../vault/model/entry';
import { FREE_PLAN_ENTRIES } from '../../vault/model/limits';
import { Loading } from '../ui/feedback/Loading';
import { useSnackbarAboveAddButton } from '../ui/feedback/Snackbar';
import { AddButton } from '../ui/inputs/AddButton';
import { IconButton } from '../ui/inputs/IconButton';
import { SearchField } from '../ui/inputs/SearchField';
import { SortButton } from '../ui/inputs/SortButton';
import { Column } from '../ui/layout/Column';
import { TabScreen } from '../ui/layout/TabScreen';
import { LockButton } from '../unlock/LockButton';

export function VaultList({ openId }: { openId?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A short window scrolls the search and the chips with the list, and counts the free plan's
  // entries in the header.
  const isShort = useIsShort();
  const isPro = useIsPro();
  const { place, vault } = useApp();
  const addEntry = useAddEntry().add;
  const { entries, status } = useStore(vault);
  const query = useStore(place, (state) => state.query);
  const filter = useStore(place, (state) => state.filter);
  const { shown, searchFooter, choices, order, chooseOrder } = useShownEntries({ query, filter });
  const selection = useSelection(shown);

  const isLoading = status === 'opening' || status === 'loading';
  const isEmpty = !isLoading && entries.length === 0;
  const isSelecting = selection.tickedIds !== null;
  const showsAll = !isNarrowed({ query, filter });
  useSnackbarAboveAddButton(useIsFocused() && !isSelecting);

  function add(): void {
    addEntry({ adding: CATEGORIES.find((category) => category === filter.group) ?? 'anything' });
  }

  function tally(): string {
    const count = entries.length;
    if (isLoading) return t('common.loading');
    if (!showsAll) return t('list.shown', { shown: shown.length, count });
    if (isPro || !isShort) return t('list.count', { count });
    return `${t('list.freePlan')} · ${t('list.used', { used: count, limit: FREE_PLAN_ENTRIES })}`;
  }

  function whenEmpty(): ReactNode {
    if (isLoading) return <Loading />;
    if (status === 'failed') return null;
    if (isEmpty) return <EmptyVault onAdd={add} />;
    const message = query === '' ? t('list.emptyFilter') : undefined;
    return <NoMatches message={message} onShowAll={place.showAll} />;
  }

  const usualHeader = {
    title: t('tabs.vault'),
    actions: (
      <>
        {entries.length > 0 && (
          <>
            <IconButton icon={ListChecks} label={t('selection.start')} onPress={selection.start} />
            <SortButton
              orders={LIST_ORDERS}
              chosen={order}
              labelOf={(choice) => t(`list.orders.${choice}`)}
              onChoose={chooseOrder}
            />
          </>
        )}
        <LockButton />
      </>
    ),
  };

  const selectionHeader = {
    leading: <IconButton icon={X} label={t('selection.stop')} washed onPress={selection.stop} />,
    title: t('selection.count', { number: selection.entries.length }),
    actions: <SelectAll isTicked={selection.hasAll} onToggle={selection.toggleAll} />,
  };

  const controls = !isEmpty && (
    <Column gap="xs" style={isShort ? styles.scrolling : styles.pinned}>
      <SearchField
        label={t('list.search')}
        clearLabel={t('list.clearSearch')}
        value={query}
        onChangeText={place.setQuery}
      />
      {/* Loading reorders the chips. Mounted anew, they scroll to the chosen ones. */}
      <FilterChips
        key={status}
        choices={choices}
        showsCounts={query.trim() === ''}
        onChange={place.changeFilter}
      />
    </Column>
  );

  return (
    <TabScreen {...(isSelecting ? selectionHeader : usualHeader)} subtitle={tally()} scroll={false}>
      {!isShort && controls}
      <EntryList
        entries={shown}
        openId={openId}
        selection={selection}
        scrollResetKey={JSON.stringify([query, filter, order])}
        header={
          <>
            {isShort && controls}
            <ContinueRow />
            {filter.tag !== null && <RenameTagButton tag={filter.tag} />}
            {((showsAll && !isSelecting) || status === 'failed') && <ListNotices />}
          </>
        }
        footer={searchFooter}
        empty={whenEmpty()}
      />
      {isSelecting ? (
        <SelectionBar entries={selection.entries} onDone={selection.stop} />
      ) : (
        <AddButton label={t('list.add')} onPress={add} />
      )}
    </TabScreen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pinned: { paddingHorizontal: space.lg, paddingTop: space.md },
  scrolling: { paddingTop: space.xs },
}));
