import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { ReceiptRow } from '../steps/ReceiptRow';
import { StepScreen } from '../steps/StepScreen';
import { useSyncSummary } from '../sync/useSyncSummary';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

/** It promises a rescue only once the server holds the vault and its rescue record. */
export function RescueReceipt({ steps }: { steps: number }): ReactNode {
  const { t } = useTranslation();
  const isRescuable = useStore(useApp().sync, (status) => status.isRescuable);
  const { headline } = useSyncSummary();
  const isSafe = isRescuable && headline === 'upToDate';

  return (
    <StepScreen
      step={steps}
      steps={steps}
      title={t(isSafe ? 'rescue.doneTitle' : 'rescue.title')}
      message={t(isSafe ? 'rescue.doneMessage' : 'rescue.sheet.intro')}
      footer={<Button label={t('common.done')} size="large" onPress={router.back} />}
    >
      <ReceiptRow label={t('sync.title')} value={t(`sync.status.${headline}`)} />
      <ReceiptRow label={t('rescue.title')} value={t('rescue.keptValue')} />
      <ReceiptRow label={t('rescue.needs')} value={t('masterPassword.label')} />
      {!isRescuable && <Notice tone="warning" message={t('rescue.notOnServer')} />}
    </StepScreen>
  );
}
