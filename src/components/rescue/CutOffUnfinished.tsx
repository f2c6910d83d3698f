import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useSyncSummary } from '../sync/useSyncSummary';
import { Notice } from '../ui/feedback/Notice';

export function CutOffUnfinished(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useApp();
  const isCuttingOff = useStore(sync, (status) => status.isCuttingOff);
  const awaitsFiles = useStore(sync, (status) => status.files.unsentIds.length > 0);
  const { headline } = useSyncSummary();
  const isUnfinished =
    isCuttingOff && (awaitsFiles || headline === 'unavailable' || headline === 'incomplete');
  return isUnfinished && <Notice tone="warning" message={t('cutOff.unfinished')} />;
}
