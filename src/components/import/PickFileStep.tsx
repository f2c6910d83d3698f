import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileReading } from './useFileReading';
import type { OnProgress } from '../../lib/slices';
import { StepScreen } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

interface PickFileStepProps {
  steps: number;
  title: string;
  message: string;
  onPick: (onProgress: OnProgress) => Promise<void>;
  children: ReactNode;
}

/** The first step of every import. */
export function PickFileStep({ onPick, children, ...step }: PickFileStepProps): ReactNode {
  const { t } = useTranslation();
  const { run, busy, bar, problem } = useFileReading(onPick);

  const footer = (
    <>
      {bar}
      <Button label={t('import.pick')} icon={FolderOpen} size="large" busy={busy} onPress={run} />
    </>
  );
  return (
    <StepScreen {...step} step={1} onBack={router.back} footer={footer}>
      {problem !== null && <Notice tone="danger" message={problem} />}
      {children}
    </StepScreen>
  );
}
