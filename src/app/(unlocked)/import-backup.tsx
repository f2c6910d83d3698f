import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBackupToImport, type ImportOutcome } from '../../actions/importBackup';
import type { OpenedBackup } from '../../backup/readBackup';
import { ImportCounts } from '../../components/backup/ImportCounts';
import { LackingFiles } from '../../components/backup/LackingFiles';
import { MergeOrReplaceStep } from '../../components/backup/MergeOrReplaceStep';
import { OpenBackupSteps } from '../../components/backup/OpenBackupSteps';
import { usePickedBackup } from '../../components/backup/usePickedBackup';
import { CountRow } from '../../components/import/CountRow';
import { ImportFinished } from '../../components/import/ImportFinished';
import { Notice } from '../../components/ui/feedback/Notice';
import { useApp } from '../../contexts/AppContext';

const STEPS = 4;

export default function ImportBackupScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const [file, setFile] = usePickedBackup();
  const [contents, setContents] = useState<OpenedBackup | null>(null);
  const [applied, setApplied] = useState<ImportOutcome | null>(null);

  function finish(outcome: ImportOutcome): void {
    setApplied(outcome);
    setFile(null);
  }

  if (applied) {
    const { lackingFiles, restoredFileCount } = applied;
    const copies = applied.copies.length;
    return (
      <ImportFinished steps={STEPS}>
        <LackingFiles files={lackingFiles} message={t('importBackup.lackingFiles')} />
        <ImportCounts plan={applied} />
        {restoredFileCount > 0 && (
          <CountRow label={t('importBackup.filesRestored')} count={restoredFileCount} />
        )}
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
        onImported={finish}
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
