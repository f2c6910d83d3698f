import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

export const HIDDEN_TAB_BAR = { display: 'none' } as const;

/** Hides the tab bar on this tab, for as long as the caller is mounted. */
export function useHiddenTabBar(): void {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: HIDDEN_TAB_BAR });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);
}
