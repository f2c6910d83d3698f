import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Keychain } from '../biometrics';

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

export const keychain: Keychain = {
  async write(secret, prompt) {
    // iOS prompts to overwrite an item, but not to add one.
    await remove();
    await setItemAsync(ITEM, secret, behindBiometrics(prompt));
  },
  read: (prompt) => getItemAsync(ITEM, behindBiometrics(prompt)),
  remove,
};

export function keychainAcceptsBiometrics(): boolean {
  return canUseBiometricAuthentication();
}
