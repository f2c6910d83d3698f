import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { START_AGAIN_STEPS } from './steps';
import { BackupOutdatedError, eraseAndRestore, type SavedBackup } from '../../actions/startAgain';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { DEFAULT_IDLE_SPACE_DAYS } from '../../sync/wire';
import { BackupSummary } from '../backup/BackupSummary';
import { DamagedNotice } from '../backup/DamagedNotice';
import { LackingFiles } from '../backup/LackingFiles';
import { FileName } from '../import/FileName';
import { SetAsideNotice } from '../repair/SetAsideNotice';
import { StepScreen } from '../steps/StepScreen';
import { useStepBack } from '../tasks/useStepBack';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';
import { Dialog } from '../ui/overlays/Dialog';

interface EraseStepProps {
  saved: SavedBackup;
  onBack: () => void;
}

export function EraseStep({ saved, onBack }: EraseStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const hasSynced = useSetting('lastSyncAt') !== null;
  const [isAsking, setAsking] = useState(false);
  const { contents, damagedCount, lackingFiles } = saved;
  const isComplete = damagedCount === 0 && lackingFiles.length === 0;

  function explain(error: unknown): void {
    if (error instanceof BackupOutdatedError) {
      showSnackbar(t('startAgain.outdated'), 'warning');
      onBack();
    } else if (app.session.getState().phase !== 'noVault') {
      // Once the vault is gone, Welcome says what to do.
      showSnackbar(t('common.notSaved'), 'danger');
    }
  }

  const replace = useTask(() => eraseAndRestore(app, saved), explain);
  const goBack = useStepBack(onBack, replace.busy);

  return (
    <StepScreen
      step={2}
      steps={START_AGAIN_STEPS}
      title={t('startAgain.savedTitle')}
      message={t('startAgain.savedMessage', { folder: saved.folderName })}
      onBack={goBack}
      footer={
        <Button
          label={t('startAgain.replace')}
          size="large"
          busy={replace.busy}
          onPress={isComplete ? replace.run : () => setAsking(true)}
        />
      }
    >
      <BackupSummary count={contents.entries.length} exportedAt={contents.exportedAt}>
        <FileName name={saved.fileName} />
      </BackupSummary>
      <Notice message={t('startAgain.lost')} />
      {hasSynced && (
        <Notice message={t('forgot.staysOnServer', { days: DEFAULT_IDLE_SPACE_DAYS })} />
      )}
      <SetAsideNotice />
      {isAsking && (
        <Dialog
          icon={FileX}
          tone="danger"
          title={t('startAgain.incompleteTitle')}
          confirmLabel={t('importBackup.restoreRest')}
          busy={replace.busy}
          onConfirm={replace.run}
          onCancel={() => setAsking(false)}
        >
          <DamagedNotice count={damagedCount} />
          <LackingFiles files={lackingFiles} message={t('exportBackup.lackingFiles')} />
        </Dialog>
      )}
    </StepScreen>
  );
}
