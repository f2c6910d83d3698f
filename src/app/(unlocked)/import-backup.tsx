import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBackupToImport, type PickedBackup } from '../../actions/importBackup';
import type { BackupContents } from '../../backup/backupFile';
import type { ImportPlan } from '../../backup/importPlan';
import { ImportCounts } from '../../components/backup/ImportCounts';
import { MergeOrReplaceStep } from '../../components/backup/MergeOrReplaceStep';
import { OpenBackupSteps } from '../../components/backup/OpenBackupSteps';
import { ImportFinished } from '../../components/import/ImportFinished';
import { Notice } from '../../components/ui/feedback/Notice';
import { useApp } from '../../contexts/AppContext';

const STEPS = 4;

export default function ImportBackupScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [file, setFile] = useState<PickedBackup | null>(null);
  const [contents, setContents] = useState<BackupContents | null>(null);
  const [applied, setApplied] = useState<ImportPlan | null>(null);

  if (applied) {
    const copies = applied.copies.length;
    return (
      <ImportFinished steps={STEPS}>
        <ImportCounts plan={applied} />
        {copies > 0 && <Notice message={t('importBackup.copies', { count: copies })} />}
      </ImportFinished>
    );
  }

  if (contents) {
    return (
      <MergeOrReplaceStep
        step={3}
        steps={STEPS}
        contents={contents}
        onBack={() => setContents(null)}
        onImported={setApplied}
      />
    );
  }

  return (
    <OpenBackupSteps
      steps={STEPS}
      title={t('importBackup.title')}
      file={file}
      onFile={setFile}
      onOpen={(...request) => openBackupToImport(app, ...request).then(setContents)}
    />
  );
}
