import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Subscribes only once: Android asks the newest listener first, which is then the top overlay. */
export function useAndroidBack(onBack: () => void, isOn = true): void {
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOn) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOn]);
}
