import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useApp } from '../../contexts/AppContext';
import { isBackupOverdue } from '../../store/backup/backupHealth';
import { Notice } from '../ui/feedback/Notice';

/** A quiet line on the list, once changes have gone two weeks without a backup. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { backupHealth, settings } = useApp();
  const current = useStore(settings);
  if (!isBackupOverdue(current, clock.now())) return null;

  return (
    <Notice
      message={t('backup.changes', { count: current.changesSinceExport })}
      action={{ label: t('exportBackup.title'), onPress: () => router.navigate('/export') }}
      onDismiss={backupHealth.dismissReminder}
    />
  );
}
