import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnableBiometrics } from './useEnableBiometrics';
import { useSensor } from './useSensor';
import { useStores } from '../../contexts/AppContext';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { Dialog } from '../ui/Dialog';

/** Takes the password, or anyone enrolled on the phone could turn an open vault into a lasting key. */
export function EnableBiometricsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { masterPassword } = useStores();
  const { icon, label } = useSensor();
  const enable = useEnableBiometrics();

  const input = usePasswordInput(async (password) => {
    if (!(await masterPassword.check(password))) return false;
    onClose();
    await enable.run();
    return true;
  });

  return (
    <Dialog
      icon={icon}
      title={label}
      message={t('biometrics.againMessage')}
      confirmLabel={t('biometrics.turnOn')}
      confirmDisabled={input.button.disabled}
      busy={input.button.busy}
      onConfirm={input.submit}
      onCancel={onClose}
    >
      <MasterPasswordField input={input} />
    </Dialog>
  );
}
