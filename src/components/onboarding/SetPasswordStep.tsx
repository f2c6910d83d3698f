import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ONBOARDING_STEPS } from './OnboardingStep';
import { useTask } from '../../hooks/useTask';
import { MasterPasswordStep } from '../passwords/MasterPasswordStep';

interface SetPasswordStepProps {
  onBack: () => void;
  onCreate: (password: string) => Promise<void>;
  /** Shown above the button while a vault is being filled. */
  progress?: ReactNode;
}

export function SetPasswordStep({ onBack, onCreate, progress }: SetPasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const create = useTask(onCreate);

  return (
    <MasterPasswordStep
      step={ONBOARDING_STEPS.password}
      steps={ONBOARDING_STEPS.finish}
      title={t('masterPassword.title')}
      message={t('masterPassword.message')}
      label={t('masterPassword.label')}
      submitLabel={t('welcome.create')}
      task={create}
      progress={progress}
      onBack={onBack}
    />
  );
}
