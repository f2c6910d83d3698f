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
  '\u06cc': '\u064a', // Persian yeh is yeh
  '\u06a9': '\u0643', // Persian kaf is kaf
  '\u0629': '\u0647', // teh marbuta is often typed as heh
  '\u0640': '', // tatweel only stretches a word
};

const VARIANTS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Latin, Greek and Cyrillic accents, and Arabic vowel marks and hamzas. Also what cannot be seen:
 * the selectors that give an emoji its colour, joiners and direction marks.
 */
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\ufe0e\ufe0f\p{Cf}]/gu;

const BEYOND_ASCII = /[\u0080-\uffff]/;
const HIRAGANA = /[\u3041-\u3096\u309d]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** Text without its case, accents and letter variants, so that "lodz" equals "Łódź". */
export function fold(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(VARIANTS, (variant) => PLAIN_FORMS[variant] ?? variant)
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
}
