import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { removeBackupsUnderOldPasswords } from '../../actions/autoBackup';
import { SUBFOLDER_PREFIX } from '../../backup/automatic/names';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { formatDateTime } from '../../i18n/formatDates';
import { Notice } from '../ui/feedback/Notice';
import { Dialog } from '../ui/overlays/Dialog';

/** Says which backups still open with an earlier password, and offers to remove them. */
export function OldPasswordNotice(): ReactNode {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const { keepsAll, lastUnderOldPassword } = useStore(app.autoBackup);
  const [isAsking, setAsking] = useState(false);
  const remove = useTask(() => removeBackupsUnderOldPasswords(app).then(() => setAsking(false)));
  if (!lastUnderOldPassword) return null;

  const date = formatDateTime(lastUnderOldPassword.exportedAt, i18n.language);
  const offer = { label: t('autoBackup.removeOld'), onPress: () => setAsking(true) };
  return (
    <>
      <Notice
        message={t('autoBackup.oldPassword', { date })}
        action={keepsAll ? undefined : offer}
      />
      {isAsking && (
        <Dialog
          icon={TriangleAlert}
          tone="danger"
          title={t('autoBackup.removeOld')}
          message={t('autoBackup.removeOldMessage', { folders: `${SUBFOLDER_PREFIX}…` })}
          confirmLabel={t('common.delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
