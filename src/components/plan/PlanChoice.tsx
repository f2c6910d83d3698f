import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanOption } from './PlanOption';
import type { Offers } from './useOffers';
import { Row } from '../ui/layout/Row';

interface PlanChoiceProps {
  offers: Offers;
  disabled: boolean;
}

export function PlanChoice({ offers, disabled }: PlanChoiceProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={t('paywall.choose')} wrap gap="sm" align="stretch">
      {offers.plans.map((plan) => (
        <PlanOption
          key={plan.productId}
          plan={plan}
          selected={plan === offers.chosen}
          disabled={disabled}
          onPress={() => offers.choose(plan)}
        />
      ))}
    </Row>
  );
}
