import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

/** The Save button, what stands in its way, and the step to the saved entry. */
export function SaveBar({ onRefused }: { onRefused?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { editor } = useApp();
  const showSnackbar = useSnackbar();
  const hasProblems = useStore(editor, ({ problems }) => problems !== null);
  const sizeProblem = useStore(editor, ({ problems }) => problems?.entry);

  useLeaveOnceSaved();

  const save = useTaskWithProblem(
    async () => {
      const outcome = await editor.save();
      if (outcome === 'invalid') onRefused?.();
      if (outcome === 'conflict') showSnackbar(t('editor.conflict'), 'warning');
    },
    () => t('common.notSaved'),
  );

  return (
    <>
      {save.problem && <Notice tone="danger" message={save.problem} />}
      {hasProblems && (
        <Notice
          tone="danger"
          message={t(sizeProblem ? `problems.${sizeProblem}` : 'editor.fixProblems')}
        />
      )}
      <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
    </>
  );
}

/** An effect, because the discard guard lets go only in the render after the save. */
function useLeaveOnceSaved(): void {
  const { isWide } = useTheme();
  const { editor } = useApp();
  const isResumed = useStore(editor, (state) => state.isResumed);
  const saved = useStore(editor, ({ draft, isSaved }) => (isSaved ? draft : null));

  useEffect(() => {
    if (!saved) return;
    // An edit that came back after a lock has only the list behind it.
    if (saved.base && !isResumed) router.back();
    else if (isWide) router.dismissTo({ pathname: '/', params: { entryId: saved.id } });
    else router.replace(`/entry/${saved.id}`);
  }, [saved, isResumed, isWide]);
}
