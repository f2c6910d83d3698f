import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncSummary } from './useSyncSummary';
import { useWaitingFiles } from './useWaitingFiles';
import { ICON_SIZE, TOUCH_TARGET } from '../../constants/layout';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../ui/inputs/Touchable';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** A quiet line on the list, while sync is paused, changes have failed to go out or files wait. */
export function SyncLine(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { headline } = useSyncSummary();
  const count = useStore(useApp().sync, (status) => status.waiting);
  const lines = useWaitingFiles();
  const isPaused = headline === 'paused';
  const isStuck = headline === 'unavailable' || headline === 'incomplete';
  const text = [
    ...(isPaused ? [t('sync.pausedLine')] : []),
    ...(isStuck && count > 0 ? [t('sync.waiting', { count })] : []),
    ...lines,
  ].join('\n');
  if (headline === 'off' || text === '') return null;
  const cloud = isStuck ? CloudAlert : CloudSync;

  return (
    <Touchable onPress={() => router.navigate('/sync')}>
      <Row gap="sm" style={{ minHeight: TOUCH_TARGET }}>
        <Icon icon={isPaused ? CirclePause : cloud} size={ICON_SIZE.small} color={colors.muted} />
        <Text variant="label" tone="muted">
          {text}
        </Text>
      </Row>
    </Touchable>
  );
}
