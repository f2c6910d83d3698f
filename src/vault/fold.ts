import { toAsciiDigits } from './values/digits';

/** Variants that Unicode does not split into a base letter and a mark. */
const PLAIN_FORMS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  ʼ: "'",
  '\u0671': '\u0627', // alef wasla is alef
  '\u0649': '\u064a', // alef maksura is yeh
  '\u0640': '', // tatweel only stretches a word
};

const VARIANTS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Latin, Greek and Cyrillic accents, and Arabic vowel marks and hamzas. */
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670]/g;

/** Text without its case and accents, so that "lodz" equals "Łódź". */
export function fold(text: string): string {
  return toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(VARIANTS, (variant) => PLAIN_FORMS[variant] ?? variant);
}
