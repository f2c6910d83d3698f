import type { TFunction } from 'i18next';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError, isWrongPassword } from '../../backup/backupFile';
import { useProgress } from '../../hooks/useProgress';
import { type Task } from '../../hooks/useTask';
import { ImportError } from '../../importers/importError';
import type { OnProgress } from '../../lib/slices';
import { FolderError } from '../../services/folders';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';

interface FileReading<Args extends unknown[]> extends Task<Args> {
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
  const { problem, ...task } = useTaskWithProblem(
    (...args: Args) => track((onProgress) => read(onProgress, ...args)),
    (error) => ({
      words: describe(error, t),
      advice: isWrongPassword(error) ? t('backup.mayBeDamaged') : null,
    }),
  );

  return { ...task, bar, problem: problem?.words ?? null, advice: problem?.advice ?? null };
}

function describe(error: unknown, t: TFunction): string {
  if (error instanceof BackupError) return t(`backupErrors.${error.reason}`);
  if (error instanceof ImportError) return t(`importErrors.${error.reason}`);
  if (error instanceof FolderError) return t('backupFolder.unreadable');
  return t('import.unreadable');
}
