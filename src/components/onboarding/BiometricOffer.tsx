import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ONBOARDING_STEPS, OnboardingStep } from './OnboardingStep';
import { useEnableBiometrics } from '../biometrics/useEnableBiometrics';
import { useSensor } from '../biometrics/useSensor';
import { BenefitRow } from '../steps/BenefitRow';
import { Button } from '../ui/inputs/Button';

export function BiometricOffer({ onAnswered }: { onAnswered: () => void }): ReactNode {
  const { t } = useTranslation();
  const { label, icon } = useSensor();
  const enable = useEnableBiometrics(onAnswered);

  return (
    <OnboardingStep
      step={ONBOARDING_STEPS.finish}
      title={label}
      message={t('biometrics.offer')}
      footer={
        <>
          <Button
            label={t('biometrics.turnOn')}
            icon={icon}
            size="large"
            busy={enable.busy}
            onPress={enable.run}
          />
          <Button label={t('biometrics.notNow')} variant="text" onPress={onAnswered} />
        </>
      }
    >
      <BenefitRow
        icon={ShieldCheck}
        title={t('biometrics.hardware.title')}
        message={t('biometrics.hardware.message')}
      />
      <BenefitRow
        icon={Smartphone}
        title={t('biometrics.noPasscode.title')}
        message={t('biometrics.noPasscode.message')}
      />
    </OnboardingStep>
  );
}
