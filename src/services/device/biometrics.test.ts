import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');
jest.mock('expo-secure-store');

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

function supportOn({ sensors = [FINGERPRINT], enrolled = true, guardsKeys = enrolled }) {
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(sensors);
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(sensors.length > 0);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(enrolled);
  canUseBiometricAuthentication.mockReturnValue(guardsKeys);
  return biometrics.support();
}

it.each([
  ['ready', { enrolled: true }],
  ['notEnrolled', { enrolled: false }],
  ['noSensor', { enrolled: false, sensors: [] }],
])('reports %s on a phone with %j', async (status, phone) => {
  expect(await supportOn(phone)).toMatchObject({ status });
});

it('tells a lockout on iOS from a sensor too weak for the keystore on Android', async () => {
  const { status } = await supportOn({ enrolled: true, guardsKeys: false });
  expect(status).toBe(Platform.select({ ios: 'ready', android: 'notEnrolled' }));
});

it('calls a fingerprint sensor Touch ID only on iOS', async () => {
  const { sensor } = await supportOn({ sensors: [FINGERPRINT] });
  expect(sensor).toBe(Platform.select({ ios: 'touchId', android: 'fingerprint' }));
});

it('calls a face sensor Face ID only on iOS', async () => {
  const { sensor } = await supportOn({ sensors: [FACIAL_RECOGNITION] });
  expect(sensor).toBe(Platform.select({ ios: 'faceId', android: 'other' }));
});

it('confirms with a strong sensor and never with the passcode', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
  expect(await biometrics.confirm('Export a backup', 'Cancel')).toBe(true);
  expect(LocalAuthentication.authenticateAsync.mock.lastCall[0]).toMatchObject({
    promptMessage: 'Export a backup',
    biometricsSecurityLevel: 'strong',
    disableDeviceFallback: true,
  });
});

it('does not confirm when the prompt is cancelled', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await biometrics.confirm('Export a backup', 'Cancel')).toBe(false);
});
