import { DEFAULT_GENERATOR_OPTIONS, generatePassword, type GeneratorOptions } from './generator';
import { generatePin, PIN_LENGTHS } from './pins';
import { DEFAULT_WORD_COUNT, generateWords } from './words';
import type { Crypto } from '../services/crypto';

export const GENERATOR_MODES = ['characters', 'pin', 'words'] as const;
export type GeneratorMode = (typeof GENERATOR_MODES)[number];

/** What to generate. Each mode keeps its options while another is in use. */
export interface Recipe {
  mode: GeneratorMode;
  characters: GeneratorOptions;
  pinLength: number;
  wordCount: number;
  hyphens: boolean;
}

export function defaultRecipe(mode: GeneratorMode): Recipe {
  return {
    mode,
    characters: DEFAULT_GENERATOR_OPTIONS,
    pinLength: PIN_LENGTHS.min,
    wordCount: DEFAULT_WORD_COUNT,
    hyphens: true,
  };
}

export function generateFrom(crypto: Crypto, recipe: Recipe): string {
  switch (recipe.mode) {
    case 'characters':
      return generatePassword(crypto, recipe.characters);
    case 'pin':
      return generatePin(crypto, recipe.pinLength);
    case 'words':
      return generateWords(crypto, recipe.wordCount).join(recipe.hyphens ? '-' : ' ');
  }
}
