import { chacha20 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { cbc } from '@noble/ciphers/webcrypto.js';
import { hmac, sha256, sha512 } from '@noble/hashes/webcrypto.js';

import { OUTER, readerOf, type Header } from './header';
import { joinBytes } from '../../lib/pieces';
import { uint32 } from '../../lib/zip/fields';
import { damaged, ImportError } from '../importError';

const AES = '31c1f2e6bf714350be5805216afc5aff';
const CHACHA20 = 'd6038a2b8b6f4cb5a524339a31dbb59a';
const IV_BYTES = { [AES]: 16, [CHACHA20]: 12 };
const HASH_BYTES = 32;
/** The header is signed as the block with the highest number. */
const HEADER_INDEX = new Uint8Array(8).fill(0xff);

/** Checks all that can be checked without the key. */
export async function checkHeader(header: Header, body: Uint8Array): Promise<void> {
  const hash = body.subarray(0, HASH_BYTES);
  if (header.version === 4 && !equalBytes(hash, await sha256(header.bytes))) damaged();
  const cipher = cipherOf(header);
  if (cipher !== AES && cipher !== CHACHA20) throw new ImportError('keePassUnsupported');
  if (header.one(OUTER.iv).length !== IV_BYTES[cipher]) damaged();
}

/** Decrypts and checks what follows the header. Null when the key is wrong. */
export function openPayload(
  header: Header,
  body: Uint8Array,
  derivedKey: Uint8Array,
): Promise<Uint8Array | null> {
  const seeded = concatBytes(header.one(OUTER.masterSeed), derivedKey);
  return (header.version === 3 ? openVersion3 : openVersion4)(header, body, seeded);
}

/** The header's hash and signature, and then signed blocks of ciphertext. An empty one ends them. */
async function openVersion4(
  header: Header,
  body: Uint8Array,
  seeded: Uint8Array,
): Promise<Uint8Array | null> {
  const signingKey = await sha512(concatBytes(seeded, Uint8Array.of(1)));
  const sign = async (index: Uint8Array, message: Uint8Array): Promise<Uint8Array> =>
    hmac(sha256, await sha512(concatBytes(index, signingKey)), message);

  const reader = readerOf(body);
  reader.skip(HASH_BYTES);
  if (!equalBytes(reader.bytes(HASH_BYTES), await sign(HEADER_INDEX, header.bytes))) return null;

  const blocks: Uint8Array[] = [];
  while (blocks.at(-1)?.length !== 0) {
    const index = concatBytes(uint32(blocks.length), uint32(0));
    const signature = reader.bytes(HASH_BYTES);
    const block = reader.bytes(reader.number(4));
    const signed = concatBytes(index, uint32(block.length), block);
    if (!equalBytes(signature, await sign(index, signed))) damaged();
    blocks.push(block);
  }
  return decrypt(header, await sha256(seeded), joinBytes(blocks));
}

/** Known bytes that prove the key, and then hashed blocks, all encrypted. An empty one ends them. */
async function openVersion3(
  header: Header,
  body: Uint8Array,
  seeded: Uint8Array,
): Promise<Uint8Array | null> {
  const key = await sha256(seeded);
  const startBytes = header.one(OUTER.startBytes);
  // Decrypting could not tell a wrong key from a file that was cut off.
  const expected = (await encrypt(header, key, startBytes)).subarray(0, startBytes.length);
  if (!equalBytes(expected, readerOf(body).bytes(startBytes.length))) return null;

  const reader = readerOf(await decrypt(header, key, body.slice()));
  reader.skip(startBytes.length);
  const blocks: Uint8Array[] = [];
  while (blocks.at(-1)?.length !== 0) {
    if (reader.number(4) !== blocks.length) damaged();
    const hash = reader.bytes(HASH_BYTES);
    const block = reader.bytes(reader.number(4)).slice();
    if (block.length > 0 && !equalBytes(hash, await sha256(block))) damaged();
    blocks.push(block);
  }
  return joinBytes(blocks);
}

function cipherOf(header: Header): string {
  return bytesToHex(header.one(OUTER.cipher));
}

async function encrypt(header: Header, key: Uint8Array, bytes: Uint8Array): Promise<Uint8Array> {
  const iv = header.one(OUTER.iv);
  return cipherOf(header) === AES ? cbc(key, iv).encrypt(bytes) : chacha20(key, iv, bytes);
}

async function decrypt(header: Header, key: Uint8Array, bytes: Uint8Array): Promise<Uint8Array> {
  const iv = header.one(OUTER.iv);
  return cipherOf(header) === AES
    ? cbc(key, iv).decrypt(bytes).catch(damaged)
    : chacha20(key, iv, bytes);
}
