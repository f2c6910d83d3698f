import { base32crockford } from '@scure/base';

import type { Crypto } from '../services/crypto';
import { toAsciiDigits } from '../vault/values/digits';

const CODE_BYTES = 15;
/** Crockford's base32 has no U. It reads O as 0, and I and L as 1. */
const CODE_PATTERN = /^[0-9A-TV-Z]{24}$/i;
/** Spaces, and the dashes that keyboards make of a hyphen. */
const SEPARATORS = /[\s\u2010-\u2015-]/g;

export function newLinkCode(crypto: Crypto): string {
  return base32crockford.encode(crypto.randomBytes(CODE_BYTES));
}

/** The code in what was typed or scanned. Null when it is not one. */
export function parseLinkCode(text: string): string | null {
  const code = toAsciiDigits(text).replace(SEPARATORS, '');
  return CODE_PATTERN.test(code) ? base32crockford.encode(bytesOfLinkCode(code)) : null;
}

export function bytesOfLinkCode(code: string): Uint8Array {
  return base32crockford.decode(code);
}

/** Six groups of four, on two lines so that they fit a small phone. */
export function formatLinkCode(code: string): string {
  const groups = code.match(/.{4}/g) ?? [];
  return `${groups.slice(0, 3).join('-')}\n${groups.slice(3).join('-')}`;
}
