import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { hasUnsavedChanges } from '../../vault/editing/draft';
import { Dialog } from '../ui/overlays/Dialog';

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
    <Dialog
      icon={Undo2}
      tone="danger"
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={() => navigation.dispatch(heldBack)}
      onCancel={() => setHeldBack(null)}
    />
  );
}
