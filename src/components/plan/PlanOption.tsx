import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../services/billing';
import { RadioCard } from '../ui/inputs/RadioCard';
import { Text } from '../ui/text/Text';

interface PlanOptionProps {
  plan: Plan;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, ...radio }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <RadioCard {...radio} title={t(`paywall.${plan.period}.name`)}>
      <Text variant="label" tone={radio.selected ? 'accent' : 'secondary'}>
        {t(`paywall.${plan.period}.price`, { price: plan.price })}
      </Text>
    </RadioCard>
  );
}
