import { useState } from 'react';

import { useSensor, type Sensor } from './useSensor';
import { unlockWithBiometrics } from '../../actions/unlock';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';
import { SensorLockedOutError } from '../../services/biometrics';

interface BiometricUnlocking {
  /** The props of a button that unlocks the vault with this device's sensor. */
  button: Sensor & { busy: boolean; onPress: () => void };
  isLockedOut: boolean;
}

export function useBiometricUnlock(unlock = unlockWithBiometrics): BiometricUnlocking {
  const app = useApp();
  const [isLockedOut, setLockedOut] = useState(false);
  const { busy, run } = useTask(
    () => unlock(app).then(() => setLockedOut(false)),
    (error) => setLockedOut(error instanceof SensorLockedOutError),
  );
  return { button: { ...useSensor(), busy, onPress: run }, isLockedOut };
}
