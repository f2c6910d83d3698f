import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DiscardDialog } from './DiscardDialog';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';

/** Opens the edit that was set aside. One that the app crashed on could do so at every unlock, so it asks. */
export function ResumeEdit(): ReactNode {
  const { t } = useTranslation();
  const { editor, settings } = useApp();
  const isResumed = useStore(editor, (state) => state.isResumed);
  const editCrashed = useSetting('editCrashed');
  const stopAsking = (): Promise<void> => settings.record({ editCrashed: false });

  useEffect(() => {
    if (isResumed && !editCrashed) router.navigate('/editor');
  }, [editCrashed, isResumed]);

  if (!isResumed || !editCrashed) return null;
  return (
    <DiscardDialog
      message={t('editor.afterCrash')}
      onDiscard={() => editor.close().then(stopAsking)}
      onKeep={stopAsking}
    />
  );
}
