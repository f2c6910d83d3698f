import { base64 } from '@scure/base';

import type { Crypto } from '../../src/services/crypto';
import { argon2 } from '../standIns/argon2';

const KEY_BITS = 256;

export const webCrypto: Crypto = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  async pbkdf2(password, salt, iterations) {
    const key = await crypto.subtle.importKey('raw', password.slice(), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, KEY_BITS));
  },
  argon2,
  toBase64: base64.encode,
  fromBase64: base64.decode,
};
