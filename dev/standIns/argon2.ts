import { argon2d, argon2id } from 'hash-wasm';

import type { Crypto } from '../../src/services/crypto';

/** Neither a browser nor Node 20 has Argon2 of its own. */
export const argon2: Crypto['argon2'] = (password, { variant, salt, kibibytes, passes, lanes }) =>
  (variant === 'argon2d' ? argon2d : argon2id)({
    password,
    salt,
    memorySize: kibibytes,
    iterations: passes,
    parallelism: lanes,
    hashLength: 32,
    outputType: 'binary',
  });
