import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ONBOARDING_STEPS, OnboardingStep } from './OnboardingStep';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { ReceiptRow } from '../steps/ReceiptRow';
import { Button } from '../ui/inputs/Button';

export function SetUpReceipt(): ReactNode {
  const { t } = useTranslation();
  const { session } = useApp();
  const biometricEnabled = useSetting('biometricEnabled');
  const isLinked = useSetting('syncEnabled');
  const autoLockSeconds = useSetting('autoLockSeconds');

  return (
    <OnboardingStep
      step={ONBOARDING_STEPS.finish}
      title={t('receipt.title')}
      message={t(isLinked ? 'link.receipt' : 'receipt.message')}
      footer={<Button label={t('receipt.open')} size="large" onPress={session.finishSetUp} />}
    >
      <ReceiptRow label={t('receipt.encryption')} value="AES-256-GCM" />
      <ReceiptRow
        label={t('receipt.storage')}
        value={t(isLinked ? 'link.receiptStorage' : 'receipt.deviceOnly')}
      />
      <ReceiptRow
        label={t('biometrics.title')}
        value={t(biometricEnabled ? 'common.on' : 'common.off')}
      />
      <ReceiptRow label={t('autoLock.title')} value={t(`autoLock.${autoLockSeconds}`)} />
    </OnboardingStep>
  );
}
