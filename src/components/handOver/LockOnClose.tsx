import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { session } = useApp();
  const navigation = useNavigation();
  const entry = useEntry(useLocalSearchParams<{ entryId: string }>().entryId);
  const [handedOver, setHandedOver] = useState<Entry>();
  const isOn = handedOver !== undefined;

  usePreventRemove(isOn, () => session.lock('user'));

  useEffect(() => {
    if (!isOn) return;
    // Half a swipe back would uncover the screen underneath.
    navigation.setOptions({ gestureEnabled: false });
    // The view also goes without being closed, when sync deletes its entry.
    return () => session.lock('user');
  }, [isOn, navigation, session]);

  // A new value that sync brings is not the guest's to see.
  useLayoutEffect(() => {
    if (handedOver && entry && !hasSameContent(handedOver, entry)) session.lock('user');
  }, [entry, handedOver, session]);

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
