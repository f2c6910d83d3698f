import { chacha20 } from '@noble/ciphers/chacha.js';
import { salsa20 } from '@noble/ciphers/salsa.js';
import { hexToBytes } from '@noble/ciphers/utils.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';

import { littleEndian } from '../../lib/byteReader';
import { ImportError } from '../importError';

type StreamCipher = (bytes: Uint8Array, firstBlock: number) => Uint8Array;

const SALSA20 = 2;
const CHACHA20 = 3;
const SALSA20_NONCE = 'e830094b97205d2a';
const BLOCK_BYTES = 64;
const BLOCKS_AT_ONCE = 64;

/** Passwords are encrypted a second time, with one stream. Call this for each, in the file's order. */
export function unprotectorOf(
  cipherId: Uint8Array,
  key: Uint8Array,
): (value: Uint8Array) => Uint8Array {
  const cipher = streamCipherOf(littleEndian(cipherId), key);
  let stream: Uint8Array = new Uint8Array(0);
  let used = 0;
  let nextBlock = 0;

  function nextByte(): number {
    if (used === stream.length) {
      stream = cipher(new Uint8Array(BLOCKS_AT_ONCE * BLOCK_BYTES), nextBlock);
      nextBlock += BLOCKS_AT_ONCE;
      used = 0;
    }
    used += 1;
    return stream[used - 1] ?? 0;
  }

  return (value) => value.map((byte) => byte ^ nextByte());
}

function streamCipherOf(id: number, key: Uint8Array): StreamCipher {
  if (id === SALSA20) {
    const [hash, nonce] = [sha256(key), hexToBytes(SALSA20_NONCE)];
    return (bytes, firstBlock) => salsa20(hash, nonce, bytes, undefined, firstBlock);
  }
  if (id !== CHACHA20) throw new ImportError('keePassUnsupported');
  const hash = sha512(key);
  return (bytes, firstBlock) =>
    chacha20(hash.slice(0, 32), hash.slice(32, 44), bytes, undefined, firstBlock);
}
