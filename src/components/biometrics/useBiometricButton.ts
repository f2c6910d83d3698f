import { useSensor, type Sensor } from './useSensor';
import { useStores } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';

/** The props of a button that unlocks the vault with this device's sensor. */
export function useBiometricButton(): Sensor & { busy: boolean; onPress: () => void } {
  const { busy, run } = useTask(useStores().biometrics.unlock);
  return { ...useSensor(), busy, onPress: run };
}
