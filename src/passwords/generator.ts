import { randomItems } from './randomItems';
import type { Crypto } from '../services/crypto';

export const MIN_LENGTH = 8;
export const MAX_LENGTH = 64;

export const CHARACTER_CLASSES = ['upper', 'lower', 'digits', 'symbols'] as const;
export type CharacterClass = (typeof CHARACTER_CLASSES)[number];

export interface GeneratorOptions extends Record<CharacterClass, boolean> {
  length: number;
  excludeLookAlikes: boolean;
}

export const DEFAULT_GENERATOR_OPTIONS: GeneratorOptions = {
  length: 20,
  upper: true,
  lower: true,
  digits: true,
  symbols: true,
  excludeLookAlikes: false,
};

const ALPHABETS: Record<CharacterClass, string> = {
  upper: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lower: 'abcdefghijklmnopqrstuvwxyz',
  digits: '0123456789',
  // No quotes, backslash or space: keyboards curl them, and forms escape or trim them.
  symbols: '!#$%&()*+,-./:;<=>?@[]^_{|}~',
};

const LOOK_ALIKES = /[0Oo1Il|]/g;

/** The characters that a password draws from one class. */
export function alphabetOf(name: CharacterClass, { excludeLookAlikes }: GeneratorOptions): string {
  return excludeLookAlikes ? ALPHABETS[name].replace(LOOK_ALIKES, '') : ALPHABETS[name];
}

/** Every string that holds all the chosen classes is equally likely. */
export function generatePassword(crypto: Crypto, options: GeneratorOptions): string {
  const { length } = options;
  if (!Number.isInteger(length) || length < MIN_LENGTH || length > MAX_LENGTH) {
    throw new RangeError(`A password has ${MIN_LENGTH} to ${MAX_LENGTH} characters`);
  }
  const alphabets = CHARACTER_CLASSES.filter((name) => options[name]).map((name) =>
    alphabetOf(name, options),
  );
  if (alphabets.length === 0) throw new RangeError('A password needs a character class');

  // Patching in a missing class would favour some strings, so the whole draw is repeated.
  let characters: string[];
  do {
    characters = randomItems(crypto, [...alphabets.join('')], length);
  } while (!usesEveryAlphabet(characters, alphabets));
  return characters.join('');
}

function usesEveryAlphabet(characters: string[], alphabets: string[]): boolean {
  return alphabets.every((alphabet) =>
    characters.some((character) => alphabet.includes(character)),
  );
}
