import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { Notice } from '../ui/feedback/Notice';

export function CutOffUnfinished(): ReactNode {
  const { t } = useTranslation();
  const isUnfinished = useStore(useApp().sync, (status) => status.isCuttingOff);
  return isUnfinished && <Notice tone="warning" message={t('cutOff.unfinished')} />;
}
