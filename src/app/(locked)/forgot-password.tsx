import { router } from 'expo-router';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBiometricButton } from '../../components/biometrics/useBiometricButton';
import { BenefitRow } from '../../components/steps/BenefitRow';
import { Button } from '../../components/ui/inputs/Button';
import { Screen } from '../../components/ui/layout/Screen';
import { Text } from '../../components/ui/text/Text';
import { EraseDialog } from '../../components/unlock/EraseDialog';
import { useApp } from '../../contexts/AppContext';
import { allowsBiometrics } from '../../store/settings';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const offersBiometrics = useStore(useApp().settings, allowsBiometrics);
  const biometricButton = useBiometricButton();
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
            icon={biometricButton.icon}
            title={t('forgot.biometricsTitle')}
            message={t('forgot.biometricsMessage')}
          />
          <Button {...biometricButton} />
        </>
      )}
      <BenefitRow
        icon={FileLock}
        title={t('forgot.backupTitle')}
        message={t('forgot.backupMessage')}
      />
      {isErasing && <EraseDialog onCancel={() => setErasing(false)} />}
    </Screen>
  );
}
