import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { START_AGAIN_STEPS } from './steps';
import { isTooLarge } from '../../actions/exportBackup';
import { saveToStartAgain, type SavedBackup } from '../../actions/startAgain';
import { useApp } from '../../contexts/AppContext';
import { useCancellableProgress } from '../../hooks/useCancellableProgress';
import { useTask } from '../../hooks/useTask';
import { SensorLockedOutError } from '../../services/biometrics';
import { MasterPasswordStep } from '../passwords/MasterPasswordStep';
import { Notice } from '../ui/feedback/Notice';

export function SaveStep({ onSaved }: { onSaved: (saved: SavedBackup) => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { bar, track } = useCancellableProgress(t('exportBackup.working'));
  const [problem, setProblem] = useState<string | null>(null);

  function explain(error: unknown): void {
    if (error instanceof SensorLockedOutError) setProblem(t('biometrics.lockedOut'));
    else setProblem(t(isTooLarge(error) ? 'exportBackup.tooLarge' : 'startAgain.notSaved'));
  }

  const save = useTask(async (password: string) => {
    setProblem(null);
    const outcome = await track((onProgress) => saveToStartAgain(app, password, onProgress));
    if (outcome === 'notConfirmed') setProblem(t('startAgain.notConfirmed'));
    else if (outcome !== 'noFolder' && outcome !== 'stopped') onSaved(outcome);
  }, explain);

  return (
    <MasterPasswordStep
      step={1}
      steps={START_AGAIN_STEPS}
      title={t('startAgain.title')}
      message={t('startAgain.plan')}
      label={t('changePassword.new')}
      submitLabel={t('exportBackup.saveToFolder')}
      task={save}
      progress={bar}
      onBack={router.back}
    >
      <Notice message={t('startAgain.lost')} />
      {problem && <Notice tone="danger" message={problem} />}
    </MasterPasswordStep>
  );
}
