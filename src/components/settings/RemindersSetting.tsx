import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { disableReminders, enableReminders } from '../../actions/reminders';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Dialog } from '../ui/overlays/Dialog';

export function RemindersSetting(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const isEnabled = useSetting('remindersEnabled');
  const [isRefused, setRefused] = useState(false);

  const toggle = useTask(async (turnsOn: boolean) => {
    if (turnsOn) setRefused(!(await enableReminders(app)));
    else await disableReminders(app);
  });
  const openSettings = useTask(async () => {
    setRefused(false);
    await Linking.openSettings();
  });

  return (
    <>
      <SettingSwitch
        icon={Bell}
        hue="amber"
        title={t('reminders.title')}
        description={t('reminders.description')}
        value={isEnabled}
        onChange={toggle.run}
      />
      {isRefused && (
        <Dialog
          icon={BellOff}
          tone="warning"
          title={t('reminders.refusedTitle')}
          message={t('reminders.refusedMessage')}
          confirmLabel={t('reminders.openSettings')}
          onConfirm={openSettings.run}
          onCancel={() => setRefused(false)}
        />
      )}
    </>
  );
}
