import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreePlanRoom } from './FreePlanRoom';
import { PreviewList } from './PreviewList';
import { useTicks } from './useTicks';
import {
  importFromApp,
  splitOffer,
  VaultTooLargeError,
  type ImportPreview,
} from '../../actions/importFromApp';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { FileLimitError } from '../../vault/files/room';
import { GuardedButton } from '../tasks/GuardedButton';
import { useStepBack } from '../tasks/useStepBack';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';
import { Notice } from '../ui/feedback/Notice';
import { Screen } from '../ui/layout/Screen';

interface ChooseEntriesProps {
  preview: ImportPreview;
  onBack: () => void;
  onAdded: (count: number) => void;
}

export function ChooseEntries({ preview, onBack, onAdded }: ChooseEntriesProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const ticks = useTicks(preview);
  const { bar, track } = useProgress(t('import.saving'));

  const count = ticks.ticked.size;
  // A file that holds nothing new leads on to its receipt with nothing ticked.
  const hasNewEntries = useMemo(() => splitOffer(preview).sure.length > 0, [preview]);
  const isImporting = hasNewEntries || count > 0;

  function explain(error: unknown): string {
    if (error instanceof VaultTooLargeError) return t('importFromApp.vaultTooLarge');
    if (error instanceof FileLimitError) return t('importFromApp.noRoomForFiles');
    return t('common.notSaved');
  }

  const add = useTaskWithProblem(
    () =>
      track((onProgress) => importFromApp(app, preview, ticks.ticked, onProgress)).then(onAdded),
    explain,
  );
  const goBack = useStepBack(onBack, add.busy);

  const footer = (
    <>
      {add.problem && <Notice tone="danger" message={add.problem} />}
      <FreePlanRoom wanted={count} />
      {bar}
      <GuardedButton
        label={isImporting ? t('importFromApp.submit', { count }) : t('common.continue')}
        size="large"
        disabled={hasNewEntries && count === 0}
        busy={add.busy}
        onPress={add.run}
      />
    </>
  );
  return (
    <Screen title={t('importFromApp.previewTitle')} onBack={goBack} scroll={false} footer={footer}>
      <PreviewList preview={preview} ticks={ticks} />
    </Screen>
  );
}
