import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { MasterPasswordDialog } from '../passwords/MasterPasswordDialog';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { useSyncFailure } from '../sync/useSyncFailure';
import { Checkbox } from '../ui/inputs/Checkbox';

export function DeleteVaultDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { masterPassword, session, sync } = useApp();
  const hasSyncedCopy = useStore(sync, (status) => status.hasSpace);
  const [erasesSyncedCopy, setErasesSyncedCopy] = useState(false);
  const showFailure = useSyncFailure(t('deleteVault.failed'));

  const input = usePasswordInput(async (password) => {
    if (!(await masterPassword.check(password))) return false;
    // This comes first, because the vault holds the only way to reach its synced copy.
    if (erasesSyncedCopy) await sync.eraseSyncedCopy();
    await session.erase();
    return true;
  }, showFailure);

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
      {hasSyncedCopy && (
        <Checkbox
          label={t('eraseSynced.also')}
          description={t('eraseSynced.alsoDescription')}
          checked={erasesSyncedCopy}
          disabled={input.button.busy}
          onChange={setErasesSyncedCopy}
        />
      )}
    </MasterPasswordDialog>
  );
}
