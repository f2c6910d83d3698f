import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseForgottenVault } from '../../actions/eraseVault';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { DEFAULT_IDLE_SPACE_DAYS } from '../../sync/wire';
import { fold } from '../../vault/fold';
import { SetAsideNotice } from '../repair/SetAsideNotice';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { TextField } from '../ui/inputs/TextField';
import { Dialog } from '../ui/overlays/Dialog';

/** Erases the vault without its password, so the user has to type a word to show they mean it. */
export function EraseDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const [typed, setTyped] = useState('');
  const erase = useTask(
    () => eraseForgottenVault(app),
    () => showSnackbar(t('deleteVault.failed'), 'danger'),
  );
  const hasSynced = useSetting('lastSyncAt') !== null;
  const word = t('forgot.word');

  return (
    <Dialog
      icon={Trash2}
      tone="danger"
      title={t('forgot.eraseTitle')}
      message={t('forgot.eraseMessage')}
      confirmLabel={t('forgot.confirm')}
      confirmDisabled={fold(typed.trim()) !== fold(word)}
      busy={erase.busy}
      onConfirm={erase.run}
      onCancel={onCancel}
    >
      {hasSynced && (
        <Notice message={t('forgot.staysOnServer', { days: DEFAULT_IDLE_SPACE_DAYS })} />
      )}
      <SetAsideNotice />
      <TextField label={t('forgot.typeWord', { word })} value={typed} onChangeText={setTyped} />
    </Dialog>
  );
}
