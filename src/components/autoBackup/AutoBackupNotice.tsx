import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { problemWords } from './problemWords';
import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

/** Stands on the list for as long as automatic backups fail. */
export function AutoBackupNotice(): ReactNode {
  const { t } = useTranslation();
  const problem = useStore(useApp().autoBackup, (state) => state.problem);
  if (!problem) return null;

  return (
    <Notice
      announced
      tone="warning"
      message={problemWords(t, problem)}
      action={{ label: t('autoBackup.mend'), onPress: () => router.navigate('/automatic-backups') }}
    />
  );
}
