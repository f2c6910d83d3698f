import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/feedback/EmptyState';

export function EmptyVault({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Wallet}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('common.add'), icon: Plus, onPress: onAdd }}
      otherAction={{
        label: t('list.importFromApp'),
        onPress: () => router.navigate('/import-from-app'),
      }}
    />
  );
}
