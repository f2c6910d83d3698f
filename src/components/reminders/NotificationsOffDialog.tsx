import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useTask } from '../../hooks/useTask';
import { Dialog } from '../ui/overlays/Dialog';

/** After a refusal the phone may not ask again, so only its settings can allow reminders. */
export function NotificationsOffDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const openSettings = useTask(async () => {
    onClose();
    await Linking.openSettings();
  });

  return (
    <Dialog
      icon={BellOff}
      tone="warning"
      title={t('reminders.refusedTitle')}
      message={t('reminders.refusedMessage')}
      confirmLabel={t('reminders.openSettings')}
      onConfirm={openSettings.run}
      onCancel={onClose}
    />
  );
}
