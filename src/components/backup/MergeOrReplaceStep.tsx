import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BackupPreview } from './BackupPreview';
import { ReplaceDialog } from './ReplaceDialog';
import { mergeBackup, replaceWithBackup, type ImportOutcome } from '../../actions/importBackup';
import { compareWithBackup } from '../../backup/compare';
import type { OpenedBackup } from '../../backup/readBackup';
import { useApp } from '../../contexts/AppContext';
import { useCancellableProgress } from '../../hooks/useCancellableProgress';
import { useTask } from '../../hooks/useTask';
import { CountRow } from '../import/CountRow';
import { StepScreen } from '../steps/StepScreen';
import { Button } from '../ui/inputs/Button';

interface MergeOrReplaceStepProps {
  step: number;
  steps: number;
  contents: OpenedBackup;
  onBack: () => void;
  onImported: (outcome: ImportOutcome) => void;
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
  const { bar, track } = useCancellableProgress(t('importBackup.saving'));
  const merge = useTask(() =>
    track((onProgress) => mergeBackup(app, contents, onProgress).then(onImported)),
  );
  const replace = useTask(() => {
    setAsking(false);
    return track((onProgress) => replaceWithBackup(app, contents, onProgress).then(onImported));
  });

  const footer = (
    <>
      {bar}
      <Button
        label={t('importBackup.merge')}
        size="large"
        busy={merge.busy}
        disabled={replace.busy}
        onPress={merge.run}
      />
      <Button
        label={t('importBackup.replace')}
        variant="secondary"
        busy={replace.busy}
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
      <BackupPreview backup={contents}>
        <CountRow label={t('importBackup.new')} count={comparison.onlyInBackup.length} />
        <CountRow label={t('importBackup.same')} count={comparison.same.length} />
        <CountRow label={t('importBackup.different')} count={comparison.different.length} />
      </BackupPreview>
      {isAsking && (
        <ReplaceDialog
          comparison={comparison}
          onConfirm={replace.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </StepScreen>
  );
}
