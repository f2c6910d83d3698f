import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseSyncedDialog } from './EraseSyncedDialog';
import { SettingRow } from '../ui/layout/SettingRow';

export function EraseSyncedSetting(): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <SettingRow
        danger
        icon={CloudOff}
        title={t('eraseSynced.title')}
        description={t('eraseSynced.description')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <EraseSyncedDialog onClose={() => setAsking(false)} />}
    </>
  );
}
