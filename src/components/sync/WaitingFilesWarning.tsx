import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaitingFiles } from './useWaitingFiles';
import { Notice } from '../ui/feedback/Notice';

/** For wherever this device is about to part from the synced copy. */
export function WaitingFilesWarning(): ReactNode {
  const { t } = useTranslation();
  const lines = useWaitingFiles();
  if (lines.length === 0) return null;
  return <Notice tone="warning" message={[...lines, t('syncFiles.onlyCopy')].join('\n')} />;
}
