import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DiscardDialog } from './DiscardDialog';
import { useApp } from '../../contexts/AppContext';
import { hasUnsavedChanges } from '../../vault/editing/draft';

/** Asks before unsaved changes are lost to the back button, Android's back or iOS's swipe. */
export function DiscardGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnsaved = useStore(
    useApp().editor,
    ({ draft, isSaved }) => draft !== null && !isSaved && hasUnsavedChanges(draft),
  );
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(isUnsaved, ({ data }) => setHeldBack(data.action));
  if (!heldBack) return null;

  return (
    <DiscardDialog
      message={t('editor.discardMessage')}
      onDiscard={() => navigation.dispatch(heldBack)}
      onKeep={() => setHeldBack(null)}
    />
  );
}
