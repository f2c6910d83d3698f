import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyVault } from './EmptyVault';
import { EntryList } from './EntryList';
import { FilterChips } from './FilterChips';
import { ListNotices } from './ListNotices';
import { NoMatches } from './NoMatches';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { useAddEntry } from '../../hooks/useAddEntry';
import { applyFilter, type Filter } from '../../vault/list/filters';
import { CATEGORIES } from '../../vault/model/entry';
import { useSearch } from '../search/useSearch';
import { Loading } from '../ui/feedback/Loading';
import { AddButton } from '../ui/inputs/AddButton';
import { SearchField } from '../ui/inputs/SearchField';
import { Column } from '../ui/layout/Column';
import { TabScreen } from '../ui/layout/TabScreen';
import { LockButton } from '../unlock/LockButton';

export function VaultList({ selectedId }: { selectedId?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { vault } = useApp();
  const addEntry = useAddEntry().add;
  const { entries, status } = useStore(vault);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const filtered = useMemo(() => applyFilter(entries, filter), [entries, filter]);
  const { found, footer } = useSearch(filtered, query);
  const isLoading = status === 'opening' || status === 'loading';
  const isNarrowed = query !== '' || filter !== 'all';
  const tally = entries.length > 0 ? t('list.count', { count: entries.length }) : t('app.tagline');

  function add(): void {
    addEntry({ adding: CATEGORIES.find((category) => category === filter) ?? 'anything' });
  }

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  function whenEmpty(): ReactNode {
    if (isLoading) return <Loading />;
    if (status === 'failed') return null;
    return entries.length === 0 ? <EmptyVault onAdd={add} /> : <NoMatches onShowAll={showAll} />;
  }

  return (
    <TabScreen
      title={t('tabs.vault')}
      subtitle={isLoading ? t('common.loading') : tally}
      actions={<LockButton />}
      scroll={false}
    >
      <Column gap="xs" style={styles.controls}>
        <SearchField
          label={t('list.search')}
          clearLabel={t('list.clearSearch')}
          value={query}
          onChangeText={setQuery}
        />
        <FilterChips filter={filter} onChange={setFilter} />
      </Column>
      <EntryList
        entries={found}
        selectedId={selectedId}
        scrollResetKey={`${filter} ${query}`}
        header={!isNarrowed && <ListNotices />}
        footer={footer}
        empty={whenEmpty()}
      />
      <AddButton label={t('list.add')} onPress={add} />
    </TabScreen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  controls: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
