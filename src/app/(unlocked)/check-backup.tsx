import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { checkBackup, type BackupCheck } from '../../actions/checkBackup';
import { OpenBackupSteps } from '../../components/backup/OpenBackupSteps';
import { usePickedBackup } from '../../components/backup/usePickedBackup';
import { CheckReceipt } from '../../components/safety/CheckReceipt';
import { useApp } from '../../contexts/AppContext';

const STEPS = 3;

export default function CheckBackupScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [file, setFile] = usePickedBackup();
  const [check, setCheck] = useState<BackupCheck | null>(null);

  if (check) return <CheckReceipt check={check} steps={STEPS} />;
  return (
    <OpenBackupSteps
      steps={STEPS}
      title={t('checkBackup.title')}
      file={file}
      onFile={setFile}
      onOpen={(...request) => checkBackup(app, ...request).then(setCheck)}
    />
  );
}
