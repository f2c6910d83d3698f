import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/feedback/EmptyState';

export function NoMatches({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.showAll'), onPress: onShowAll }}
    />
  );
}
