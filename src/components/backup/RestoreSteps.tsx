import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPreview } from './BackupPreview';
import { useLackingFilesQuestion } from './useLackingFilesQuestion';
import { restoreBackup } from '../../actions/restoreBackup';
import type { OpenedBackup } from '../../backup/readBackup';
import { useApp } from '../../contexts/AppContext';
import { useCancellableProgress } from '../../hooks/useCancellableProgress';
import { OnboardingStep } from '../onboarding/OnboardingStep';
import { SetPasswordStep } from '../onboarding/SetPasswordStep';
import { Button } from '../ui/inputs/Button';

/** From an opened backup to a new vault: the preview, then the master password. */
export function RestoreSteps({ contents }: { contents: OpenedBackup }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [isAccepted, setAccepted] = useState(false);

  if (isAccepted) return <CreateStep onBack={() => setAccepted(false)} />;
  return (
    <OnboardingStep
      step={3}
      title={t('importBackup.restoreTitle')}
      message={t('importBackup.restoreMessage')}
      onBack={app.openedBackup.close}
      footer={
        <Button label={t('common.continue')} size="large" onPress={() => setAccepted(true)} />
      }
    >
      <BackupPreview backup={contents} />
    </OnboardingStep>
  );
}

/** Going back from here cancels a restore that is under way. */
function CreateStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { bar, track } = useCancellableProgress(t('importBackup.saving'));
  const { dialog, ask } = useLackingFilesQuestion();

  async function restore(password: string): Promise<void> {
    await track((onProgress) => restoreBackup(app, password, onProgress, ask));
  }

  return (
    <>
      <SetPasswordStep onBack={onBack} onCreate={restore} progress={!dialog && bar} />
      {dialog}
    </>
  );
}
