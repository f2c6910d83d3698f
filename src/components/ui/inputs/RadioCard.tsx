import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Touchable } from './Touchable';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** At the usual text size, two fit side by side on the smallest phone. */
const MIN_WIDTH = 132;

interface RadioCardProps {
  title: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One of a few choices that stand side by side in a row that wraps. */
export function RadioCard({
  title,
  selected,
  disabled,
  onPress,
  children,
}: RadioCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Card gap="xxs" style={[styles.card, selected && styles.selected]}>
        <Row gap="xs" justify="space-between">
          <Text variant="subtitle">{title}</Text>
          <Icon
            icon={selected ? CircleCheck : Circle}
            color={selected ? colors.accent : colors.inputBorder}
          />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, washes }) => ({
  option: { flexGrow: 1, flexShrink: 1 },
  card: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.accent, backgroundColor: washes.accent },
}));
