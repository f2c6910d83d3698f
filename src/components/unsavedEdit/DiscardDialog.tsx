import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui/overlays/Dialog';

interface DiscardDialogProps {
  message: string;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ message, onDiscard, onKeep }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog
      icon={Undo2}
      tone="danger"
      title={t('editor.discardTitle')}
      message={message}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
