import { pbkdf2Sync, randomFillSync } from 'node:crypto';

import { argon2 } from '../../dev/standIns/argon2';
import type { Crypto } from '../../src/services/crypto';

const KEY_BYTES = 32;
const QUICK_ITERATIONS = 3;

export const nodeCrypto: Crypto = {
  randomBytes: (length) => randomFillSync(new Uint8Array(length)),
  // On this thread, because a test's fake timers would run out while another thread worked.
  pbkdf2: async (password, salt, iterations) =>
    new Uint8Array(pbkdf2Sync(password, salt, iterations, KEY_BYTES, 'sha256')),
  argon2,
  toBase64: (bytes) => Buffer.from(bytes).toString('base64'),
  fromBase64: (text) => new Uint8Array(Buffer.from(text, 'base64')),
};

/** For tests that derive many keys. It cannot open what `nodeCrypto` sealed. */
export const quickCrypto: Crypto = {
  ...nodeCrypto,
  pbkdf2: (password, salt, iterations) =>
    nodeCrypto.pbkdf2(password, salt, Math.min(iterations, QUICK_ITERATIONS)),
};
