import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { adoptPassword } from '../../actions/changePassword';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import type { VaultMeta } from '../../security/vaultMeta';
import { MasterPasswordDialog } from '../passwords/MasterPasswordDialog';
import { usePasswordInput } from '../passwords/usePasswordInput';
import { SetAsideNotice } from '../repair/SetAsideNotice';

/** It is mounted anew at each unlock, so "Later" lasts until the next one. */
export function PasswordChangedElsewhere({ otherwise }: { otherwise: ReactNode }): ReactNode {
  const newerMeta = useStore(useApp().sync, (status) => status.newerMeta);
  const isSyncOn = useSetting('syncEnabled');
  const [isPostponed, setPostponed] = useState(false);
  if (!newerMeta || !isSyncOn || isPostponed) return otherwise;

  return <NewPasswordDialog meta={newerMeta} onLater={() => setPostponed(true)} />;
}

function NewPasswordDialog({ meta, onLater }: { meta: VaultMeta; onLater: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const input = usePasswordInput((password) => adoptPassword(app, meta, password));

  return (
    <MasterPasswordDialog
      icon={KeyRound}
      title={t('changedElsewhere.title')}
      message={t('changedElsewhere.message')}
      confirmLabel={t('common.continue')}
      cancelLabel={t('common.later')}
      onCancel={onLater}
      fieldLabel={t('changePassword.new')}
      input={input}
    >
      <SetAsideNotice />
    </MasterPasswordDialog>
  );
}
