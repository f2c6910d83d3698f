import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

/** Keeps what stands under a field's row clear of the next rule. */
export function UnderRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ paddingBottom: useTheme().space.sm }}>{children}</View>;
}
