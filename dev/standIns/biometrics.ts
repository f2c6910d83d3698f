import type { StandInLifecycle } from './lifecycle';
import { memorySlot, type Slot } from './slot';
import {
  SensorLockedOutError,
  type Biometrics,
  type BiometricSupport,
  type Keychain,
} from '../../src/services/biometrics';
import type { AppConfig } from '../../src/services/support';

export type BiometricOutcome = 'success' | 'cancel' | 'lockout';

export interface StandInBiometrics extends Biometrics, BiometricSupport {
  /** How every prompt ends from now on. */
  outcome: BiometricOutcome;
  /** How many prompts were shown. */
  prompts: number;
  /** The user adds a finger or a face, which voids the keychain's secret. */
  changeEnrolment(): void;
}

export interface StandInKeychain extends Keychain {
  /** What is stored, without a prompt. */
  secret(): string | null;
}

export function createBiometrics(
  platform: AppConfig['platform'],
  lifecycle: StandInLifecycle,
  item: Slot<string> = memorySlot(),
): { biometrics: StandInBiometrics; keychain: StandInKeychain } {
  const biometrics: StandInBiometrics = {
    status: 'ready',
    sensor: platform === 'ios' ? 'faceId' : 'fingerprint',
    outcome: 'success',
    prompts: 0,
    support: async () => ({ status: biometrics.status, sensor: biometrics.sensor }),
    changeEnrolment: () => item.set(null),
  };

  async function authenticate(): Promise<void> {
    biometrics.prompts += 1;
    await lifecycle.showPrompt();
    if (biometrics.outcome === 'lockout') throw new SensorLockedOutError();
    if (biometrics.outcome === 'cancel') throw new Error('Could not authenticate the user.');
  }

  const keychain: StandInKeychain = {
    secret: item.get,
    async write(secret) {
      item.set(null);
      if (biometrics.status !== 'ready') throw new Error('No biometrics are enrolled.');
      if (platform === 'android') await authenticate();
      item.set(secret);
    },
    async read() {
      if (item.get() === null || biometrics.status !== 'ready') return null;
      await authenticate();
      return item.get();
    },
    remove: async () => item.set(null),
  };

  return { biometrics, keychain };
}
