import type { ReactNode } from 'react';

import type { CellProps } from './PositionGrid';
import { useTheme } from '../../contexts/ThemeContext';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { Text } from '../ui/text/Text';

interface PositionCellProps extends CellProps {
  position: number;
  spokenLabel: string;
  children: ReactNode;
}

/** One numbered character or word of large type. */
export function PositionCell({
  position,
  spokenLabel,
  width,
  isShown,
  onPress,
  children,
}: PositionCellProps): ReactNode {
  const { space } = useTheme();

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-selected={isShown}
      disabled={!onPress}
      onPress={onPress}
      style={{ width, flexShrink: 1, padding: space.xs }}
    >
      <Card
        grow
        gap="xxs"
        align="center"
        style={{ paddingVertical: space.xs, paddingHorizontal: 0 }}
      >
        <Text variant="label" tone="muted">
          {position}
        </Text>
        {children}
      </Card>
    </Touchable>
  );
}
