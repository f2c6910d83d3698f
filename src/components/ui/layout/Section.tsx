import type { ReactNode } from 'react';

import { Column } from './Column';
import { useTheme } from '../../../contexts/ThemeContext';
import { Text } from '../text/Text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  const { space } = useTheme();

  return (
    <Column gap="sm" style={{ paddingTop: space.xs }}>
      <Text role="heading" variant="overline" tone="muted">
        {title}
      </Text>
      {children}
    </Column>
  );
}
