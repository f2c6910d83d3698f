import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { ReceiptRow } from '../steps/ReceiptRow';
import { StepScreen } from '../steps/StepScreen';
import { FileProgress } from '../sync/FileProgress';
import { Button } from '../ui/inputs/Button';

export function LinkFinished({ steps }: { steps: number }): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useApp().vault, ({ entries }) => entries.length);

  return (
    <StepScreen
      step={steps}
      steps={steps}
      title={t('link.done')}
      message={t('link.receipt')}
      footer={<Button label={t('common.done')} size="large" onPress={router.back} />}
    >
      <ReceiptRow label={t('tabs.vault')} value={t('list.count', { count })} />
      <ReceiptRow label={t('receipt.storage')} value={t('link.receiptStorage')} />
      <FileProgress />
    </StepScreen>
  );
}
