export type BiometricSensor = 'faceId' | 'touchId' | 'fingerprint' | 'other';

export interface BiometricSupport {
  /** `ready` means enrolled, and strong enough to guard a key. */
  status: 'ready' | 'notEnrolled' | 'noSensor';
  sensor: BiometricSensor;
}

export interface Biometrics {
  support(): Promise<BiometricSupport>;
  /** A fresh check that the phone's own passcode cannot pass. */
  confirm(prompt: string, cancelLabel: string): Promise<boolean>;
}

/** One secret, kept behind biometric access control. Its prompts are the system's own. */
export interface Keychain {
  /** Replaces the secret. Prompts on Android, and rejects when that is cancelled. */
  write(secret: string, prompt: string): Promise<void>;
  /** Null when there is none or the enrolment changed. Rejects on cancel and on lockout. */
  read(prompt: string): Promise<string | null>;
  remove(): Promise<void>;
}
