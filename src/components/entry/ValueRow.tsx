import type { ReactNode } from 'react';

import { Mask } from './Mask';
import { useTheme } from '../../contexts/ThemeContext';
import { RevealButton } from '../ui/inputs/RevealButton';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

interface ValueRowProps {
  label: string;
  hidden: boolean;
  isRevealed: boolean;
  onReveal: (isRevealed: boolean) => void;
  /** These follow the eye. */
  buttons: ReactNode;
  /** The value, unless it stands below the row. It is not rendered while it is masked. */
  children?: ReactNode;
}

export function ValueRow({
  label,
  hidden,
  isRevealed,
  onReveal,
  buttons,
  children,
}: ValueRowProps): ReactNode {
  const { space } = useTheme();

  return (
    <Row gap="xs">
      <Column grow gap="xxs">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {hidden && !isRevealed ? <Mask /> : children}
      </Column>
      <Row style={{ marginEnd: -space.sm }}>
        {hidden && (
          <RevealButton
            label={label}
            isRevealed={isRevealed}
            onPress={() => onReveal(!isRevealed)}
          />
        )}
        {buttons}
      </Row>
    </Row>
  );
}
