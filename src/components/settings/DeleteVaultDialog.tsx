import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../contexts/AppContext';
import { MasterPasswordField } from '../passwords/MasterPasswordField';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { Dialog } from '../ui/Dialog';
import { useSnackbar } from '../ui/Snackbar';

export function DeleteVaultDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { masterPassword, session } = useStores();
  const showSnackbar = useSnackbar();

  const input = usePasswordInput(
    async (password) => {
      const isRight = await masterPassword.check(password);
      if (isRight) await session.erase();
      return isRight;
    },
    () => showSnackbar(t('deleteVault.failed'), 'danger'),
  );

  return (
    <Dialog
      icon={Trash2}
      tone="danger"
      title={t('deleteVault.title')}
      message={t('deleteVault.message')}
      confirmLabel={t('common.delete')}
      confirmDisabled={input.button.disabled}
      busy={input.button.busy}
      onConfirm={input.submit}
      onCancel={onCancel}
    >
      <MasterPasswordField input={input} />
    </Dialog>
  );
}
