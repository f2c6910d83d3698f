import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError } from '../../backup/backupFile';
import { useProgress } from '../../hooks/useProgress';
import { useTask, type Task } from '../../hooks/useTask';
import { ImportError } from '../../importers/importError';
import type { OnProgress } from '../../lib/slices';

export interface FileReading extends Task {
  bar: ReactNode;
  /** Why the last run failed, in words for the user. */
  problem: string | null;
}

/** Runs work that reads a backup or another app's export. */
export function useFileReading(read: (onProgress: OnProgress) => Promise<void>): FileReading {
  const { t } = useTranslation();
  const { bar, track } = useProgress(t('import.reading'));
  const [problem, setProblem] = useState<string | null>(null);

  function start(): Promise<void> {
    setProblem(null);
    return track(read);
  }

  function explain(error: unknown): void {
    if (error instanceof BackupError) setProblem(t(`backupErrors.${error.reason}`));
    else if (error instanceof ImportError) setProblem(t(`importErrors.${error.reason}`));
    else setProblem(t('import.unreadable'));
  }

  return { ...useTask(start, explain), bar, problem };
}
