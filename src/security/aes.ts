import { concatBytes } from '@noble/ciphers/utils.js';
import { gcm } from '@noble/ciphers/webcrypto.js';

import type { Crypto } from '../services/crypto';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

const encoder = new TextEncoder();

export interface Sealed {
  nonce: Uint8Array;
  /** Ends with the tag. */
  ciphertext: Uint8Array;
}

/** The platform's AES-256-GCM, under a fresh random nonce. The key is read before this returns. */
export async function encrypt(
  crypto: Crypto,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData = '',
): Promise<Sealed> {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const ciphertext = await gcm(key, nonce, encoder.encode(associatedData)).encrypt(plaintext);
  return { nonce, ciphertext };
}

/** Null when the key is wrong or anything was altered. */
export async function decrypt(
  key: Uint8Array,
  sealed: Sealed,
  associatedData = '',
): Promise<Uint8Array | null> {
  try {
    return await gcm(key, sealed.nonce, encoder.encode(associatedData)).decrypt(sealed.ciphertext);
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
