import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useIsPro } from '../../hooks/useIsPro';
import { useNow } from '../../hooks/useNow';
import { useSetting } from '../../hooks/useSetting';
import { formatTimeAgo } from '../../i18n/formatTimeAgo';
import { headlineOf, type SyncHeadline } from '../../sync/status';

interface SyncSummary {
  headline: SyncHeadline;
  lastSync: string;
}

/** What both the card in Settings and the Sync screen say. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { sync } = useApp();
  const isOn = useSetting('syncEnabled');
  const isPro = useIsPro();
  const headline = useStore(sync, (status) => headlineOf(status, { isOn, isPro }));
  const lastSyncAt = useSetting('lastSyncAt');
  const now = useNow(15);

  const time = lastSyncAt && formatTimeAgo(lastSyncAt, now);
  return { headline, lastSync: time ? t('sync.lastSync', { time }) : t('sync.never') };
}
