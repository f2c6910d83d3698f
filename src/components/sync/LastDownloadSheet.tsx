import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Progress } from '../ui/feedback/Progress';
import { Button } from '../ui/inputs/Button';
import { Sheet } from '../ui/overlays/Sheet';

/** The download before a cut-off or an erasure can take long. Closing this calls either off. */
export function LastDownloadSheet(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useApp();
  const progress = useStore(sync, (status) => status.files.lastDownload);
  if (!progress) return null;

  return (
    <Sheet title={t('syncFiles.downloadingFirst')} onClose={sync.cancelDownload}>
      <Progress label={t('syncFiles.progress')} {...progress} />
      <Button label={t('common.cancel')} variant="secondary" onPress={sync.cancelDownload} />
    </Sheet>
  );
}
