import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ONBOARDING_STEPS, OnboardingStep } from './OnboardingStep';
import { useTask } from '../../hooks/useTask';
import { NewPasswordFields } from '../passwords/NewPasswordFields';
import { useNewPassword } from '../passwords/useNewPassword';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Checkbox } from '../ui/inputs/Checkbox';

interface SetPasswordStepProps {
  onBack: () => void;
  onCreate: (password: string) => Promise<void>;
  /** Shown above the button while a vault is being filled. */
  progress?: ReactNode;
}

export function SetPasswordStep({ onBack, onCreate, progress }: SetPasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const input = useNewPassword();
  const [isAcknowledged, setAcknowledged] = useState(false);
  const create = useTask(onCreate);

  function submit(): void {
    if (input.validate() && isAcknowledged) input.askIfWeak(() => create.run(input.password));
  }

  return (
    <OnboardingStep
      step={ONBOARDING_STEPS.password}
      title={t('masterPassword.title')}
      message={t('masterPassword.message')}
      onBack={onBack}
      footer={
        <>
          {progress}
          <Button label={t('welcome.create')} size="large" busy={create.busy} onPress={submit} />
        </>
      }
    >
      <NewPasswordFields label={t('masterPassword.label')} input={input} onSubmit={submit} />
      <Notice tone="warning" message={t('masterPassword.warning')} />
      <Checkbox
        label={t('masterPassword.acknowledge')}
        checked={isAcknowledged}
        onChange={setAcknowledged}
        error={input.wasSubmitted && !isAcknowledged ? t('masterPassword.mustAcknowledge') : null}
      />
    </OnboardingStep>
  );
}
