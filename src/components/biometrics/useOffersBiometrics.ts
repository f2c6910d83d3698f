import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { allowsBiometrics } from '../../store/settings';

/** False once biometrics are known not to open the vault. A new finger shows only on trying. */
export function useOffersBiometrics(): boolean {
  const { biometrics, settings } = useApp();
  const hasSensor = useStore(biometrics, ({ status }) => status === 'ready');
  return useStore(settings, allowsBiometrics) && hasSensor;
}
