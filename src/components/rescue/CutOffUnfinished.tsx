import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useSyncSummary } from '../sync/useSyncSummary';
import { Notice } from '../ui/feedback/Notice';

export function CutOffUnfinished(): ReactNode {
  const { t } = useTranslation();
  const isCuttingOff = useStore(useApp().sync, (status) => status.isCuttingOff);
  const { headline } = useSyncSummary();
  const isUnfinished = isCuttingOff && (headline === 'unavailable' || headline === 'incomplete');
  return isUnfinished && <Notice tone="warning" message={t('cutOff.unfinished')} />;
}
