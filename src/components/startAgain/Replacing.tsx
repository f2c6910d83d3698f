import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { START_AGAIN_STEPS } from './steps';
import { StepScreen } from '../steps/StepScreen';
import { Loading } from '../ui/feedback/Loading';

/** Stands in for Unlock and Welcome between the old vault and the new one. */
export function Replacing(): ReactNode {
  const { t } = useTranslation();

  return (
    <StepScreen step={2} steps={START_AGAIN_STEPS} title={t('importBackup.saving')}>
      <Loading />
    </StepScreen>
  );
}
