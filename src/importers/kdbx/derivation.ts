import { bytesToHex, bytesToUtf8, concatBytes } from '@noble/ciphers/utils.js';
import { cbc } from '@noble/ciphers/webcrypto.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { OUTER, readerOf, type Header } from './header';
import { littleEndian } from '../../lib/byteReader';
import { forEachInSlices } from '../../lib/slices';
import { KEY_BYTES } from '../../security/aes';
import type { Crypto } from '../../services/crypto';
import { checkedArgon2 } from '../formats/argon2';
import { damaged, ImportError } from '../importError';

type Derivation = (compositeKey: Uint8Array) => Promise<Uint8Array>;

const METHODS = new Map([
  ['c9d9f39a628a4460bf740d08c18a4fea', 'aes'],
  ['7c02bb8279a74ac0927d114a00648238', 'aes'],
  ['ef636ddf8c29444b91f7a9a403e30a0c', 'argon2d'],
  ['9e298b1956db4773b23dfc3ec6f0a1e6', 'argon2id'],
] as [string, 'aes' | 'argon2d' | 'argon2id'][]);

/** The phone's Argon2 ignores the version, so an older one would look like a wrong password. */
const ARGON2_VERSION = 0x13;
const BLOCK_BYTES = 16;
const ROUNDS_AT_ONCE = 65_536;
const MAX_AES_ROUNDS = 300_000_000;

/** The file's way to its key. What it asks for is checked before any work is done. */
export function derivationOf(header: Header, crypto: Crypto): Derivation {
  if (header.version === 3) {
    return checkedAes(header.one(OUTER.aesSeed), littleEndian(header.one(OUTER.aesRounds)));
  }
  const settings = readDictionary(header.one(OUTER.derivation));
  const bytes = (name: string): Uint8Array => settings.get(name) ?? damaged();
  const number = (name: string): number => littleEndian(bytes(name));

  const variant = METHODS.get(bytesToHex(bytes('$UUID')));
  if (variant === 'aes') return checkedAes(bytes('S'), number('R'));
  const hasExtraSecret = settings.get('K')?.length || settings.get('A')?.length;
  if (!variant || number('V') !== ARGON2_VERSION || hasExtraSecret) {
    throw new ImportError('keePassUnsupported');
  }
  return checkedArgon2(crypto, {
    variant,
    salt: bytes('S'),
    kibibytes: Math.floor(number('M') / 1024),
    passes: number('I'),
    lanes: number('P'),
  });
}

function readDictionary(bytes: Uint8Array): Map<string, Uint8Array> {
  const reader = readerOf(bytes);
  const settings = new Map<string, Uint8Array>();
  reader.skip(2); // The version
  // Each setting starts with its type, and a zero ends them.
  while (reader.number(1) !== 0) {
    const name = bytesToUtf8(reader.bytes(reader.number(4)));
    settings.set(name, reader.bytes(reader.number(4)).slice());
  }
  return settings;
}

function checkedAes(seed: Uint8Array, rounds: number): Derivation {
  if (seed.length !== KEY_BYTES) damaged();
  if (rounds > MAX_AES_ROUNDS) throw new ImportError('tooMuchWork');
  return async (key) => {
    const left = await encryptRepeatedly(key.slice(0, BLOCK_BYTES), seed, rounds);
    const right = await encryptRepeatedly(key.slice(BLOCK_BYTES), seed, rounds);
    return sha256(concatBytes(left, right));
  };
}

/** CBC over zeros encrypts its IV again for each block, so the platform's AES does the rounds. */
async function encryptRepeatedly(
  start: Uint8Array,
  seed: Uint8Array,
  rounds: number,
): Promise<Uint8Array> {
  const steps = Array.from({ length: Math.ceil(rounds / ROUNDS_AT_ONCE) }, (_, step) =>
    Math.min(ROUNDS_AT_ONCE, rounds - step * ROUNDS_AT_ONCE),
  );
  let block = start;
  await forEachInSlices(steps, async (count) => {
    const blocks = await cbc(seed, block).encrypt(new Uint8Array(count * BLOCK_BYTES));
    block = blocks.slice((count - 1) * BLOCK_BYTES, count * BLOCK_BYTES);
  });
  return block;
}
