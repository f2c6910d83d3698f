import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Progress } from '../ui/feedback/Progress';

export function FileProgress(): ReactNode {
  const { t } = useTranslation();
  const progress = useStore(useApp().sync, (status) => status.files.progress);
  return progress && <Progress label={t('syncFiles.progress')} {...progress} />;
}
