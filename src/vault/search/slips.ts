import type { TermList } from './termList';

/** With one slip, a shorter word could be almost any other. One this short must be a whole word. */
const MIN_LETTERS = 4;
/** Anything longer was pasted, not typed. */
const MAX_LETTERS = 40;

const ONLY_LETTERS = /^[\p{L}\p{M}]+$/u;
/** Folding parts a kana from its voicing mark, and the two are still one letter. */
const ANY_LETTER = '.[\u3099\u309a]?';
const EACH_LETTER = new RegExp(ANY_LETTER, 'gu');
/** Latin, Greek, Cyrillic and Arabic. Japanese has no spaces, so a word can start anywhere in it. */
const SPACED_LETTER = '[a-z\u0370-\u06ff]';

/**
 * The terms that start like the word, but for one slip of the finger. A word with a digit has
 * none, since a number that is nearly right is another number.
 */
export function termsOneSlipFrom(word: string, list: TermList): string[] {
  const letters = word.match(EACH_LETTER) ?? [];
  const { length } = letters;
  if (length < MIN_LETTERS || length > MAX_LETTERS || !ONLY_LETTERS.test(word)) return [];

  // One slip leaves one end of the word whole, which rules most terms out at little cost.
  const middle = Math.floor(length / 2);
  const withStart = list.termsHolding(letters.slice(0, middle).join(''));
  const withEnd = list.termsHolding(letters.slice(middle + 1).join(''));
  const candidates = withStart.concat(withEnd).filter((term) => !term.includes(word));
  if (candidates.length === 0) return [];

  const pattern = patternFor(letters);
  return [...new Set(candidates)].filter((term) => pattern.test(term));
}

function patternFor(letters: string[]): RegExp {
  const meant = letters.flatMap((letter, place) => {
    const before = letters.slice(0, place).join('');
    const next = letters[place + 1] ?? '';
    const rest = letters.slice(place + 2).join('');
    return [
      before + ANY_LETTER + next + rest, // The letter is wrong.
      before + ANY_LETTER + letter + next + rest, // One is missing before it.
      before + next + rest, // It is one too many.
      before + next + letter + rest, // It is swapped with the next.
    ];
  });
  const ending = letters.length === MIN_LETTERS ? `(?!${SPACED_LETTER})` : '';
  return new RegExp(`(?<!${SPACED_LETTER})(?:${meant.join('|')})${ending}`, 'u');
}
