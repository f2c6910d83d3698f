import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { SpaceName } from '../../../constants/layout';
import { useTheme } from '../../../contexts/ThemeContext';

export interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  ref?: Ref<View>;
}

export function Column({ gap, grow, align, justify, style, ...props }: ColumnProps): ReactNode {
  const { space } = useTheme();
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };

  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}
