import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockOnUnmount } from './useLockOnUnmount';
import { lockVault } from '../../actions/lock';
import { useApp } from '../../contexts/AppContext';
import { useEntry } from '../../hooks/useEntry';
import { hasSameContent } from '../../vault/model/content';
import type { Entry } from '../../vault/model/entry';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';

interface LockOnCloseProps {
  description?: string;
  onTurnOn?: () => void;
}

/**
 * For a screen that shows part of its route's entry. Once on, it cannot be turned off again, or
 * whoever was handed the phone would do just that.
 */
export function LockOnClose({ description, onTurnOn }: LockOnCloseProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const entry = useEntry(useLocalSearchParams<{ entryId: string }>().entryId);
  const [handedOver, setHandedOver] = useState<Entry>();
  const isOn = handedOver !== undefined;

  usePreventRemove(isOn, () => lockVault(app));
  useLockOnUnmount(isOn);

  useEffect(() => {
    // Half a swipe back would uncover the screen underneath.
    if (isOn) navigation.setOptions({ gestureEnabled: false });
  }, [isOn, navigation]);

  // A new value that sync brings is not the guest's to see.
  useLayoutEffect(() => {
    if (handedOver && entry && !hasSameContent(handedOver, entry)) lockVault(app);
  }, [app, entry, handedOver]);

  function turnOn(): void {
    setHandedOver(entry);
    onTurnOn?.();
  }

  return (
    <SettingSwitch
      icon={Lock}
      title={t('handOver.title')}
      description={description ?? t('handOver.description')}
      value={isOn}
      disabled={isOn}
      onChange={turnOn}
    />
  );
}
