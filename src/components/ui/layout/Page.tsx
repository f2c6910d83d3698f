import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../contexts/ThemeContext';

/** The ground of every screen. It clears the status bar and a notch at either side. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingHorizontal: Math.max(insets.left, insets.right),
        backgroundColor: colors.page,
      }}
    >
      {children}
    </View>
  );
}
