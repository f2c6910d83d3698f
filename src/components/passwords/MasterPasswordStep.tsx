import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordFields } from './NewPasswordFields';
import { useNewPassword } from './useNewPassword';
import type { Task } from '../../hooks/useTask';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';
import { Checkbox } from '../ui/inputs/Checkbox';

interface MasterPasswordStepProps extends StepPlace {
  title: string;
  message: string;
  label: string;
  submitLabel: string;
  task: Task<[password: string]>;
  /** Shown above the button. */
  progress?: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Takes a new vault's master password, with the acknowledgement that it cannot be recovered. */
export function MasterPasswordStep({
  label,
  submitLabel,
  task,
  progress,
  children,
  ...step
}: MasterPasswordStepProps): ReactNode {
  const { t } = useTranslation();
  const input = useNewPassword();
  const [isAcknowledged, setAcknowledged] = useState(false);

  function submit(): void {
    if (input.validate() && isAcknowledged) input.askIfWeak(() => task.run(input.password));
  }

  const footer = (
    <>
      {progress}
      <Button label={submitLabel} size="large" busy={task.busy} onPress={submit} />
    </>
  );
  return (
    <StepScreen {...step} footer={footer}>
      {children}
      <NewPasswordFields label={label} input={input} onSubmit={submit} />
      <Notice tone="warning" message={t('masterPassword.warning')} />
      <Checkbox
        label={t('masterPassword.acknowledge')}
        checked={isAcknowledged}
        onChange={setAcknowledged}
        error={input.wasSubmitted && !isAcknowledged ? t('masterPassword.mustAcknowledge') : null}
      />
    </StepScreen>
  );
}
