import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError, isWrongPassword } from '../../backup/backupFile';
import { useProgress } from '../../hooks/useProgress';
import { useTask, type Task } from '../../hooks/useTask';
import { ImportError } from '../../importers/importError';
import type { OnProgress } from '../../lib/slices';
import { FolderError } from '../../services/folders';

export interface FileReading<Args extends unknown[]> extends Task<Args> {
  bar: ReactNode;
  /** Why the last run failed, in words for the user. */
  problem: string | null;
  /** A changed byte cannot be told from a wrong password, so this then says so. */
  advice: string | null;
}

/** Runs work that reads a backup or another app's export. */
export function useFileReading<Args extends unknown[] = []>(
  read: (onProgress: OnProgress, ...args: Args) => Promise<void>,
): FileReading<Args> {
  const { t } = useTranslation();
  const { bar, track } = useProgress(t('import.reading'));
  const [problem, setProblem] = useState<string | null>(null);
  const [advice, setAdvice] = useState<string | null>(null);

  function start(...args: Args): Promise<void> {
    setProblem(null);
    setAdvice(null);
    return track((onProgress) => read(onProgress, ...args));
  }

  function explain(error: unknown): void {
    if (isWrongPassword(error)) setAdvice(t('backup.mayBeDamaged'));
    if (error instanceof BackupError) setProblem(t(`backupErrors.${error.reason}`));
    else if (error instanceof ImportError) setProblem(t(`importErrors.${error.reason}`));
    else if (error instanceof FolderError) setProblem(t('backupFolder.unreadable'));
    else setProblem(t('import.unreadable'));
  }

  return { ...useTask(start, explain), bar, problem, advice };
}
