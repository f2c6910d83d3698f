import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pickFolder } from '../../actions/pickFolder';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import type { PickedFolder } from '../../services/folders';
import { BenefitRow } from '../steps/BenefitRow';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

interface FolderStepProps extends StepPlace {
  onFolder: (folder: PickedFolder | null) => void;
}

export function FolderStep({ onFolder, ...place }: FolderStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const { run, busy } = useTask(
    () => pickFolder(app).then(onFolder),
    () => showSnackbar(t('backupFolder.unreadable'), 'danger'),
  );

  return (
    <StepScreen
      {...place}
      title={t('autoBackup.title')}
      message={t('autoBackup.intro')}
      footer={
        <Button
          label={t('backupFolder.pick')}
          icon={FolderOpen}
          size="large"
          busy={busy}
          onPress={run}
        />
      }
    >
      <Notice tone="warning" message={t('autoBackup.elsewhere')} />
      <BenefitRow
        icon={CalendarClock}
        title={t('autoBackup.keptTitle')}
        message={t('autoBackup.kept')}
      />
    </StepScreen>
  );
}
