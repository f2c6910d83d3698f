import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useEnableBiometrics } from './useEnableBiometrics';
import { useSensor } from './useSensor';
import { useApp } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSetting';
import { Dialog } from '../ui/overlays/Dialog';

/** Offers biometrics again after the keychain's key was voided or removed. */
export function EnrolAgainDialog({ otherwise }: { otherwise: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { biometrics, presence, settings } = useApp();
  const hasSensor = useStore(biometrics, ({ status }) => status === 'ready');
  const isVoided = useSetting('biometricVoided');
  const isPasswordFresh = useStore(presence, (state) => state.isPasswordFresh);
  const { icon } = useSensor();
  const enable = useEnableBiometrics();
  if (!isVoided || !isPasswordFresh || !hasSensor) return otherwise;

  return (
    <Dialog
      icon={icon}
      title={t('biometrics.againTitle')}
      message={t('biometrics.againMessage')}
      confirmLabel={t('biometrics.turnOn')}
      cancelLabel={t('biometrics.notNow')}
      busy={enable.busy}
      onConfirm={enable.run}
      onCancel={() => settings.record({ biometricVoided: false })}
    />
  );
}
