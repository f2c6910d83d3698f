import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsShort } from './useIsShort';
import { useApp } from '../../contexts/AppContext';
import { FREE_PLAN_ENTRIES } from '../../vault/model/limits';
import { Badge } from '../ui/feedback/Badge';
import { Touchable } from '../ui/inputs/Touchable';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { SummaryCard } from '../ui/layout/SummaryCard';
import { Text } from '../ui/text/Text';

export function FreePlanCounter(): ReactNode {
  const { t } = useTranslation();
  const used = useStore(useApp().vault, ({ entries }) => entries.length);
  const fraction = Math.min(used / FREE_PLAN_ENTRIES, 1);
  const isShort = useIsShort();
  const figure = t('list.used', { used, limit: FREE_PLAN_ENTRIES });
  const pill = { label: t('list.upgrade'), tone: 'accent' } as const;

  return (
    <Touchable onPress={() => router.navigate('/paywall')}>
      {isShort ? (
        <Card>
          <Row wrap gap="sm">
            <Text variant="label" tone="secondary">
              {t('list.freePlan')}
            </Text>
            <Text variant="subtitle" style={{ flexGrow: 1 }}>
              {figure}
            </Text>
            <Badge {...pill} />
          </Row>
        </Card>
      ) : (
        <SummaryCard
          icon={Wallet}
          label={t('list.freePlan')}
          figure={figure}
          pill={pill}
          segments={[{ fraction, tone: fraction === 1 ? 'warning' : 'accent' }]}
        />
      )}
    </Touchable>
  );
}
