import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { Platform } from 'react-native';

import { keychain } from './keychain';
import { SensorLockedOutError } from '../biometrics';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'this device only',
}));

beforeEach(() => {
  canUseBiometricAuthentication.mockReturnValue(true);
  const items = new Map();
  const place = (key, { keychainService }) => `${keychainService}/${key}`;
  getItemAsync.mockImplementation(async (key, options) => items.get(place(key, options)) ?? null);
  deleteItemAsync.mockImplementation(async (key, options) => items.delete(place(key, options)));
  setItemAsync.mockImplementation(async (key, value, options) => {
    if (items.has(place(key, options))) throw new Error('An overwrite would prompt on iOS.');
    items.set(place(key, options), value);
  });
});

it('keeps the secret behind biometrics, on this device only', async () => {
  await keychain.write('key', 'Turn on');
  expect(setItemAsync.mock.lastCall[2]).toMatchObject({
    requireAuthentication: true,
    keychainAccessible: 'this device only',
    authenticationPrompt: 'Turn on',
  });
});

it('replaces a secret without overwriting it', async () => {
  await keychain.write('old key', 'Turn on');
  await keychain.write('new key', 'Turn on');
  expect(await keychain.read('Unlock')).toBe('new key');
});

it('reads null once the secret is removed', async () => {
  await keychain.write('key', 'Turn on');
  await keychain.remove();
  expect(await keychain.read('Unlock')).toBeNull();
});

it('does not take a cancelled prompt for a missing secret', async () => {
  getItemAsync.mockRejectedValue(new Error('User canceled the operation.'));
  await expect(keychain.read('Unlock')).rejects.toThrow('canceled');
});

it('tells a locked-out sensor from a cancelled prompt', async () => {
  const message = Platform.select({
    ios: 'Authentication failed.',
    android: 'Lockout. Try later.',
  });
  getItemAsync.mockRejectedValue(new Error(message));
  canUseBiometricAuthentication.mockReturnValue(Platform.OS === 'android');
  await expect(keychain.read('Unlock')).rejects.toThrow(SensorLockedOutError);
});
