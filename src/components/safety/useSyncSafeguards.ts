import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Safeguard } from './SafetyRow';
import { useApp } from '../../contexts/AppContext';
import type { SyncHeadline } from '../../sync/status';
import { useSyncSummary } from '../sync/useSyncSummary';
import type { Status } from '../ui/feedback/statuses';

const STATUS_BY_HEADLINE: Record<SyncHeadline, Status> = {
  off: 'info',
  syncing: 'info',
  paused: 'warning',
  unavailable: 'warning',
  incomplete: 'warning',
  upToDate: 'success',
};

/** Sync, if this build has a server, and its rescue code while it is on. */
export function useSyncSafeguards(): Safeguard[] {
  const { t } = useTranslation();
  const app = useApp();
  const { headline, lastSync } = useSyncSummary();
  const isCodeKept = useStore(app.sync, (status) => status.isRescueCodeKept);
  if (!app.services.api) return [];

  const sync: Safeguard = {
    title: t('sync.title'),
    status: STATUS_BY_HEADLINE[headline],
    facts: [t(`sync.status.${headline}`)],
    nextStep: t('safety.seeWhy'),
    onPress: () => router.navigate('/sync'),
  };
  if (headline === 'off') return [sync];

  const rescueCode: Safeguard = {
    title: t('rescue.title'),
    status: isCodeKept ? 'success' : 'warning',
    facts: [t(isCodeKept ? 'rescue.keptValue' : 'safety.codeNotKept')],
    nextStep: t('rescue.show'),
    onPress: () => router.navigate('/rescue-code'),
  };
  return [{ ...sync, facts: [...sync.facts, lastSync] }, rescueCode];
}
