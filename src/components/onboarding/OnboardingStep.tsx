import type { ComponentProps, ReactNode } from 'react';

import { StepScreen } from '../steps/StepScreen';

/** Three welcome panels come before these. */
export const ONBOARDING_STEPS = { password: 4, finish: 5 };

type OnboardingStepProps = Omit<ComponentProps<typeof StepScreen>, 'steps'>;

export function OnboardingStep(props: OnboardingStepProps): ReactNode {
  return <StepScreen {...props} steps={ONBOARDING_STEPS.finish} />;
}
