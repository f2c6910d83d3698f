import { base64urlnopad } from '@scure/base';

import type { Crypto } from '../services/crypto';

export function randomId(crypto: Crypto): string {
  return idFrom(crypto.randomBytes(16));
}

/** 21 characters of `A-Za-z0-9_-`. */
export function idFrom(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes).slice(0, 21);
}
