import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChooseBackupStep } from './ChooseBackupStep';
import { pickBackup, pickBackupFolder, type PickedBackup } from '../../actions/importBackup';
import { SUBFOLDER_PREFIX } from '../../backup/automatic/names';
import { BACKUP_FORMATS, backupFileName } from '../../backup/backupFile';
import type { FoundBackup } from '../../backup/backupFolder';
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

/** The first two steps of importing or restoring a backup: its file or folder, then its password. */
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
  const [found, setFound] = useState<FoundBackup[] | null>(file?.among ?? null);

  if (!file && found) {
    return (
      <ChooseBackupStep
        step={1}
        steps={steps}
        backups={found}
        onBack={() => setFound(null)}
        onChosen={onFile}
      />
    );
  }

  if (!file) {
    return (
      <PickFileStep
        steps={steps}
        title={title}
        message={t('importBackup.message')}
        onPick={() => pickBackup(app).then(onFile)}
        onPickFolder={() => pickBackupFolder(app).then(setFound)}
      >
        <Section title={t('importBackup.hint')}>
          {BACKUP_FORMATS.map((format) => (
            <FileName key={format} name={backupFileName(clock.now(), format)} />
          ))}
          <FileName icon={Folder} name={`${SUBFOLDER_PREFIX}1a2b3c4d`} />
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
