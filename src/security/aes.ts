import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import type { Crypto } from '../services/crypto';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;

export interface Sealed {
  nonce: Uint8Array;
  /** Ends with the 16-byte tag. */
  ciphertext: Uint8Array;
}

/** AES-256-GCM under a fresh random nonce. */
export function encrypt(
  crypto: Crypto,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData = '',
): Sealed {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  return { nonce, ciphertext: gcm(key, nonce, utf8ToBytes(associatedData)).encrypt(plaintext) };
}

/** Null when the key is wrong or anything was altered. */
export function decrypt(key: Uint8Array, sealed: Sealed, associatedData = ''): Uint8Array | null {
  try {
    return gcm(key, sealed.nonce, utf8ToBytes(associatedData)).decrypt(sealed.ciphertext);
  } catch {
    return null;
  }
}

export function joinSealed({ nonce, ciphertext }: Sealed): Uint8Array {
  return concatBytes(nonce, ciphertext);
}

export function splitSealed(bytes: Uint8Array): Sealed {
  return { nonce: bytes.slice(0, NONCE_BYTES), ciphertext: bytes.slice(NONCE_BYTES) };
}
