import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask, type Task } from '../../hooks/useTask';
import type { OnProgress } from '../../lib/slices';
import { EntryFullError } from '../../vault/list/retag';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';

type Work = (onProgress: OnProgress) => Promise<void>;

interface Retagging extends Task<[Work]> {
  /** The progress bar, or why nothing was saved. */
  status: ReactNode;
}

/** Runs a change to the tags of many entries. */
export function useRetagging(onSaved: () => void): Retagging {
  const { t } = useTranslation();
  const { vault } = useApp();
  const showSnackbar = useSnackbar();
  const progress = useProgress(t('tags.saving'));
  const [failure, setFailure] = useState<string | null>(null);

  function describe(error: unknown): string {
    if (!(error instanceof EntryFullError)) return t('common.notSaved');
    const title = vault.getState().entries.find(({ id }) => id === error.entryId)?.title;
    return t('tags.noRoom', { title, reason: t(`problems.${error.limit}`) });
  }

  const task = useTask(
    async (work: Work) => {
      setFailure(null);
      await progress.track(work);
      showSnackbar(t('tags.saved'));
      onSaved();
    },
    (error) => setFailure(describe(error)),
  );

  return { ...task, status: failure ? <Notice tone="danger" message={failure} /> : progress.bar };
}
