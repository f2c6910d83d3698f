import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '../steps/StepScreen';

/** Three welcome panels come before these. */
export const ONBOARDING_STEPS = { password: 4, finish: 5 };

type OnboardingStepProps = Omit<ComponentProps<typeof StepScreen>, 'steps' | 'caption'>;

export function OnboardingStep(props: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();
  const steps = ONBOARDING_STEPS.finish;
  return (
    <StepScreen {...props} steps={steps} caption={t('common.step', { step: props.step, steps })} />
  );
}
