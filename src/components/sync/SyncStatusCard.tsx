import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FileProgress } from './FileProgress';
import { useSyncSummary } from './useSyncSummary';
import { useWaitingFiles } from './useWaitingFiles';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { StoreNotice } from '../plan/StoreNotice';
import { useCheckout } from '../plan/useCheckout';
import { Badge } from '../ui/feedback/Badge';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Button } from '../ui/inputs/Button';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { IconTile } from '../ui/text/IconTile';
import { Text } from '../ui/text/Text';

const TILES = {
  paused: { icon: CirclePause, hue: 'slate' },
  syncing: { icon: CloudSync, hue: 'blue' },
  unavailable: { icon: CloudOff, hue: 'amber' },
  incomplete: { icon: CloudAlert, hue: 'amber' },
  upToDate: { icon: CloudCheck, hue: 'green' },
} as const;

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { sync } = useApp();
  const { headline, lastSync } = useSyncSummary();
  const waiting = useStore(sync, (status) => status.waiting);
  const waitingFiles = useWaitingFiles();
  // Files can take an hour, and the button must work meanwhile.
  const isBusy = useStore(sync, (status) => status.isRunning || status.lastResult === null);
  useAnnouncement(headline === 'unavailable' ? t('sync.status.unavailable') : null);
  if (headline === 'off') return null;

  return (
    <Card style={{ padding: space.md }}>
      <Row accessible aria-live="polite" gap="md">
        <IconTile {...TILES[headline]} size={40} />
        <Column grow gap="xxs">
          <Text variant="heading">{t(`sync.status.${headline}`)}</Text>
          <Text variant="caption" tone="muted">
            {lastSync}
          </Text>
        </Column>
      </Row>
      {waiting > 0 && <Badge tone="warning" label={t('sync.waiting', { count: waiting })} />}
      {waitingFiles.map((line) => (
        <Badge key={line} tone="warning" label={line} />
      ))}
      <FileProgress />
      {headline === 'unavailable' && <Text tone="secondary">{t('sync.unavailableMessage')}</Text>}
      {headline === 'paused' ? (
        <WaysToResume />
      ) : (
        <Button label={t('sync.now')} busy={isBusy} onPress={sync.syncNow} />
      )}
    </Card>
  );
}

/** A newly linked device is paused too, until it restores the purchase made on the other. */
function WaysToResume(): ReactNode {
  const { t } = useTranslation();
  const checkout = useCheckout(undefined);

  return (
    <>
      <Text tone="secondary">{t('sync.pausedMessage')}</Text>
      <Button label={t('list.upgrade')} onPress={() => router.navigate('/paywall')} />
      <Button
        label={t('plan.restore')}
        variant="secondary"
        busy={checkout.pending !== null}
        onPress={() => checkout.send('restore')}
      />
      {checkout.result && <StoreNotice result={checkout.result} onRetry={checkout.retry} />}
    </>
  );
}
