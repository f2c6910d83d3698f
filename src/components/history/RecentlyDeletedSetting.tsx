import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KEPT_DAYS_AFTER_DELETE } from '../../vault/storage/keptVersions';
import { SettingRow } from '../ui/layout/SettingRow';

export function RecentlyDeletedSetting(): ReactNode {
  const { t } = useTranslation();

  return (
    <SettingRow
      icon={ArchiveRestore}
      hue="slate"
      title={t('recentlyDeleted.title')}
      description={t('recentlyDeleted.description', { days: KEPT_DAYS_AFTER_DELETE })}
      onPress={() => router.navigate('/recently-deleted')}
    />
  );
}
