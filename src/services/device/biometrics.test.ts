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
