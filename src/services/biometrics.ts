export type BiometricSensor = 'faceId' | 'touchId' | 'fingerprint' | 'other';

export interface BiometricSupport {
  /** `ready` means enrolled, and strong enough to guard a key. */
  status: 'ready' | 'notEnrolled' | 'noSensor';
  sensor: BiometricSensor;
}

export interface Biometrics {
  support(): Promise<BiometricSupport>;
}

/** The system refuses biometrics for now, after too many failed attempts. */
export class SensorLockedOutError extends Error {
  override name = 'SensorLockedOutError';
}

/** One secret, kept behind biometric access control. Its prompts are the system's own. */
export interface Keychain {
  /** Replaces the secret. Prompts on Android, and rejects when that is cancelled. */
  write(secret: string, prompt: string): Promise<void>;
  /** Null when there is none or the enrolment changed. Rejects on cancel, and on lockout. */
  read(prompt: string): Promise<string | null>;
  remove(): Promise<void>;
}
