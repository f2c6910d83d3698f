import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';

export function DiagnosticsSetting(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { session, settings } = useApp();
  const isSettingUp = useStore(session, ({ isNew }) => isNew);
  const isEnabled = useSetting('diagnosticsEnabled') ?? isSettingUp;
  // During set-up the choice must hold at once, because the next tap starts the reports.
  const store = isSettingUp ? settings.record : settings.update;
  const choose = useTask((diagnosticsEnabled: boolean) => store({ diagnosticsEnabled }));

  return (
    <SettingSwitch
      icon={Activity}
      hue="slate"
      title={t('diagnostics.title')}
      description={t(api ? 'diagnostics.description' : 'diagnostics.noServer')}
      value={isEnabled}
      onChange={choose.run}
    />
  );
}
