import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { eraseVault } from '../../actions/eraseVault';
import { useApp } from '../../contexts/AppContext';
import { MasterPasswordDialog } from '../passwords/MasterPasswordDialog';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { SetAsideNotice } from '../repair/SetAsideNotice';
import { useSyncFailure } from '../sync/useSyncFailure';
import { WaitingFilesWarning } from '../sync/WaitingFilesWarning';
import { Checkbox } from '../ui/inputs/Checkbox';

export function DeleteVaultDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const hasSyncedCopy = useStore(app.sync, (status) => status.hasSpace);
  const [withSyncedCopy, setWithSyncedCopy] = useState(false);
  const showFailure = useSyncFailure(t('deleteVault.failed'));

  const input = usePasswordInput(
    (password) => eraseVault(app, password, { withSyncedCopy }),
    showFailure,
  );

  return (
    <MasterPasswordDialog
      icon={Trash2}
      tone="danger"
      title={t('deleteVault.title')}
      message={t('deleteVault.message')}
      confirmLabel={t('common.delete')}
      onCancel={onCancel}
      input={input}
    >
      <SetAsideNotice />
      {hasSyncedCopy && <WaitingFilesWarning />}
      {hasSyncedCopy && (
        <Checkbox
          label={t('eraseSynced.also')}
          description={t('eraseSynced.alsoDescription')}
          checked={withSyncedCopy}
          disabled={input.button.busy}
          onChange={setWithSyncedCopy}
        />
      )}
    </MasterPasswordDialog>
  );
}
