import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { unlockWithPassword } from '../../actions/unlock';
import { BiometricUnlock } from '../../components/biometrics/BiometricUnlock';
import { useOffersBiometrics } from '../../components/biometrics/useOffersBiometrics';
import { MasterPasswordField } from '../../components/passwords/MasterPasswordField';
import { PasswordChangeNotice } from '../../components/passwords/PasswordChangeNotice';
import { usePasswordInput } from '../../components/passwords/usePasswordInput';
import { Notice } from '../../components/ui/feedback/Notice';
import { Button } from '../../components/ui/inputs/Button';
import { Column } from '../../components/ui/layout/Column';
import { UnlockPage } from '../../components/unlock/UnlockPage';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';

export default function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const offersBiometrics = useOffersBiometrics();
  const biometricVoided = useSetting('biometricVoided');
  const passwordRequired = useSetting('passwordRequired');
  const input = usePasswordInput((password) => unlockWithPassword(app, password));

  return (
    <UnlockPage>
      {biometricVoided && passwordRequired && <Notice announced message={t('biometrics.voided')} />}
      <PasswordChangeNotice />
      <MasterPasswordField input={input} />
      <Column gap="sm">
        <Button label={t('unlock.submit')} size="large" {...input.button} />
        {offersBiometrics && <BiometricUnlock />}
        <Button
          label={t('unlock.forgot')}
          variant="text"
          size="small"
          onPress={() => router.navigate('/forgot-password')}
        />
      </Column>
    </UnlockPage>
  );
}
