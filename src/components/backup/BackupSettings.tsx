import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Import from 'lucide-react-native/icons/import';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { printEmergencySheet } from '../../actions/print';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { formatDate } from '../../i18n/formatDates';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { SettingRow } from '../ui/layout/SettingRow';

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const health = useHealthDescription();
  const print = useTask(
    () => printEmergencySheet(app),
    () => showSnackbar(t('emergencySheet.failed'), 'danger'),
  );

  return (
    <>
      <SettingRow
        icon={FileUp}
        hue="green"
        title={t('exportBackup.title')}
        description={health}
        onPress={() => router.navigate('/export')}
      />
      <SettingRow
        icon={FileDown}
        hue="teal"
        title={t('importBackup.title')}
        description={t('importBackup.description')}
        onPress={() => router.navigate('/import-backup')}
      />
      <SettingRow
        icon={Import}
        hue="violet"
        title={t('list.importFromApp')}
        description={t('importFromApp.description')}
        onPress={() => router.navigate('/import-from-app')}
      />
      <SettingRow
        icon={Printer}
        hue="amber"
        title={t('emergencySheet.title')}
        description={t('emergencySheet.description')}
        onPress={print.run}
      />
    </>
  );
}

function useHealthDescription(): string {
  const { t, i18n } = useTranslation();
  const lastExportAt = useSetting('lastExportAt');
  const count = useSetting('changesSinceExport');
  if (lastExportAt === null) return t('backup.never');

  const last = t('backup.last', { date: formatDate(lastExportAt, i18n.language) });
  const changes = count > 0 ? t('backup.changes', { count }) : t('backup.upToDate');
  return `${last}\n${changes}`;
}
