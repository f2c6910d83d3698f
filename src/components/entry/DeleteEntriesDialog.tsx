import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask } from '../../hooks/useTask';
import type { Entry } from '../../vault/model/entry';
import { KEPT_DAYS_AFTER_DELETE } from '../../vault/storage/keptVersions';
import { useOfferUndo } from '../history/useOfferUndo';
import { Dialog } from '../ui/overlays/Dialog';

/** Fewer are gone before a progress bar could be read. */
const MIN_COUNT_FOR_PROGRESS = 100;

interface DeleteEntriesDialogProps {
  entries: Entry[];
  onCancel: () => void;
  onDeleted?: () => void;
}

/** Asks twice, and then offers Undo. */
export function DeleteEntriesDialog({
  entries,
  onCancel,
  onDeleted,
}: DeleteEntriesDialogProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useApp();
  const offerUndo = useOfferUndo();
  const { bar, track } = useProgress(t('deleteMany.progress'));
  const [hasConfirmedOnce, setConfirmedOnce] = useState(false);
  const count = entries.length;
  const isMany = count > 1;

  const remove = useTask(async () => {
    const ids = entries.map(({ id }) => id);
    offerUndo(await track((onProgress) => vault.remove(ids, onProgress)));
    onDeleted?.();
  });

  // The keys make these two dialogs, so that a screen reader starts again at the second title.
  return hasConfirmedOnce ? (
    <Dialog
      key="second"
      icon={TriangleAlert}
      tone="danger"
      title={t(isMany ? 'deleteMany.againTitle' : 'entry.deleteAgainTitle')}
      message={isMany ? t('deleteMany.againMessage', { count }) : t('entry.deleteAgainMessage')}
      confirmLabel={t('entry.deleteAgain')}
      busy={remove.busy}
      onConfirm={remove.run}
      onCancel={onCancel}
    >
      {count >= MIN_COUNT_FOR_PROGRESS && bar}
    </Dialog>
  ) : (
    <Dialog
      key="first"
      icon={Trash2}
      tone="danger"
      title={
        isMany
          ? t('deleteMany.title', { count })
          : t('entry.deleteTitle', { title: entries[0]?.title })
      }
      message={t(isMany ? 'deleteMany.message' : 'entry.deleteMessage', {
        days: KEPT_DAYS_AFTER_DELETE,
      })}
      confirmLabel={t('common.delete')}
      onConfirm={() => setConfirmedOnce(true)}
      onCancel={onCancel}
    />
  );
}
