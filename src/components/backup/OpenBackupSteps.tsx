import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pickBackup, type PickedBackup } from '../../actions/importBackup';
import { BACKUP_FORMATS, backupFileName } from '../../backup/backupFile';
import { useServices, useApp } from '../../contexts/AppContext';
import type { OnProgress } from '../../lib/slices';
import { FileName } from '../import/FileName';
import { FilePasswordStep } from '../import/FilePasswordStep';
import { PickFileStep } from '../import/PickFileStep';
import { Section } from '../ui/layout/Section';

interface OpenBackupStepsProps {
  steps: number;
  title: string;
  file: PickedBackup | null;
  onFile: (file: PickedBackup | null) => void;
  onOpen: (file: PickedBackup, password: string, onProgress: OnProgress) => Promise<void>;
}

/** The first two steps of importing or restoring a backup: its file, then its password. */
export function OpenBackupSteps({
  steps,
  title,
  file,
  onFile,
  onOpen,
}: OpenBackupStepsProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const app = useApp();

  if (!file) {
    return (
      <PickFileStep
        steps={steps}
        title={title}
        message={t('importBackup.message')}
        onPick={() => pickBackup(app).then(onFile)}
      >
        <Section title={t('importBackup.hint')}>
          {BACKUP_FORMATS.map((format) => (
            <FileName key={format} name={backupFileName(clock.now(), format)} />
          ))}
        </Section>
      </PickFileStep>
    );
  }

  return (
    <FilePasswordStep
      step={2}
      steps={steps}
      title={t('importBackup.passwordTitle')}
      message={t('importBackup.passwordMessage')}
      fileName={file.name}
      label={t('backup.password')}
      onBack={() => onFile(null)}
      onOpen={(password, onProgress) => onOpen(file, password, onProgress)}
    />
  );
}
