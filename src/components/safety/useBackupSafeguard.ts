import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Safeguard } from './SafetyRow';
import { backupStandingOf } from '../../actions/backupHealth';
import { useApp } from '../../contexts/AppContext';
import { formatDate } from '../../i18n/formatDates';

const STATUS_BY_STANDING = {
  nothingToSave: 'info',
  behind: 'warning',
  current: 'success',
} as const;

export function useBackupSafeguard(): Safeguard {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const { isOn, problem } = useStore(app.autoBackup);
  const settings = useStore(app.settings);
  const { lastExportAt, changesSinceExport: count } = settings;

  const changes = count > 0 ? t('backup.changes', { count }) : t('backup.upToDate');
  const safeguard: Safeguard = {
    title: t('safety.backup'),
    status: STATUS_BY_STANDING[backupStandingOf(settings)],
    facts: lastExportAt
      ? [t('backup.last', { date: formatDate(lastExportAt, i18n.language) }), changes]
      : [t('backup.never')],
    nextStep: t(isOn ? 'autoBackup.now' : 'backup.setUp'),
    onPress: () => router.navigate('/automatic-backups'),
  };
  return problem ? { ...safeguard, status: 'warning', nextStep: t('autoBackup.mend') } : safeguard;
}
