import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Benefit } from '../plan/Benefit';
import { Button } from '../ui/inputs/Button';
import { Card } from '../ui/layout/Card';
import { Section } from '../ui/layout/Section';
import { SummaryCard } from '../ui/layout/SummaryCard';
import { Text } from '../ui/text/Text';

/** All that the free plan shows of the analysis. */
export function WeakCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SummaryCard icon={ShieldAlert} label={t('analysis.weakCount')} figure={String(count)}>
        <Text variant="caption" tone="muted">
          {t('analysis.freeScope')}
        </Text>
      </SummaryCard>
      <Section title={t('plan.pro')}>
        <Card gap="lg">
          <Benefit name="analysis" />
          <Button label={t('analysis.seePlans')} onPress={() => router.navigate('/paywall')} />
        </Card>
      </Section>
    </>
  );
}
