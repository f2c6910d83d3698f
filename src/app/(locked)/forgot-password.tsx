import { router } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { unlockToStartAgain } from '../../actions/startAgain';
import { useBiometricUnlock } from '../../components/biometrics/useBiometricUnlock';
import { useOffersBiometrics } from '../../components/biometrics/useOffersBiometrics';
import { BenefitRow } from '../../components/steps/BenefitRow';
import { Notice } from '../../components/ui/feedback/Notice';
import { Button } from '../../components/ui/inputs/Button';
import { Screen } from '../../components/ui/layout/Screen';
import { Text } from '../../components/ui/text/Text';
import { EraseDialog } from '../../components/unlock/EraseDialog';
import { useSetting } from '../../hooks/useSetting';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const offersBiometrics = useOffersBiometrics();
  const biometricVoided = useSetting('biometricVoided');
  const { button, isLockedOut } = useBiometricUnlock(unlockToStartAgain);
  const [isErasing, setErasing] = useState(false);

  return (
    <Screen
      title={t('forgot.title')}
      onBack={router.back}
      footer={
        <Button label={t('forgot.erase')} variant="danger" onPress={() => setErasing(true)} />
      }
    >
      <Text tone="secondary">{t('forgot.message')}</Text>
      {offersBiometrics && (
        <>
          <BenefitRow
            icon={button.icon}
            title={t('forgot.biometricsTitle')}
            message={t('forgot.biometricsMessage')}
          />
          <Button {...button} />
        </>
      )}
      {isLockedOut && <Notice announced tone="warning" message={t('biometrics.lockedOut')} />}
      {biometricVoided && <Notice announced message={t('biometrics.voided')} />}
      <BenefitRow
        icon={FileLock}
        title={t('forgot.backupTitle')}
        message={t('forgot.backupMessage')}
      />
      {isErasing && <EraseDialog onCancel={() => setErasing(false)} />}
    </Screen>
  );
}
