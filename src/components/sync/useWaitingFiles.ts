import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';

/** A line for the files that have not arrived, and one for those not sent. None when all have. */
export function useWaitingFiles(): string[] {
  const { t } = useTranslation();
  const { sync } = useApp();
  const missing = useStore(sync, (status) => status.files.missingIds.length);
  const unsent = useStore(sync, (status) => status.files.unsentIds.length);

  const lines: string[] = [];
  if (missing > 0) lines.push(t('syncFiles.missing', { count: missing }));
  if (unsent > 0) lines.push(t('syncFiles.unsent', { count: unsent }));
  return lines;
}
