import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import type { SessionStore } from '../../store/sessionStore';
import type { Removal } from '../../vault/history/removal';
import { useSnackbar } from '../ui/feedback/Snackbar';

/** Says that entries were deleted, in a snackbar that offers to bring them back. */
export function useOfferUndo(): (removal: Removal) => void {
  const { t } = useTranslation();
  const { session, vault } = useApp();
  const showSnackbar = useSnackbar();

  const undo = useTask(async (removal: Removal) => {
    const count = removal.ids.length;
    await vault.undo(removal);
    showSnackbar(count > 1 ? t('deleteMany.restored', { count }) : t('recentlyDeleted.restored'));
  });

  return (removal) => {
    const count = removal.ids.length;
    if (count === 0) return;
    showSnackbar(count > 1 ? t('deleteMany.deleted', { count }) : t('entry.deleted'), 'success', {
      label: t('common.undo'),
      onPress: () => undo.run(removal),
      endsWith: whenLocked(session),
    });
  };
}

function whenLocked(session: SessionStore): Promise<void> {
  return new Promise((resolve) => {
    if (session.getState().phase !== 'unlocked') return resolve();
    const unsubscribe = session.subscribe(({ phase }) => {
      if (phase === 'unlocked') return;
      unsubscribe();
      resolve();
    });
  });
}
