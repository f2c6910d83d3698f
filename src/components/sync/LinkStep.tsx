import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '../steps/StepScreen';

type LinkStepProps = Omit<ComponentProps<typeof StepScreen>, 'caption'>;

/** Linking has two steps on a new device, and three on one that has a vault. */
export type StepPlace = Pick<LinkStepProps, 'step' | 'steps' | 'onBack'>;

export function LinkStep(props: LinkStepProps): ReactNode {
  const { t } = useTranslation();
  const { step, steps } = props;
  return <StepScreen {...props} caption={t('common.step', { step, steps })} />;
}
