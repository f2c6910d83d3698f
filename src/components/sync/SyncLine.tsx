import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSyncSummary } from './useSyncSummary';
import { ICON_SIZE, TOUCH_TARGET } from '../../constants/layout';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../ui/inputs/Touchable';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** A quiet line on the list, while sync is paused or changes have failed to go out. */
export function SyncLine(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { headline } = useSyncSummary();
  const count = useStore(useApp().sync, (status) => status.waiting);
  const isPaused = headline === 'paused';
  const isWaiting = count > 0 && (headline === 'unavailable' || headline === 'incomplete');
  if (!isPaused && !isWaiting) return null;

  return (
    <Touchable onPress={() => router.navigate('/sync')}>
      <Row gap="sm" style={{ minHeight: TOUCH_TARGET }}>
        <Icon
          icon={isPaused ? CirclePause : CloudAlert}
          size={ICON_SIZE.small}
          color={colors.muted}
        />
        <Text variant="label" tone="muted">
          {isPaused ? t('sync.pausedLine') : t('sync.waiting', { count })}
        </Text>
      </Row>
    </Touchable>
  );
}
