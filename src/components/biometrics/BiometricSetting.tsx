import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EnableBiometricsDialog } from './EnableBiometricsDialog';
import { useSensor } from './useSensor';
import { disableBiometrics } from '../../actions/biometrics';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';

export function BiometricSetting(): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const status = useStore(app.biometrics, (support) => support.status);
  const isEnabled = useSetting('biometricEnabled');
  const { label, icon } = useSensor();
  const [isAsking, setAsking] = useState(false);
  const disable = useTask(() => disableBiometrics(app));

  return (
    <>
      <SettingSwitch
        icon={icon}
        title={t('biometrics.title')}
        description={status === 'ready' ? label : t(`biometrics.${status}`)}
        value={isEnabled}
        disabled={!isEnabled && status !== 'ready'}
        onChange={(turnsOn) => (turnsOn ? setAsking(true) : disable.run())}
      />
      {isAsking && <EnableBiometricsDialog onClose={() => setAsking(false)} />}
    </>
  );
}
