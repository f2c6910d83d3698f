import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncSwitch } from './SyncSwitch';
import { useServices } from '../../contexts/AppContext';
import { SettingCard } from '../ui/layout/SettingCard';
import { SettingRow } from '../ui/layout/SettingRow';

export function SyncSetting(): ReactNode {
  const { t } = useTranslation();
  if (useServices().api) return <SyncRows />;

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

function SyncRows(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SyncSwitch />
      <SettingRow
        icon={TabletSmartphone}
        hue="violet"
        title={t('sync.more')}
        description={t('sync.description')}
        onPress={() => router.navigate('/sync')}
      />
    </>
  );
}
