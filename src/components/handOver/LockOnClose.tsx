import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';

/** Once on, it cannot be turned off again, or whoever was handed the phone would do just that. */
export function LockOnClose(): ReactNode {
  const { t } = useTranslation();
  const { session } = useApp();
  const navigation = useNavigation();
  const [isOn, setOn] = useState(false);

  usePreventRemove(isOn, () => session.lock('user'));

  useEffect(() => {
    if (!isOn) return;
    // Half a swipe back would uncover the screen underneath.
    navigation.setOptions({ gestureEnabled: false });
    // The view also goes without being closed, when sync deletes its entry.
    return () => session.lock('user');
  }, [isOn, navigation, session]);

  return (
    <SettingSwitch
      icon={Lock}
      title={t('handOver.title')}
      description={t('handOver.description')}
      value={isOn}
      disabled={isOn}
      onChange={setOn}
    />
  );
}
