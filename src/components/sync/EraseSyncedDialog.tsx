import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LastDownloadSheet } from './LastDownloadSheet';
import { useSyncFailure } from './useSyncFailure';
import { WaitingFilesWarning } from './WaitingFilesWarning';
import type { OwnerProof } from '../../actions/confirmOwner';
import { eraseSyncedCopy } from '../../actions/sync';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { SensorLockedOutError } from '../../services/biometrics';
import { useOffersBiometrics } from '../biometrics/useOffersBiometrics';
import { MasterPasswordDialog } from '../passwords/MasterPasswordDialog';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';

export function EraseSyncedDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const showFailure = useSyncFailure(t('common.notSaved'));
  const offersBiometrics = useOffersBiometrics();

  async function erase(proof: OwnerProof): Promise<boolean> {
    if (!(await eraseSyncedCopy(app, proof))) return false;
    onClose();
    showSnackbar(t('eraseSynced.done'));
    return true;
  }

  const input = usePasswordInput((password) => erase({ password }), showFailure);
  const withBiometrics = useTask(
    async () => {
      if (!(await erase('biometrics'))) showSnackbar(t('exportBackup.notConfirmed'), 'danger');
    },
    (error) =>
      error instanceof SensorLockedOutError
        ? showSnackbar(t('biometrics.lockedOut'), 'danger')
        : showFailure(error),
  );

  return (
    <>
      <MasterPasswordDialog
        icon={CloudOff}
        tone="danger"
        title={t('eraseSynced.title')}
        message={t('eraseSynced.message')}
        confirmLabel={t('eraseSynced.confirm')}
        busy={withBiometrics.busy}
        onCancel={onClose}
        input={input}
      >
        <WaitingFilesWarning />
        {offersBiometrics && (
          <Button
            label={t('exportBackup.withBiometrics')}
            variant="text"
            size="small"
            busy={withBiometrics.busy}
            disabled={input.button.busy}
            onPress={withBiometrics.run}
          />
        )}
      </MasterPasswordDialog>
      <LastDownloadSheet />
    </>
  );
}
