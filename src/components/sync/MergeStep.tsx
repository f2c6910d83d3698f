import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '../../contexts/AppContext';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

interface MergeStepProps extends StepPlace {
  onConfirmed: () => void;
}

/** Without the password, whoever held this phone unlocked could merge it into their own vault. */
export function MergeStep({ onConfirmed, ...place }: MergeStepProps): ReactNode {
  const { t } = useTranslation();
  const { masterPassword } = useApp();

  const input = usePasswordInput(async (password) => {
    const isRight = await masterPassword.check(password);
    if (isRight) onConfirmed();
    return isRight;
  });

  return (
    <StepScreen
      {...place}
      title={t('link.mergeTitle')}
      message={t('link.mergeMessage')}
      footer={<Button label={t('common.continue')} size="large" {...input.button} />}
    >
      <Notice tone="warning" message={t('link.mergeWarning')} />
      <MasterPasswordField input={input} />
    </StepScreen>
  );
}
