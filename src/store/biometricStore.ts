import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { BiometricSupport } from '../services/biometrics';
import type { Services } from '../services/services';

/** What this device's sensor can do. */
export interface BiometricStore extends ReadableStore<BiometricSupport> {
  refreshSupport(): Promise<void>;
}

export function createBiometricStore({ biometrics }: Pick<Services, 'biometrics'>): BiometricStore {
  const store = createStore<BiometricSupport>(() => ({ status: 'noSensor', sensor: 'other' }));

  async function refreshSupport(): Promise<void> {
    store.setState(await biometrics.support().catch(store.getInitialState));
  }

  return { ...store, refreshSupport };
}
