import { useTranslation } from 'react-i18next';

import { acceptBiometricsOffer } from '../../actions/biometrics';
import { useApp } from '../../contexts/AppContext';
import { useTask, type Task } from '../../hooks/useTask';
import { useSnackbar } from '../ui/feedback/Snackbar';

export function useEnableBiometrics(onEnabled?: () => void): Task {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();

  return useTask(async () => {
    if ((await acceptBiometricsOffer(app)) === 'enabled') onEnabled?.();
    else showSnackbar(t('biometrics.notEnabled'), 'danger');
  });
}
