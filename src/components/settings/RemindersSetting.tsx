import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { disableReminders, enableReminders } from '../../actions/reminders';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { NotificationsOffDialog } from '../reminders/NotificationsOffDialog';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';

export function RemindersSetting(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const isEnabled = useSetting('remindersEnabled');
  const [isRefused, setRefused] = useState(false);

  const toggle = useTask(async (turnsOn: boolean) => {
    if (turnsOn) setRefused(!(await enableReminders(app)));
    else await disableReminders(app);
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
      {isRefused && <NotificationsOffDialog onClose={() => setRefused(false)} />}
    </>
  );
}
