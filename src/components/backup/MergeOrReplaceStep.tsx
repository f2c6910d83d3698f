import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BackupSummary } from './BackupSummary';
import { ReplaceDialog } from './ReplaceDialog';
import { mergeBackup } from '../../actions/importBackup';
import type { BackupContents } from '../../backup/backupFile';
import { compareWithBackup } from '../../backup/compare';
import type { ImportPlan } from '../../backup/importPlan';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask } from '../../hooks/useTask';
import { CountRow } from '../import/CountRow';
import { StepScreen } from '../steps/StepScreen';
import { Button } from '../ui/inputs/Button';
import { Column } from '../ui/layout/Column';

interface MergeOrReplaceStepProps {
  step: number;
  steps: number;
  contents: BackupContents;
  onBack: () => void;
  onImported: (plan: ImportPlan) => void;
}

export function MergeOrReplaceStep({
  contents,
  onImported,
  ...step
}: MergeOrReplaceStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const entries = useStore(app.vault, (state) => state.entries);
  const comparison = useMemo(
    () => compareWithBackup(entries, contents.entries),
    [entries, contents],
  );
  const [isAsking, setAsking] = useState(false);
  const { bar, track } = useProgress(t('import.saving'));
  const merge = useTask(() =>
    track((onProgress) => mergeBackup(app, contents, onProgress)).then(onImported),
  );

  const footer = (
    <>
      {bar}
      <Button label={t('importBackup.merge')} size="large" busy={merge.busy} onPress={merge.run} />
      <Button
        label={t('importBackup.replace')}
        variant="secondary"
        disabled={merge.busy}
        onPress={() => setAsking(true)}
      />
    </>
  );
  return (
    <StepScreen
      {...step}
      title={t('importBackup.previewTitle')}
      message={t('importBackup.previewMessage')}
      footer={footer}
    >
      <BackupSummary count={contents.entries.length} exportedAt={contents.exportedAt}>
        <Column gap="lg">
          <CountRow label={t('importBackup.new')} count={comparison.onlyInBackup.length} />
          <CountRow label={t('importBackup.same')} count={comparison.same.length} />
          <CountRow label={t('importBackup.different')} count={comparison.different.length} />
        </Column>
      </BackupSummary>
      {isAsking && (
        <ReplaceDialog
          contents={contents}
          comparison={comparison}
          onReplaced={onImported}
          onCancel={() => setAsking(false)}
        />
      )}
    </StepScreen>
  );
}
