import { router } from 'expo-router';
import FolderX from 'lucide-react-native/icons/folder-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { turnOffAutoBackup } from '../../actions/setUpAutoBackup';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { SettingRow } from '../ui/layout/SettingRow';
import { Dialog } from '../ui/overlays/Dialog';

export function TurnOffSetting(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [isAsking, setAsking] = useState(false);
  const turnOff = useTask(() => turnOffAutoBackup(app).then(() => router.back()));

  return (
    <>
      <SettingRow
        danger
        icon={FolderX}
        title={t('autoBackup.turnOffTitle')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          icon={FolderX}
          tone="danger"
          title={t('autoBackup.turnOffTitle')}
          message={t('autoBackup.turnOffMessage')}
          confirmLabel={t('autoBackup.turnOff')}
          busy={turnOff.busy}
          onConfirm={turnOff.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
