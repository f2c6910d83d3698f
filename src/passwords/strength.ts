import { isCommonPassword } from './common';

export type Rating = 'weak' | 'fair' | 'strong';

export interface Strength {
  /** Length × log2(pool size), unrounded. Round it down for show, or 49.6 reads as a weak 50. */
  bits: number;
  rating: Rating;
  /** A common value is weak whatever its bits. */
  isCommon: boolean;
}

const FAIR_BITS = 50;
const STRONG_BITS = 80;

/** Letters beyond ASCII count as one more alphabet, about the size of the Arabic or Cyrillic. */
const OTHER_ALPHABET_SIZE = 30;

const POOLS = [
  { pattern: /[a-z]/, size: 26 },
  { pattern: /[A-Z]/, size: 26 },
  { pattern: /\p{Nd}/u, size: 10 },
  { pattern: /[^\p{L}\p{M}\p{Nd}]/u, size: 33 },
  { pattern: /(?![a-z])[\p{Ll}\p{Lm}\p{Lo}\p{M}]/u, size: OTHER_ALPHABET_SIZE },
  { pattern: /(?![A-Z])[\p{Lu}\p{Lt}]/u, size: OTHER_ALPHABET_SIZE },
];

export function strengthOf(value: string): Strength {
  const text = value.normalize('NFC');
  const bits = bitsOf(text);
  const isCommon = isCommonPassword(text);
  return { bits, rating: isCommon ? 'weak' : ratingOf(bits), isCommon };
}

function bitsOf(text: string): number {
  if (text === '') return 0;
  const pool = POOLS.reduce((sum, { pattern, size }) => (pattern.test(text) ? sum + size : sum), 0);
  return Array.from(text).length * Math.log2(pool);
}

function ratingOf(bits: number): Rating {
  if (bits < FAIR_BITS) return 'weak';
  return bits < STRONG_BITS ? 'fair' : 'strong';
}
