import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FreePlanRoom } from './FreePlanRoom';
import { PreviewList } from './PreviewList';
import { useTicks } from './useTicks';
import { importFromApp, VaultTooLargeError, type ImportPreview } from '../../actions/importFromApp';
import { useApp } from '../../contexts/AppContext';
import { useProgress } from '../../hooks/useProgress';
import { useTask } from '../../hooks/useTask';
import { FileLimitError } from '../../vault/files/room';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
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
  const [problem, setProblem] = useState<string | null>(null);
  const count = ticks.ticked.size;
  const hasOffer = preview.offered.length > 0;

  function explain(error: unknown): void {
    if (error instanceof VaultTooLargeError) setProblem(t('importFromApp.vaultTooLarge'));
    else if (error instanceof FileLimitError) setProblem(t('importFromApp.noRoomForFiles'));
    else setProblem(t('common.notSaved'));
  }

  const add = useTask(async () => {
    setProblem(null);
    onAdded(await track((onProgress) => importFromApp(app, preview, ticks.ticked, onProgress)));
  }, explain);

  function goBack(): void {
    if (!add.busy) onBack();
  }
  // Android's back and iOS's swipe go one step back too, and so keep the choice of columns.
  usePreventRemove(true, goBack);

  const footer = (
    <>
      {problem !== null && <Notice tone="danger" message={problem} />}
      <FreePlanRoom wanted={count} />
      {bar}
      <Button
        label={hasOffer ? t('importFromApp.submit', { count }) : t('common.continue')}
        size="large"
        disabled={hasOffer && count === 0}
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
