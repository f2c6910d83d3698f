import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { ReceiptRow } from '../steps/ReceiptRow';

/** The two things that a restore takes: the folder, and the password. */
export function SetUpRows(): ReactNode {
  const { t } = useTranslation();
  const { folderName, followsMasterPassword } = useStore(useApp().autoBackup);
  if (folderName === null) return null;

  return (
    <>
      <ReceiptRow label={t('autoBackup.folder')} value={folderName} />
      <ReceiptRow
        label={t('autoBackup.opensWith')}
        value={t(followsMasterPassword ? 'masterPassword.label' : 'autoBackup.separate')}
      />
    </>
  );
}
