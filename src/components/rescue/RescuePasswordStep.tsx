import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showRescueCode } from '../../actions/showRescueCode';
import { useApp } from '../../contexts/AppContext';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { Button } from '../ui/inputs/Button';

export function RescuePasswordStep(place: StepPlace): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const input = usePasswordInput((password) => showRescueCode(app, password));

  return (
    <StepScreen
      {...place}
      title={t('rescue.title')}
      message={t('rescue.passwordMessage')}
      footer={<Button label={t('common.continue')} size="large" {...input.button} />}
    >
      <MasterPasswordField input={input} />
    </StepScreen>
  );
}
