import type { ReactNode } from 'react';

import { directionOf } from './directionOf';
import { Text } from './Text';
import { useTheme } from '../../../contexts/ThemeContext';

interface ProseTextProps {
  children: string;
  /** A note starts at the side that it is read from. A name stays under its label. */
  isNote?: boolean;
}

/** The user's own words, which run in their own direction whatever the app's language. */
export function ProseText({ children, isNote }: ProseTextProps): ReactNode {
  const { type, isRtl } = useTheme();
  const runsAgainstLayout = directionOf(children) === (isRtl ? 'ltr' : 'rtl');

  return (
    <Text
      align={isNote && runsAgainstLayout ? 'end' : 'start'}
      style={[type.input, { lineHeight: type.heading.lineHeight, writingDirection: 'auto' }]}
    >
      {children}
    </Text>
  );
}
