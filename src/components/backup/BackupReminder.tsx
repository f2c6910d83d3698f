import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { dismissBackupReminder, isBackupOverdue } from '../../actions/backupHealth';
import { useServices, useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

/** A quiet line on the list, once changes have gone two weeks without a backup. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const app = useApp();
  const current = useStore(app.settings);
  if (!isBackupOverdue(current, clock.now())) return null;

  return (
    <Notice
      message={t('backup.changes', { count: current.changesSinceExport })}
      action={{ label: t('exportBackup.title'), onPress: () => router.navigate('/export') }}
      onDismiss={() => dismissBackupReminder(app)}
    />
  );
}
