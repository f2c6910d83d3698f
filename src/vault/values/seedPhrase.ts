import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import type { Field } from '../model/entry';

/** Only ever a doubt: Electrum, SLIP-39 and Monero have other lists, lengths and checksums. */
export type SeedDoubt =
  | { kind: 'unlisted'; positions: number[] }
  | { kind: 'length'; length: number }
  | { kind: 'checksum' };

const BIP39_LENGTHS = [12, 15, 18, 21, 24];
const LISTED_WORDS = new Set(wordlist);

/** Where a phrase is kept in an entry that has no field for one. */
const GENERAL_ROLES = [undefined, 'secret', 'recoveryCodes'];

const NUMBERED_WORD = /[#(]?(\d{1,2})[.):-]?\s*([\p{L}\p{M}]+)[,;.]?/gu;
const LIST_NUMBER = /^[#(]?\d{1,2}[.):]$/;

/** Without the role, only a phrase that passes its checksum counts. */
export function isSeedPhrase({
  kind,
  role,
  value,
}: Pick<Field, 'kind' | 'role' | 'value'>): boolean {
  if (role === 'seedPhrase') return !hasUnclearNumbers(value);
  if (kind === 'password' || !GENERAL_ROLES.includes(role)) return false;
  return validateMnemonic(seedWords(value).join(' '), wordlist);
}

/** The words in order. Capitals and commas are dropped only where all are words of the list. */
export function seedWords(text: string): string[] {
  const typed =
    numberedWords(text) ?? text.split(/\s+/).filter((word) => word && !LIST_NUMBER.test(word));
  const plain = typed.flatMap(plainWords);
  return plain.length > 0 && plain.every(isListed) ? plain : typed;
}

export function seedDoubt(text: string): SeedDoubt | null {
  const words = seedWords(text).map((word) => plainWords(word).join());
  const { length } = words;
  if (length === 0) return null;

  const hasUsualLength = BIP39_LENGTHS.includes(length);
  const positions = words.flatMap((word, index) => {
    const isHalfTyped = !hasUsualLength && index === length - 1 && startsListedWord(word);
    return isListed(word) || isHalfTyped ? [] : index + 1;
  });
  if (positions.length > 0) return { kind: 'unlisted', positions };
  if (!hasUsualLength) return { kind: 'length', length };
  return validateMnemonic(words.join(' '), wordlist) ? null : { kind: 'checksum' };
}

/** A grid would number such a list anew, perhaps in another order, so it shows as it was typed. */
function hasUnclearNumbers(text: string): boolean {
  return !numberedWords(text) && text.split(/\s+/).some((word) => LIST_NUMBER.test(word));
}

/** Goes by the numbers, since a list in two columns is pasted as 1, 7, 2, 8 and so on. */
function numberedWords(text: string): string[] | null {
  if (text.replace(NUMBERED_WORD, '').trim() !== '') return null;
  const items = Array.from(text.matchAll(NUMBERED_WORD), ([, number, word = '']) => ({
    number: Number(number),
    word,
  })).sort((a, b) => a.number - b.number);
  const countsFromOne = items.every(({ number }, index) => number === index + 1);
  return countsFromOne ? items.map(({ word }) => word) : null;
}

function plainWords(text: string): string[] {
  return text.toLowerCase().match(/[^,;\p{Cf}]+/gu) ?? [];
}

function isListed(word: string): boolean {
  return LISTED_WORDS.has(word);
}

function startsListedWord(start: string): boolean {
  return wordlist.some((word) => word.startsWith(start));
}
