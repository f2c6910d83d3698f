import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutBar } from '../../components/plan/CheckoutBar';
import { Pitch } from '../../components/plan/Pitch';
import { PlanChoice } from '../../components/plan/PlanChoice';
import { StoreNotice } from '../../components/plan/StoreNotice';
import { useCheckout } from '../../components/plan/useCheckout';
import { useOffers } from '../../components/plan/useOffers';
import { LegalLinks } from '../../components/privacy/LegalLinks';
import { Notice } from '../../components/ui/feedback/Notice';
import { useSnackbar } from '../../components/ui/feedback/Snackbar';
import { Button } from '../../components/ui/inputs/Button';
import { IconButton } from '../../components/ui/inputs/IconButton';
import { Page } from '../../components/ui/layout/Page';
import { PageBody } from '../../components/ui/layout/PageBody';
import { Row } from '../../components/ui/layout/Row';
import { useHasLargeText } from '../../components/ui/text/useHasLargeText';
import { makeStyles } from '../../contexts/ThemeContext';
import { useAddEntry, type Addition } from '../../hooks/useAddEntry';
import { useIsPro } from '../../hooks/useIsPro';

export default function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const isPro = useIsPro();
  const offers = useOffers();
  const checkout = useCheckout(offers.chosen);
  // The plans stay in view in the footer, unless large text would then push the button out of it.
  const hasLargeText = useHasLargeText();
  const plans = <PlanChoice offers={offers} disabled={checkout.pending !== null} />;

  const { adding, entryId } = useLocalSearchParams<Partial<Addition>>();
  const { goOnAfterBuying } = useAddEntry();
  const goOn = useEffectEvent(() => {
    showSnackbar(t('plan.results.succeeded'));
    if (adding) goOnAfterBuying({ adding, entryId });
    else router.back();
  });

  // As an effect, so that an answer that comes after the paywall has closed closes nothing else.
  useEffect(() => {
    if (checkout.result === 'succeeded') goOn();
  }, [checkout.result]);

  return (
    <Page>
      <Row gap="md" justify="space-between" style={styles.header}>
        <IconButton icon={X} label={t('common.close')} washed round onPress={router.back} />
        {!isPro && offers.failure !== 'unavailable' && (
          <Button
            label={t('plan.restore')}
            variant="text"
            size="small"
            inBar
            busy={checkout.pending === 'restore'}
            disabled={checkout.pending === 'buy'}
            onPress={() => checkout.send('restore')}
            style={styles.restore}
          />
        )}
      </Row>
      {isPro ? (
        <PageBody footer={<Button label={t('common.done')} size="large" onPress={router.back} />}>
          <Pitch title={t('paywall.paidTitle')}>
            <Notice message={t('paywall.manage')} />
            <LegalLinks />
          </Pitch>
        </PageBody>
      ) : (
        <PageBody
          footer={
            <CheckoutBar offers={offers} checkout={checkout}>
              {!hasLargeText && plans}
            </CheckoutBar>
          }
        >
          <Pitch title={t(adding ? 'paywall.fullTitle' : 'paywall.title')}>
            {hasLargeText && plans}
            {checkout.result && checkout.result !== offers.failure && (
              <StoreNotice result={checkout.result} onRetry={checkout.retry} />
            )}
            <LegalLinks />
          </Pitch>
        </PageBody>
      )}
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: {
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  restore: { flexShrink: 1 },
}));
