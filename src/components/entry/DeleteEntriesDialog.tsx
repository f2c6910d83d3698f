import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import type { Entry } from '../../vault/model/entry';
import { KEPT_DAYS_AFTER_DELETE } from '../../vault/storage/keptVersions';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Dialog } from '../ui/overlays/Dialog';

interface DeleteEntriesDialogProps {
  entries: Entry[];
  onCancel: () => void;
  onDeleted?: () => void;
}

/** Asks twice. */
export function DeleteEntriesDialog({
  entries,
  onCancel,
  onDeleted,
}: DeleteEntriesDialogProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useApp();
  const showSnackbar = useSnackbar();
  const [hasConfirmedOnce, setConfirmedOnce] = useState(false);

  const remove = useTask(async () => {
    for (const { id } of entries) await vault.remove(id);
    showSnackbar(t('entry.deleted'));
    onDeleted?.();
  });

  // The keys make these two dialogs, so that a screen reader starts again at the second title.
  return hasConfirmedOnce ? (
    <Dialog
      key="second"
      icon={TriangleAlert}
      tone="danger"
      title={t('entry.deleteAgainTitle')}
      message={t('entry.deleteAgainMessage')}
      confirmLabel={t('entry.deleteAgain')}
      busy={remove.busy}
      onConfirm={remove.run}
      onCancel={onCancel}
    />
  ) : (
    <Dialog
      key="first"
      icon={Trash2}
      tone="danger"
      title={t('entry.deleteTitle', { title: entries[0]?.title })}
      message={t('entry.deleteMessage', { days: KEPT_DAYS_AFTER_DELETE })}
      confirmLabel={t('common.delete')}
      onConfirm={() => setConfirmedOnce(true)}
      onCancel={onCancel}
    />
  );
}
