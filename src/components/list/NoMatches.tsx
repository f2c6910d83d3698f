import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/feedback/EmptyState';

interface NoMatchesProps {
  /** What search looks at, unless given. */
  message?: string;
  onShowAll: () => void;
}

export function NoMatches({ message, onShowAll }: NoMatchesProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatchTitle')}
      message={message ?? t('list.noMatchMessage')}
      action={{ label: t('list.showAll'), onPress: onShowAll }}
    />
  );
}
