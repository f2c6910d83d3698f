import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnableBiometrics } from './useEnableBiometrics';
import { useSensor } from './useSensor';
import { useApp } from '../../contexts/AppContext';
import { MasterPasswordDialog } from '../passwords/MasterPasswordDialog';
import { usePasswordInput } from '../passwords/usePasswordInput';

/** Takes the password, or anyone enrolled on the phone could turn an open vault into a lasting key. */
export function EnableBiometricsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { masterPassword } = useApp();
  const { icon, label } = useSensor();
  const enable = useEnableBiometrics();

  const input = usePasswordInput(async (password) => {
    if (!(await masterPassword.check(password))) return false;
    onClose();
    await enable.run();
    return true;
  });

  return (
    <MasterPasswordDialog
      icon={icon}
      title={label}
      message={t('biometrics.againMessage')}
      confirmLabel={t('biometrics.turnOn')}
      onCancel={onClose}
      input={input}
    />
  );
}
