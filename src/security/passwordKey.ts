import { utf8ToBytes } from '@noble/ciphers/utils.js';

import type { Crypto } from '../services/crypto';

export const KDF = 'PBKDF2-SHA256';
const ITERATIONS = 600_000;
/** A file or another device that asks for more is refused before any work. */
export const MAX_ITERATIONS = 10_000_000;
export const SALT_BYTES = 16;
export const MIN_PASSWORD_LENGTH = 10;

export interface KdfParameters {
  salt: Uint8Array;
  iterations: number;
}

export function freshKdfParameters(crypto: Crypto): KdfParameters {
  return { salt: crypto.randomBytes(SALT_BYTES), iterations: ITERATIONS };
}

/** Derives the password's key, lends it to `work` and zeroes it afterwards. */
export async function withPasswordKey<Result>(
  crypto: Crypto,
  password: string,
  { salt, iterations }: KdfParameters,
  work: (key: Uint8Array) => Result | Promise<Result>,
): Promise<Result> {
  const key = await crypto.pbkdf2(utf8ToBytes(password.normalize('NFC')), salt, iterations);
  try {
    return await work(key);
  } finally {
    key.fill(0);
  }
}

export type NewPasswordProblem = 'tooShort' | 'unchanged' | 'mismatch';

/** The rule for a new master password or backup password. `current` is the one that it replaces. */
export function newPasswordProblem(
  password: string,
  repeated: string,
  current?: string,
): NewPasswordProblem | null {
  const composed = password.normalize('NFC');
  if (Array.from(composed).length < MIN_PASSWORD_LENGTH) return 'tooShort';
  if (composed === current?.normalize('NFC')) return 'unchanged';
  if (composed !== repeated.normalize('NFC')) return 'mismatch';
  return null;
}
