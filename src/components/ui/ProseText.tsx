import type { ReactNode } from 'react';

import { Text } from './Text';
import { useTheme } from '../../contexts/ThemeContext';

/** The user's own words, which run in their own direction whatever the app's language. */
export function ProseText({ children }: { children: string }): ReactNode {
  const { type } = useTheme();
  return (
    <Text style={[type.input, { lineHeight: type.heading.lineHeight, writingDirection: 'auto' }]}>
      {children}
    </Text>
  );
}
