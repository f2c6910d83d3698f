import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '../steps/StepScreen';

export function ImportStep(props: Omit<ComponentProps<typeof StepScreen>, 'caption'>): ReactNode {
  const { t } = useTranslation();
  const { step, steps } = props;
  return <StepScreen {...props} caption={t('common.step', { step, steps })} />;
}
