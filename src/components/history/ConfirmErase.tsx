import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Dialog } from '../ui/overlays/Dialog';

interface ConfirmEraseProps {
  title: string;
  message: string;
  erase: () => Promise<void>;
  onErased: () => void;
  onCancel: () => void;
}

export function ConfirmErase({ erase, onErased, ...dialog }: ConfirmEraseProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  const confirm = useTask(async () => {
    await erase();
    showSnackbar(t('history.erased'));
    onErased();
  });

  return (
    <Dialog
      {...dialog}
      icon={Trash2}
      tone="danger"
      confirmLabel={t('history.eraseConfirm')}
      busy={confirm.busy}
      onConfirm={confirm.run}
    />
  );
}
