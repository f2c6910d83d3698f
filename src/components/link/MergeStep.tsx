import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { checkPassword } from '../../actions/checkPassword';
import { useApp } from '../../contexts/AppContext';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { SetAsideNotice } from '../repair/SetAsideNotice';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { WaitingFilesWarning } from '../sync/WaitingFilesWarning';
import { Notice } from '../ui/feedback/Notice';
import { Button } from '../ui/inputs/Button';

interface MergeStepProps extends StepPlace {
  onConfirmed: (password: string) => void;
}

/** Linking takes this device's password too. Trying it here first spares a code after a slip. */
export function MergeStep({ onConfirmed, ...place }: MergeStepProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();

  const input = usePasswordInput(async (password) => {
    const isRight = await checkPassword(app, password);
    if (isRight) onConfirmed(password);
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
      <WaitingFilesWarning />
      <SetAsideNotice />
      <MasterPasswordField input={input} />
    </StepScreen>
  );
}
