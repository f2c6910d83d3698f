import {
  AuthenticationType,
  hasHardwareAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Biometrics, BiometricSensor, BiometricSupport } from '../biometrics';
import { keychainAcceptsBiometrics } from './keychain';

async function status(): Promise<BiometricSupport['status']> {
  if (keychainAcceptsBiometrics()) return 'ready';
  // On iOS this is a lockout, which passes. On Android it is a sensor too weak for the keystore.
  if (Platform.OS === 'ios' && (await isEnrolledAsync())) return 'ready';
  return (await hasHardwareAsync()) ? 'notEnrolled' : 'noSensor';
}

async function sensor(): Promise<BiometricSensor> {
  const types = await supportedAuthenticationTypesAsync();
  const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'android') {
    // With several sensors, Android does not say which one its prompt will use.
    return hasFingerprint && types.length === 1 ? 'fingerprint' : 'other';
  }
  if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) return 'faceId';
  return hasFingerprint ? 'touchId' : 'other';
}

export const biometrics: Biometrics = {
  support: async () => ({ status: await status(), sensor: await sensor() }),
};
