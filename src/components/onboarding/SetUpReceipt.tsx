import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ONBOARDING_STEPS, OnboardingStep } from './OnboardingStep';
import { finishSetUp } from '../../actions/createVault';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { DiagnosticsSetting } from '../privacy/DiagnosticsSetting';
import { ReceiptRow } from '../steps/ReceiptRow';
import { FileProgress } from '../sync/FileProgress';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { useHasLargeText } from '../ui/text/useHasLargeText';

export function SetUpReceipt(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const hasServer = app.services.api !== null;
  const biometricEnabled = useSetting('biometricEnabled');
  const isLinked = useSetting('syncEnabled');
  const autoLockSeconds = useSetting('autoLockSeconds');
  const isRestored = useSetting('lastExportAt') !== null;
  const offersCatchUp = hasServer && isRestored && !isLinked;
  // The switch must be seen, so it stands over the button unless large text would push that away.
  const hasLargeText = useHasLargeText();
  const diagnostics = hasServer && <DiagnosticsSetting />;

  return (
    <OnboardingStep
      step={ONBOARDING_STEPS.finish}
      title={t('receipt.title')}
      message={t(isLinked ? 'link.receipt' : 'receipt.message')}
      footer={
        <>
          {!hasLargeText && diagnostics}
          <Button label={t('receipt.open')} size="large" onPress={() => finishSetUp(app)} />
          {hasServer && (
            <Button
              label={t('privacy.whatIsSent')}
              variant="text"
              size="small"
              onPress={() => router.navigate('/privacy')}
            />
          )}
        </>
      }
    >
      {hasLargeText && diagnostics}
      {offersCatchUp && (
        <Notice
          message={t('link.catchUpMessage')}
          action={{ label: t('link.catchUp'), onPress: () => router.navigate('/link-and-merge') }}
        />
      )}
      <FileProgress />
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
      {isRestored && <ReceiptRow label={t('autoBackup.title')} value={t('common.off')} />}
    </OnboardingStep>
  );
}
