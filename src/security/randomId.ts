import { base64urlnopad } from '@scure/base';

import type { Crypto } from '../services/crypto';

/** 21 random characters of `A-Za-z0-9_-`. */
export function randomId(crypto: Crypto): string {
  return base64urlnopad.encode(crypto.randomBytes(16)).slice(0, 21);
}
