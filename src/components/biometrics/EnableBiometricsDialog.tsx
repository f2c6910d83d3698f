import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSensor } from './useSensor';
import { enableBiometrics } from '../../actions/biometrics';
import { useApp } from '../../contexts/AppContext';
import { MasterPasswordDialog } from '../passwords/MasterPasswordDialog';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { useSnackbar } from '../ui/feedback/Snackbar';

export function EnableBiometricsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { icon, label } = useSensor();
  const showSnackbar = useSnackbar();

  const input = usePasswordInput(async (password) => {
    const outcome = await enableBiometrics(app, password);
    if (outcome === 'wrongPassword') return false;
    if (outcome === 'refused') showSnackbar(t('biometrics.notEnabled'), 'danger');
    onClose();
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
