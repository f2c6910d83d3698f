import { useSensor, type Sensor } from './useSensor';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';

/** The props of a button that unlocks the vault with this device's sensor. */
export function useBiometricButton(): Sensor & { busy: boolean; onPress: () => void } {
  const { busy, run } = useTask(useApp().biometrics.unlock);
  return { ...useSensor(), busy, onPress: run };
}
