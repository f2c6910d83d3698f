import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/feedback/EmptyState';
import { Screen } from '../ui/layout/Screen';

/** Takes an entry's place when sync deletes it while it is open. */
export function EntryGone(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('tabs.vault')} onBack={router.back}>
      <EmptyState icon={FileX} title={t('entry.goneTitle')} message={t('entry.goneMessage')} />
    </Screen>
  );
}
