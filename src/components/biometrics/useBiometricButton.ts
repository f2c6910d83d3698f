import { useSensor, type Sensor } from './useSensor';
import { unlockWithBiometrics } from '../../actions/unlock';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';

/** The props of a button that unlocks the vault with this device's sensor. */
export function useBiometricButton(): Sensor & { busy: boolean; onPress: () => void } {
  const app = useApp();
  const { busy, run } = useTask(() => unlockWithBiometrics(app));
  return { ...useSensor(), busy, onPress: run };
}
