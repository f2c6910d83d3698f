import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford, base64urlnopad } from '@scure/base';

import { KEY_BYTES } from '../security/aes';
import type { VaultKey } from '../security/vaultKey';
import type { Crypto } from '../services/crypto';
import { toAsciiDigits } from '../vault/values/digits';

const LINK_CODE_BYTES = 15;
const RESCUE_CODE_BYTES = 20;
/** Crockford's base32 has no U. It reads O as 0, and I and L as 1. */
const CODE_PATTERN = /^([0-9A-TV-Z]{24}|[0-9A-TV-Z]{32})$/i;
/** Spaces, and the dashes that keyboards make of a hyphen. */
const SEPARATORS = /[\s\u2010-\u2015-]/g;

export function newLinkCode(crypto: Crypto): string {
  return base32crockford.encode(crypto.randomBytes(LINK_CODE_BYTES));
}

/** Every linked device works out the same one, and a new vault ID voids it. */
export function rescueCodeOf(key: VaultKey, vaultId: string): string {
  const [salt, info] = [utf8ToBytes(vaultId), utf8ToBytes('rescueCode|1')];
  return base32crockford.encode(hkdf(sha256, key.bytes(), salt, info, RESCUE_CODE_BYTES));
}

/** The link code or rescue code in what was typed or scanned. Null when it is neither. */
export function parseCode(text: string): string | null {
  const code = toAsciiDigits(text).replace(SEPARATORS, '');
  return CODE_PATTERN.test(code) ? base32crockford.encode(base32crockford.decode(code)) : null;
}

export function isRescueCode(code: string): boolean {
  return base32crockford.decode(code).length === RESCUE_CODE_BYTES;
}

/** Where the code's invitation is on the server, and how it is sealed. */
export interface CodeKeys {
  /** The server sees it, and cannot work out the key from it. */
  id: string;
  key: Uint8Array;
  associatedData: string;
}

export function keysOfCode(code: string): CodeKeys {
  // The protocol calls the invitation of a link code a pairing.
  const name = isRescueCode(code) ? 'rescue' : 'pairing';
  const derive = (info: string): Uint8Array =>
    hkdf(sha256, base32crockford.decode(code), undefined, utf8ToBytes(info), KEY_BYTES);
  return {
    id: base64urlnopad.encode(derive(`${name}Id|1`)),
    key: derive(`${name}Key|1`),
    associatedData: `${name}|1`,
  };
}

/** Groups of four, on two lines so that they fit a small phone. */
export function formatCode(code: string): string {
  const groups = code.match(/.{4}/g) ?? [];
  const half = groups.length / 2;
  return `${groups.slice(0, half).join('-')}\n${groups.slice(half).join('-')}`;
}
