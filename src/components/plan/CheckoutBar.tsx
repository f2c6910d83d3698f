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
}

/** The price and its terms stay beside the button, however far the page has scrolled. */
export function CheckoutBar({ offers, checkout }: CheckoutBarProps): ReactNode {
  const { t } = useTranslation();
  const { chosen, failure } = offers;
  const { pending, result } = checkout;

  return (
    <>
      {result && result !== failure && <StoreNotice result={result} onRetry={checkout.retry} />}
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
          <Button
            label={t(chosen.period === 'lifetime' ? 'paywall.buy' : 'paywall.subscribe')}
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
