import { dictionary } from '@zxcvbn-ts/language-common';

import { randomItems } from './randomItems';
import type { Crypto } from '../services/crypto';

export const WORD_COUNTS = { min: 5, max: 10 };
export const DEFAULT_WORD_COUNT = 6;

/** From the Electronic Frontier Foundation's list of 7,776, so each word adds 12.9 bits. */
export function generateWords(crypto: Crypto, count = DEFAULT_WORD_COUNT): string[] {
  return randomItems(crypto, dictionary['diceware-common'], count);
}
