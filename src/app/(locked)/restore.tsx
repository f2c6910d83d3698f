import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { openBackupToRestore } from '../../actions/restoreBackup';
import { OpenBackupSteps } from '../../components/backup/OpenBackupSteps';
import { RestoreSteps } from '../../components/backup/RestoreSteps';
import { usePickedBackup } from '../../components/backup/usePickedBackup';
import { ONBOARDING_STEPS } from '../../components/onboarding/OnboardingStep';
import { useApp } from '../../contexts/AppContext';

export default function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { contents } = useStore(app.openedBackup);
  const [file, setFile] = usePickedBackup();

  useEffect(() => app.openedBackup.close, [app]);

  if (contents) return <RestoreSteps contents={contents} />;
  return (
    <OpenBackupSteps
      steps={ONBOARDING_STEPS.finish}
      title={t('welcome.restore')}
      file={file}
      onFile={setFile}
      onOpen={(...request) => openBackupToRestore(app, ...request)}
    />
  );
}
