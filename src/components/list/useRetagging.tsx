import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import type { Task } from '../../hooks/useTask';
import type { OnProgress } from '../../lib/slices';
import { EntryFullError } from '../../vault/list/retag';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';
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

  function describe(error: unknown): string {
    if (!(error instanceof EntryFullError)) return t('common.notSaved');
    const title = vault.getState().entries.find(({ id }) => id === error.entryId)?.title;
    return t('tags.noRoom', { title, reason: t(`problems.${error.limit}`) });
  }

  const { problem, ...task } = useTaskWithProblem(async (work: Work) => {
    await progress.track(work);
    showSnackbar(t('tags.saved'));
    onSaved();
  }, describe);

  return { ...task, status: problem ? <Notice tone="danger" message={problem} /> : progress.bar };
}
