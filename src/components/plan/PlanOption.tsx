import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { Plan } from '../../services/billing';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

/** At the usual text size, two fit side by side on the smallest phone. */
const MIN_WIDTH = 132;

interface PlanOptionProps {
  plan: Plan;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, selected, disabled, onPress }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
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
          <Text variant="subtitle">{t(`paywall.${plan.period}.name`)}</Text>
          <Icon
            icon={selected ? CircleCheck : Circle}
            color={selected ? colors.accent : colors.inputBorder}
          />
        </Row>
        <Text variant="label" tone={selected ? 'accent' : 'secondary'}>
          {t(`paywall.${plan.period}.price`, { price: plan.price })}
        </Text>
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
