import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { FREE_PLAN_ENTRIES } from '../../vault/model/limits';
import { Touchable } from '../ui/inputs/Touchable';
import { SummaryCard } from '../ui/layout/SummaryCard';

export function FreePlanCounter(): ReactNode {
  const { t } = useTranslation();
  const used = useStore(useApp().vault, ({ entries }) => entries.length);
  const fraction = Math.min(used / FREE_PLAN_ENTRIES, 1);

  return (
    <Touchable onPress={() => router.navigate('/paywall')}>
      <SummaryCard
        icon={Wallet}
        label={t('list.freePlan')}
        figure={t('list.used', { used, limit: FREE_PLAN_ENTRIES })}
        pill={{ label: t('list.upgrade'), tone: 'accent' }}
        segments={[{ fraction, tone: fraction === 1 ? 'warning' : 'accent' }]}
      />
    </Touchable>
  );
}
