import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OpenBackupSteps } from '../../components/backup/OpenBackupSteps';
import { RestoreSteps } from '../../components/backup/RestoreSteps';
import { ONBOARDING_STEPS } from '../../components/onboarding/OnboardingStep';
import { useApp } from '../../contexts/AppContext';
import type { PickedBackup } from '../../store/backup/backupImport';

export default function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { restore } = useApp();
  const { contents } = useStore(restore);
  const [file, setFile] = useState<PickedBackup | null>(null);

  useEffect(() => () => restore.close(), [restore]);

  if (contents) return <RestoreSteps contents={contents} />;
  return (
    <OpenBackupSteps
      steps={ONBOARDING_STEPS.finish}
      title={t('welcome.restore')}
      file={file}
      onFile={setFile}
      onOpen={restore.open}
    />
  );
}
