import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from './useSyncSummary';
import { useServices } from '../../contexts/AppContext';
import { SettingCard } from '../ui/layout/SettingCard';
import { SettingRow } from '../ui/layout/SettingRow';

export function SyncSetting(): ReactNode {
  const { t } = useTranslation();
  if (useServices().api) return <SyncRow />;

  return (
    <SettingCard
      icon={RefreshCw}
      hue="slate"
      title={t('sync.title')}
      description={t('sync.noServer')}
      control={null}
    />
  );
}

function SyncRow(): ReactNode {
  const { t } = useTranslation();
  const { headline, lastSync } = useSyncSummary();

  return (
    <SettingRow
      icon={RefreshCw}
      title={t('sync.title')}
      description={headline === 'off' ? t('sync.description') : lastSync}
      value={t(`sync.status.${headline}`)}
      onPress={() => router.navigate('/sync')}
    />
  );
}
