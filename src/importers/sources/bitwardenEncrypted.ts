import { clean, concatBytes, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { cbc } from '@noble/ciphers/webcrypto.js';
import { expand } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import * as platform from '@noble/hashes/webcrypto.js';

import { decodeBase64 } from '../../lib/base64';
import { KEY_BYTES } from '../../security/aes';
import { MAX_ITERATIONS } from '../../security/passwordKey';
import type { Crypto } from '../../services/crypto';
import { checkedArgon2 } from '../formats/argon2';
import { text, type Node } from '../formats/json';
import { damaged, ImportError } from '../importError';

interface Encrypted {
  iv: Uint8Array;
  ciphertext: Uint8Array;
  mac: Uint8Array;
}

const ARGON2 = '1';
/** Bitwarden's mark for AES-256-CBC with HMAC-SHA256. */
const CIPHER_PREFIX = '2.';

/** The JSON inside a password-protected export. */
export async function decryptBitwarden(
  file: Node,
  crypto: Crypto,
  password?: string,
): Promise<Uint8Array> {
  if (!file.passwordProtected) throw new ImportError('accountLocked');
  const derive = derivationOf(file, crypto);
  const check = parseEncrypted(text(file.encKeyValidation_DO_NOT_EDIT), crypto);
  const data = parseEncrypted(text(file.data), crypto);
  if (password === undefined) throw new ImportError('needsPassword');
  if (password === '') throw new ImportError('wrongPassword');

  // Bitwarden does not normalise the password.
  const key = await derive(utf8ToBytes(password));
  const cipherKey = expand(sha256, key, utf8ToBytes('enc'), KEY_BYTES);
  const macKey = expand(sha256, key, utf8ToBytes('mac'), KEY_BYTES);
  try {
    if (!(await isAuthentic(check, macKey))) throw new ImportError('wrongPassword');
    if (!(await isAuthentic(data, macKey))) throw new ImportError('damaged');
    return await cbc(cipherKey, data.iv).decrypt(data.ciphertext).catch(damaged);
  } finally {
    clean(key, cipherKey, macKey);
  }
}

function derivationOf(file: Node, crypto: Crypto): (password: Uint8Array) => Promise<Uint8Array> {
  // Bitwarden uses the salt's base64 text without decoding it.
  const salt = utf8ToBytes(text(file.salt));
  const iterations = Number(text(file.kdfIterations));
  if (text(file.kdfType) === ARGON2) {
    return checkedArgon2(crypto, {
      variant: 'argon2id',
      salt: sha256(salt),
      kibibytes: Number(text(file.kdfMemory)) * 1024,
      passes: iterations,
      lanes: Number(text(file.kdfParallelism)),
    });
  }
  if (!Number.isInteger(iterations) || iterations < 1 || iterations > MAX_ITERATIONS) {
    throw new ImportError('damaged');
  }
  return (password) => crypto.pbkdf2(password, salt, iterations);
}

function parseEncrypted(encoded: string, crypto: Crypto): Encrypted {
  if (!encoded.startsWith(CIPHER_PREFIX)) throw new ImportError('damaged');
  const parts = encoded.slice(CIPHER_PREFIX.length).split('|', 3);
  const [iv, ciphertext, mac] = parts.map((part) => decodeBase64(crypto, part));
  if (!iv || !ciphertext || !mac) throw new ImportError('damaged');
  return { iv, ciphertext, mac };
}

async function isAuthentic({ iv, ciphertext, mac }: Encrypted, key: Uint8Array): Promise<boolean> {
  return equalBytes(await platform.hmac(platform.sha256, key, concatBytes(iv, ciphertext)), mac);
}
