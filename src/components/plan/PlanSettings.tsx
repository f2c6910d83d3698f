import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RESULT_STATUSES } from './StoreNotice';
import { useApp } from '../../contexts/AppContext';
import { useIsPro } from '../../hooks/useIsPro';
import { useTask } from '../../hooks/useTask';
import { FREE_PLAN_ENTRIES } from '../../vault/model/limits';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { SettingRow } from '../ui/layout/SettingRow';

export function PlanSettings(): ReactNode {
  const { t } = useTranslation();
  const { plan } = useApp();
  const isPro = useIsPro();
  const showSnackbar = useSnackbar();

  const restore = useTask(async () => {
    const result = await plan.restore();
    showSnackbar(t(`plan.results.${result}`), RESULT_STATUSES[result]);
  });

  return (
    <>
      <SettingRow
        icon={Gem}
        hue="violet"
        title={t(isPro ? 'plan.pro' : 'list.freePlan')}
        description={
          isPro
            ? t('paywall.entries.title')
            : t('plan.freeDescription', { limit: FREE_PLAN_ENTRIES })
        }
        value={t(isPro ? 'plan.active' : 'list.upgrade')}
        onPress={() => router.navigate('/paywall')}
      />
      <SettingRow
        icon={ReceiptText}
        hue="teal"
        title={t('plan.restore')}
        description={t(restore.busy ? 'plan.waiting' : 'plan.restoreDescription')}
        onPress={restore.run}
      />
    </>
  );
}
