import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncFailure } from './useSyncFailure';
import { eraseSyncedCopy } from '../../actions/sync';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { SettingRow } from '../ui/layout/SettingRow';
import { Dialog } from '../ui/overlays/Dialog';

export function EraseSyncedSetting(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const showFailure = useSyncFailure(t('common.notSaved'));
  const [isAsking, setAsking] = useState(false);

  const erase = useTask(async () => {
    await eraseSyncedCopy(app).finally(() => setAsking(false));
    showSnackbar(t('eraseSynced.done'));
  }, showFailure);

  return (
    <>
      <SettingRow
        danger
        icon={CloudOff}
        title={t('eraseSynced.title')}
        description={t('eraseSynced.description')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          icon={CloudOff}
          tone="danger"
          title={t('eraseSynced.title')}
          message={t('eraseSynced.message')}
          confirmLabel={t('eraseSynced.confirm')}
          busy={erase.busy}
          onConfirm={erase.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
