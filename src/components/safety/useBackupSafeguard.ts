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
  incomplete: 'warning',
  oldPassword: 'warning',
  current: 'success',
} as const;

export function useBackupSafeguard(): Safeguard {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const { isOn, problem } = useStore(app.autoBackup);
  const { lastExportAt, changesSinceExport: count } = useStore(app.settings);
  const standing = useStore(app.settings, () => backupStandingOf(app));

  function describe(): string {
    if (standing === 'incomplete' || standing === 'oldPassword') return t(`safety.${standing}`);
    return count > 0 ? t('backup.changes', { count }) : t('backup.upToDate');
  }

  function nextStep(): string {
    if (problem) return t('autoBackup.mend');
    // Another backup would lack the same things.
    if (standing === 'incomplete') return t('safety.seeWhy');
    return t(isOn ? 'autoBackup.now' : 'backup.setUp');
  }

  return {
    title: t('safety.backup'),
    status: problem ? 'warning' : STATUS_BY_STANDING[standing],
    facts: lastExportAt
      ? [t('backup.last', { date: formatDate(lastExportAt, i18n.language) }), describe()]
      : [t('backup.never')],
    nextStep: nextStep(),
    onPress: () => router.navigate('/automatic-backups'),
  };
}
