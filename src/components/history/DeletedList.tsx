import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DayHeading } from './DayHeading';
import { DeletedRow } from './DeletedRow';
import { EraseAllButton } from './EraseAllButton';
import { EraseDeletedDialog } from './EraseDeletedDialog';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { deletionsOf, entriesOf, withDayHeadings } from '../../vault/history/deletedList';
import type { KeptVersion } from '../../vault/storage/keptVersions';
import { NoMatches } from '../list/NoMatches';
import { useSearch } from '../search/useSearch';
import { Loading } from '../ui/feedback/Loading';
import { SearchField } from '../ui/inputs/SearchField';
import { useTapGuard } from '../ui/inputs/useTapGuard';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

interface DeletedListProps {
  deletions: KeptVersion[];
  /** True while more are still to come. */
  isLoading: boolean;
}

export function DeletedList({ deletions, isLoading }: DeletedListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // Few visits search, so nothing is indexed until one does.
  const entries = useMemo(
    () => (isSearching ? entriesOf(deletions) : []),
    [deletions, isSearching],
  );
  const { found, footer } = useSearch(entries, query);
  const items = useMemo(
    () => (isSearching ? deletionsOf(found, deletions) : withDayHeadings(deletions)),
    [deletions, found, isSearching],
  );
  const total = useStore(useApp().recentlyDeleted, (state) => state.count);
  const count = isSearching ? found.length : total;

  const [toErase, setToErase] = useState<KeptVersion | null>(null);
  const closeDialog = (): void => setToErase(null);

  // When a row goes, the next one slides under the finger.
  const guard = useTapGuard({ startsUp: false });

  function onErased(): void {
    closeDialog();
    guard.raise();
  }

  const header = (
    <>
      <SearchField
        label={t('recentlyDeleted.search')}
        clearLabel={t('list.clearSearch')}
        value={query}
        onChangeText={setQuery}
      />
      <Row wrap justify="space-between">
        <Text variant="label" tone="muted">
          {isLoading && isSearching ? t('common.loading') : t('list.count', { count })}
        </Text>
        <EraseAllButton deletions={deletions} disabled={isLoading || isSearching} />
      </Row>
    </>
  );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {typeof item === 'string' ? (
              <DayHeading day={item} />
            ) : (
              <DeletedRow
                deletion={item}
                disabled={guard.isUp}
                onRestored={guard.raise}
                onErase={setToErase}
              />
            )}
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<>{footer}</>}
        ListEmptyComponent={isLoading ? <Loading /> : <NoMatches onShowAll={() => setQuery('')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {toErase && (
        <EraseDeletedDialog deletion={toErase} onErased={onErased} onCancel={closeDialog} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  item: { paddingBottom: space.sm },
}));
