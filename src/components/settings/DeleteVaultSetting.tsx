import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteVaultDialog } from './DeleteVaultDialog';
import { SettingRow } from '../ui/layout/SettingRow';

export function DeleteVaultSetting(): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <SettingRow
        danger
        icon={Trash2}
        title={t('deleteVault.title')}
        description={t('deleteVault.description')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteVaultDialog onCancel={() => setAsking(false)} />}
    </>
  );
}
