import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { dismissBackupReminder, isBackupOverdue } from '../../actions/backupHealth';
import { useServices, useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

/** A quiet line on the list that leads to automatic backups. Once on, they report for themselves. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const app = useApp();
  const settings = useStore(app.settings);
  const areBackupsOff = useStore(app.autoBackup, ({ isKnown, isOn }) => isKnown && !isOn);
  if (!areBackupsOff || !isBackupOverdue(settings, clock.now())) return null;

  const { lastExportAt, changesSinceExport: count } = settings;
  const sinceLast = count > 0 ? t('backup.changes', { count }) : t('backup.offReminder');
  return (
    <Notice
      message={lastExportAt ? sinceLast : t('backup.firstReminder')}
      action={{ label: t('backup.setUp'), onPress: () => router.navigate('/automatic-backups') }}
      dismissLabel={t('backup.putOff')}
      onDismiss={() => dismissBackupReminder(app)}
    />
  );
}
