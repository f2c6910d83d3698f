import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../contexts/ThemeContext';

export const TAB_BAR_HEIGHT = 58;

/** How far the tab bar floats above the bottom edge. */
export function useTabBarLift(): number {
  const { space } = useTheme();
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

/** The padding that the end of a list needs to scroll clear of the tab bar. */
export function useTabBarClearance(): number {
  const { space } = useTheme();
  return useTabBarLift() + TAB_BAR_HEIGHT + space.lg;
}
