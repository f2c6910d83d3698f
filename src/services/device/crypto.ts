import { getRandomValues } from 'expo-crypto';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { argon2, pbkdf2, subtle } from 'react-native-quick-crypto';

import type { Crypto } from '../crypto';

const DERIVED_KEY_BYTES = 32;

export const crypto: Crypto = {
  // Not `getRandomBytes`, which can fall back to Math.random in a development build.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  pbkdf2: (password, salt, iterations) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterations, DERIVED_KEY_BYTES, 'sha256', (error, key) => {
        if (key) resolve(key);
        else reject(error);
      });
    }),
  argon2: (message, { variant, salt: nonce, kibibytes: memory, passes, lanes: parallelism }) =>
    new Promise((resolve, reject) => {
      const tagLength = DERIVED_KEY_BYTES;
      argon2(variant, { message, nonce, memory, passes, parallelism, tagLength }, (error, key) => {
        if (error) reject(error);
        else resolve(key);
      });
    }),
  toBase64: (bytes) => fromByteArray(bytes),
  fromBase64: (text) => toByteArray(text),
};

/** Hermes has no Web Crypto. quick-crypto's own `install` would also replace `Buffer`. */
export function provideNativeAes(): void {
  Object.defineProperty(globalThis, 'crypto', { configurable: true, get: () => ({ subtle }) });
}
