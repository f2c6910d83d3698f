import type { i18n as I18n } from 'i18next';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Task } from '../../hooks/useTask';
import { formatBytes } from '../../i18n/formatBytes';
import { UnreadablePictureError } from '../../services/pictures';
import { FileLimitError } from '../../vault/files/room';
import {
  MAX_FILE_BYTES,
  MAX_FILE_BYTES_PER_VAULT,
  MAX_FILES_PER_ENTRY,
} from '../../vault/model/limits';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';
import { Notice } from '../ui/feedback/Notice';

type Work = () => Promise<unknown>;

interface FileTask extends Task<[work: Work]> {
  /** Says why the last work failed. */
  notice: ReactNode;
}

/** Runs whatever a sheet or the camera does with files, one thing at a time. */
export function useFileTask(): FileTask {
  const { i18n } = useTranslation();
  const { problem, ...task } = useTaskWithProblem(
    (work: Work) => work(),
    (error) => describe(error, i18n),
  );

  return { ...task, notice: problem !== null && <Notice tone="danger" message={problem} /> };
}

function describe(error: unknown, i18n: I18n): string {
  const { t } = i18n;
  if (error instanceof UnreadablePictureError) return t('files.unreadable');
  if (!(error instanceof FileLimitError)) return t('common.notSaved');
  switch (error.limit) {
    case 'fileTooLarge':
      return t('files.fileTooLarge', { size: formatBytes(MAX_FILE_BYTES, i18n) });
    case 'tooManyFiles':
      return t('files.tooManyFiles', { limit: MAX_FILES_PER_ENTRY });
    case 'tooManyFields':
      return t('problems.tooManyFields');
    case 'vaultFull':
      return t('files.vaultFull', { size: formatBytes(MAX_FILE_BYTES_PER_VAULT, i18n) });
  }
}
