import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayHeading } from './DayHeading';
import { DeletedRow } from './DeletedRow';
import { EraseAllButton } from './EraseAllButton';
import { EraseDeletedDialog } from './EraseDeletedDialog';
import { useRestore } from './useRestore';
import { makeStyles } from '../../contexts/ThemeContext';
import { searchDeletions, withDayHeadings } from '../../vault/history/deletedList';
import type { KeptVersion } from '../../vault/storage/keptVersions';
import { NoMatches } from '../list/NoMatches';
import { Loading } from '../ui/feedback/Loading';
import { SearchField } from '../ui/inputs/SearchField';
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
  const found = useMemo(() => searchDeletions(deletions, query), [deletions, query]);
  const items = useMemo(() => withDayHeadings(found), [found]);
  const [toErase, setToErase] = useState<KeptVersion | null>(null);
  const closeDialog = (): void => setToErase(null);

  const restore = useRestore(t('recentlyDeleted.restored'));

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
          {isLoading ? t('common.loading') : t('list.count', { count: found.length })}
        </Text>
        <EraseAllButton deletions={deletions} disabled={isLoading || query !== ''} />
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
              <DeletedRow deletion={item} onRestore={restore.run} onErase={setToErase} />
            )}
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoading ? <Loading /> : <NoMatches onShowAll={() => setQuery('')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {toErase && (
        <EraseDeletedDialog deletion={toErase} onErased={closeDialog} onCancel={closeDialog} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  item: { paddingBottom: space.sm },
}));
