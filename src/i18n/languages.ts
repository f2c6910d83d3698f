import { english } from './english';
import type { Direction } from '../services/system';

export interface Language {
  tag: string;
  /** In the language itself. */
  name: string;
  direction: Direction;
  /** Archivo has only Latin letters. */
  isLatin: boolean;
  /** A function, so that a language is loaded only when it is used. */
  strings(): object;
}

export const ENGLISH: Language = {
  tag: 'en',
  name: 'English',
  direction: 'ltr',
  isLatin: true,
  strings: () => english,
};

export const LANGUAGES: Language[] = [ENGLISH];
