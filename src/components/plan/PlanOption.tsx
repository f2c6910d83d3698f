import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ICON_SIZE } from '../../constants/layout';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { Plan } from '../../services/billing';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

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

  return (
    <Touchable role="radio" aria-checked={selected} disabled={disabled} onPress={onPress}>
      <Card style={[styles.card, selected && styles.selected]}>
        <Icon
          icon={selected ? CircleCheck : Circle}
          size={ICON_SIZE.large}
          color={selected ? colors.accent : colors.inputBorder}
        />
        <Row grow wrap gap="xs" justify="space-between">
          <Text variant="subtitle">{t(`paywall.${plan.period}.name`)}</Text>
          <Text variant="subtitle" tone={selected ? 'accent' : 'secondary'}>
            {t(`paywall.${plan.period}.price`, { price: plan.price })}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderColor: colors.divider },
  selected: { borderColor: colors.accent, backgroundColor: washes.accent },
}));
