import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/AppContext';

/** Calls the listener when another screen covers this one, or the app stops being active. */
export function useOnLeave(listener: () => void): void {
  const { lifecycle } = useServices();
  const navigation = useNavigation();
  const leave = useEffectEvent(listener);

  useEffect(() => navigation.addListener('blur', () => leave()), [navigation]);
  useEffect(
    () =>
      lifecycle.onChange((presence) => {
        if (presence !== 'active') leave();
      }),
    [lifecycle],
  );
}
