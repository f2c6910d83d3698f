import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSummary } from './BackupSummary';
import { restoreBackup } from '../../actions/restoreBackup';
import type { BackupContents } from '../../backup/backupFile';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { OnboardingStep } from '../onboarding/OnboardingStep';
import { SetPasswordStep } from '../onboarding/SetPasswordStep';
import { Button } from '../ui/inputs/Button';

/** From an opened backup to a new vault: the preview, then the master password. */
export function RestoreSteps({ contents }: { contents: BackupContents }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { bar, track } = useProgress(t('import.saving'));
  const [isAccepted, setAccepted] = useState(false);

  if (isAccepted) {
    return (
      <SetPasswordStep
        onBack={() => setAccepted(false)}
        onCreate={(password) => track((onProgress) => restoreBackup(app, password, onProgress))}
        progress={bar}
      />
    );
  }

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
      <BackupSummary count={contents.entries.length} exportedAt={contents.exportedAt} />
    </OnboardingStep>
  );
}
