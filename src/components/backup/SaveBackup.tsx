import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSummary } from './BackupSummary';
import { DamagedNotice } from './DamagedNotice';
import { LackingFiles } from './LackingFiles';
import { recordBackupSaved } from '../../actions/backupHealth';
import { saveBackupToFolder, shareBackup, type ExportedBackup } from '../../actions/exportBackup';
import { useServices, useApp } from '../../contexts/AppContext';
import { useStayWhile } from '../../hooks/useStayWhile';
import { useTask } from '../../hooks/useTask';
import { formatBytes } from '../../i18n/formatBytes';
import { FileName } from '../import/FileName';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';
import { Screen } from '../ui/layout/Screen';
import { Dialog } from '../ui/overlays/Dialog';

/** Offers the ways to get a written backup out of the app. */
export function SaveBackup({ backup }: { backup: ExportedBackup }): ReactNode {
  const { t, i18n } = useTranslation();
  const { offersSaveToFolder } = useServices().files;
  const app = useApp();
  const showSnackbar = useSnackbar();
  const [isAsking, setAsking] = useState(false);
  const [isSaved, setSaved] = useState(false);

  function sayNotSaved(): void {
    showSnackbar(t('exportBackup.notSaved'), 'danger');
  }

  const share = useTask(async () => {
    await shareBackup(app, backup);
    setAsking(!isSaved);
  }, sayNotSaved);

  const saveToFolder = useTask(async () => {
    if (await saveBackupToFolder(app, backup)) setSaved(true);
  }, sayNotSaved);

  useStayWhile(saveToFolder.busy);

  function confirmSaved(): void {
    void recordBackupSaved(app, backup);
    setAsking(false);
    setSaved(true);
  }

  const footer = (
    <>
      <Button
        label={t('exportBackup.share')}
        icon={Share}
        variant={isSaved ? 'secondary' : 'primary'}
        busy={share.busy}
        onPress={share.run}
      />
      {offersSaveToFolder && (
        <Button
          label={t('exportBackup.saveToFolder')}
          icon={FolderDown}
          variant="secondary"
          busy={saveToFolder.busy}
          onPress={saveToFolder.run}
        />
      )}
      {isSaved && <Button label={t('common.done')} onPress={router.back} />}
    </>
  );
  return (
    <Screen title={t('exportBackup.title')} onBack={router.back} footer={footer}>
      <BackupSummary
        count={backup.entryCount}
        exportedAt={backup.exportedAt}
        size={formatBytes(backup.size, i18n)}
      >
        <FileName name={backup.name} />
      </BackupSummary>
      <DamagedNotice count={backup.damagedCount} />
      <LackingFiles files={backup.lackingFiles} message={t('exportBackup.lackingFiles')} />
      {isSaved ? (
        <Notice announced tone="success" message={t('exportBackup.saved')} />
      ) : (
        <Notice announced message={t('exportBackup.ready')} />
      )}
      {isAsking && (
        <Dialog
          icon={FileCheck}
          title={t('exportBackup.askTitle')}
          message={t('exportBackup.askMessage')}
          confirmLabel={t('exportBackup.yes')}
          cancelLabel={t('exportBackup.notYet')}
          onConfirm={confirmSaved}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
