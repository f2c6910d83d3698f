import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DeletedList } from '../../components/history/DeletedList';
import { ReadFailure } from '../../components/list/ReadFailure';
import { EmptyState } from '../../components/ui/feedback/EmptyState';
import { Loading } from '../../components/ui/feedback/Loading';
import { Screen } from '../../components/ui/layout/Screen';
import { useApp } from '../../contexts/AppContext';
import { KEPT_DAYS_AFTER_DELETE } from '../../vault/storage/keptVersions';

export default function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const { recentlyDeleted } = useApp();
  const { deletions, status } = useStore(recentlyDeleted);
  const showsList = deletions.length > 0 && status !== 'failed';

  useEffect(() => recentlyDeleted.watch(), [recentlyDeleted]);

  function body(): ReactNode {
    if (showsList) return <DeletedList deletions={deletions} isLoading={status === 'loading'} />;
    if (status === 'failed') return <ReadFailure onRetry={recentlyDeleted.refresh} />;
    if (status === 'loading') return <Loading />;
    return (
      <EmptyState
        icon={Trash2}
        title={t('recentlyDeleted.emptyTitle')}
        message={t('recentlyDeleted.emptyMessage', { days: KEPT_DAYS_AFTER_DELETE })}
      />
    );
  }

  return (
    <Screen title={t('recentlyDeleted.title')} onBack={router.back} scroll={!showsList}>
      {body()}
    </Screen>
  );
}
