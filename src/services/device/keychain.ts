import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Platform } from 'react-native';

import { SensorLockedOutError, type Keychain } from '../biometrics';

const ITEM = 'vaultKey';
const SERVICE = 'innerpocket';

function behindBiometrics(prompt: string): SecureStoreOptions {
  return {
    keychainService: SERVICE,
    keychainAccessible: WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt: prompt,
  };
}

function remove(): Promise<void> {
  return deleteItemAsync(ITEM, { keychainService: SERVICE });
}

/** A lockout has no error code. Android names it in the message, and iOS stops offering the sensor. */
function isLockout(error: unknown): boolean {
  return Platform.OS === 'android' ? /Lockout/.test(String(error)) : !keychainAcceptsBiometrics();
}

export const keychain: Keychain = {
  async write(secret, prompt) {
    // iOS prompts to overwrite an item, but not to add one.
    await remove();
    await setItemAsync(ITEM, secret, behindBiometrics(prompt));
  },
  async read(prompt) {
    try {
      return await getItemAsync(ITEM, behindBiometrics(prompt));
    } catch (error) {
      throw isLockout(error) ? new SensorLockedOutError() : error;
    }
  },
  remove,
};

export function keychainAcceptsBiometrics(): boolean {
  return canUseBiometricAuthentication();
}
