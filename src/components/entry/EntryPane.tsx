import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EntryDetail } from './EntryDetail';
import { useApp } from '../../contexts/AppContext';
import { useEntry } from '../../hooks/useEntry';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Column } from '../ui/layout/Column';
import { useTabBarClearance } from '../ui/layout/useTabBarClearance';

/** The open entry, beside the list on a wide screen. */
export function EntryPane({ entryId }: { entryId?: string }): ReactNode {
  const { t } = useTranslation();
  const entry = useEntry(entryId);
  const hasEntries = useStore(useApp().vault, ({ entries }) => entries.length > 0);
  const tabBarClearance = useTabBarClearance();

  return (
    <Column grow>
      {entry ? (
        <EntryDetail key={entry.id} entry={entry}>
          <View style={{ height: tabBarClearance }} />
        </EntryDetail>
      ) : (
        <EmptyState
          icon={Wallet}
          title={t('list.pickTitle')}
          message={hasEntries ? t('list.pickMessage') : undefined}
        />
      )}
    </Column>
  );
}
