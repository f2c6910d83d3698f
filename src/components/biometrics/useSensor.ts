import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import type { IconComponent } from '../ui/text/Icon';

export interface Sensor {
  /** Such as "Unlock with Face ID". */
  label: string;
  icon: IconComponent;
}

export function useSensor(): Sensor {
  const { t } = useTranslation();
  const sensor = useStore(useApp().biometrics, (support) => support.sensor);
  return {
    label: t(`biometrics.unlockWith.${sensor}`),
    icon: sensor === 'faceId' ? ScanFace : Fingerprint,
  };
}
