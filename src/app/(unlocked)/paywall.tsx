import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutBar } from '../../components/plan/CheckoutBar';
import { Pitch } from '../../components/plan/Pitch';
import { PlanOption } from '../../components/plan/PlanOption';
import { useCheckout } from '../../components/plan/useCheckout';
import { useOffers } from '../../components/plan/useOffers';
import { Notice } from '../../components/ui/feedback/Notice';
import { useSnackbar } from '../../components/ui/feedback/Snackbar';
import { Button } from '../../components/ui/inputs/Button';
import { IconButton } from '../../components/ui/inputs/IconButton';
import { Column } from '../../components/ui/layout/Column';
import { Page } from '../../components/ui/layout/Page';
import { PageBody } from '../../components/ui/layout/PageBody';
import { Row } from '../../components/ui/layout/Row';
import { makeStyles } from '../../contexts/ThemeContext';
import { useIsPro } from '../../hooks/useIsPro';

export default function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const isPro = useIsPro();
  const offers = useOffers();
  const checkout = useCheckout(offers.chosen);

  // As an effect, so that an answer that comes after the paywall has closed closes nothing else.
  useEffect(() => {
    if (checkout.result !== 'succeeded') return;
    showSnackbar(t('plan.results.succeeded'));
    router.back();
  }, [checkout.result, showSnackbar, t]);

  return (
    <Page>
      <Row gap="md" justify="space-between" style={styles.header}>
        <IconButton icon={X} label={t('common.close')} washed round onPress={router.back} />
        {!isPro && offers.failure !== 'unavailable' && (
          <Button
            label={t('plan.restore')}
            variant="text"
            size="small"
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
          </Pitch>
        </PageBody>
      ) : (
        <PageBody footer={<CheckoutBar offers={offers} checkout={checkout} />}>
          <Pitch title={t('paywall.title')}>
            <Column role="radiogroup" aria-label={t('paywall.choose')} gap="sm">
              {offers.plans.map((plan) => (
                <PlanOption
                  key={plan.productId}
                  plan={plan}
                  selected={plan === offers.chosen}
                  disabled={checkout.pending !== null}
                  onPress={() => offers.choose(plan)}
                />
              ))}
            </Column>
          </Pitch>
        </PageBody>
      )}
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { paddingTop: space.sm, paddingStart: space.lg, paddingEnd: space.xs },
  restore: { flexShrink: 1 },
}));
