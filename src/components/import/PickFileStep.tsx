import { router } from 'expo-router';
import File from 'lucide-react-native/icons/file';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileReading } from './useFileReading';
import type { OnProgress } from '../../lib/slices';
import { StepScreen } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

type Source = 'file' | 'folder';

interface PickFileStepProps {
  steps: number;
  title: string;
  message: string;
  onPick: (onProgress: OnProgress) => Promise<void>;
  /** Offers a folder too. */
  onPickFolder?: () => Promise<void>;
  children: ReactNode;
}

/** The first step of every import. */
export function PickFileStep({
  onPick,
  onPickFolder,
  children,
  ...step
}: PickFileStepProps): ReactNode {
  const { t } = useTranslation();
  const [source, setSource] = useState<Source>('file');
  const { run, busy, bar, problem } = useFileReading(async (onProgress, chosen: Source) => {
    setSource(chosen);
    await (chosen === 'file' ? onPick(onProgress) : onPickFolder?.());
  });

  const footer = (
    <>
      {bar}
      <Button
        label={t('import.pick')}
        icon={File}
        size="large"
        busy={busy && source === 'file'}
        onPress={() => run('file')}
      />
      {onPickFolder && (
        <Button
          label={t('backupFolder.pick')}
          icon={FolderOpen}
          variant="secondary"
          size="large"
          busy={busy && source === 'folder'}
          onPress={() => run('folder')}
        />
      )}
    </>
  );
  return (
    <StepScreen {...step} step={1} onBack={router.back} footer={footer}>
      {problem !== null && <Notice tone="danger" message={problem} />}
      {children}
    </StepScreen>
  );
}
