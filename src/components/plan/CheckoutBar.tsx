import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StoreNotice } from './StoreNotice';
import type { Checkout } from './useCheckout';
import type { Offers } from './useOffers';
import { Button } from '../ui/inputs/Button';
import { Text } from '../ui/text/Text';

interface CheckoutBarProps {
  offers: Offers;
  checkout: Checkout;
  /** Goes above the button. */
  children: ReactNode;
}

/** The button names the plan that it buys and its price, with the terms under it. */
export function CheckoutBar({ offers, checkout, children }: CheckoutBarProps): ReactNode {
  const { t } = useTranslation();
  const { chosen, failure } = offers;
  const { pending } = checkout;

  return (
    <>
      {failure && <StoreNotice result={failure} onRetry={offers.retry} />}
      {!failure && !chosen && (
        <Button
          label={t('plan.waiting')}
          variant="secondary"
          size="large"
          busy
          onPress={offers.retry}
        />
      )}
      {chosen && (
        <>
          {children}
          <Button
            label={t(chosen.period === 'lifetime' ? 'paywall.buy' : 'paywall.subscribe')}
            detail={[
              t(`paywall.${chosen.period}.name`),
              t(`paywall.${chosen.period}.price`, { price: chosen.price }),
            ].join(' · ')}
            size="large"
            busy={pending === 'buy'}
            disabled={pending === 'restore'}
            onPress={() => checkout.send('buy')}
          />
          <Text variant="caption" tone="muted" align="center">
            {t(`paywall.${chosen.period}.terms`, { price: chosen.price })}
          </Text>
        </>
      )}
    </>
  );
}
