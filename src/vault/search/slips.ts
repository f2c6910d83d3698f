import type { TermList } from './termList';

/** With one slip, a shorter word could be almost any other. */
const MIN_LETTERS = 3;
/** A word up to this long must match a whole word, and not only its start. */
const SHORT_WORD_LETTERS = 4;
/** Anything longer was pasted, not typed. */
const MAX_LETTERS = 40;

/** One digit before a letter is a slip. A number that is nearly right is another number. */
const WORD = /^(?:[\p{L}\p{M}]*\d)?[\p{L}\p{M}]+$/u;
/** Folding parts a kana from its voicing mark, and the two are still one letter. */
const ANY_LETTER = '.[\u3099\u309a]?';
const EACH_LETTER = new RegExp(ANY_LETTER, 'gu');
/** Latin, Greek, Cyrillic and Arabic. Japanese has no spaces, so a word can start anywhere in it. */
const SPACED_LETTER = '[a-z\u0370-\u06ff]';
/** The Arabic "al", which is joined to its word. */
const ARTICLE = '\u0627\u0644';

/** The numbers of the entries that have the word, but for one slip of the finger. */
export function numbersOneSlipFrom(word: string, list: TermList): number[] {
  if (word.length < MIN_LETTERS || word.length > MAX_LETTERS || !WORD.test(word)) return [];
  const misspelt = termsOneSlipFrom(word, list).flatMap((term) => list.numbersOf(term));
  return misspelt.concat(numbersWithSpaceIn(word, list));
}

/** Those that have the start of the word as one term, and another that begins with the rest. */
function numbersWithSpaceIn(word: string, list: TermList): number[] {
  const places = Array.from({ length: word.length - 1 }, (_, index) => index + 1);
  return places.flatMap((place) => {
    const withStart = list.numbersOf(word.slice(0, place));
    if (withStart.length === 0) return [];

    const rest = word.slice(place);
    const terms = list.termsHolding(rest).filter((term) => term.startsWith(rest));
    const withRest = new Set(terms.flatMap((term) => list.numbersOf(term)));
    return withStart.filter((number) => withRest.has(number));
  });
}

/** The terms that start like the word, but for one letter. */
function termsOneSlipFrom(word: string, list: TermList): string[] {
  const letters = word.match(EACH_LETTER) ?? [];
  const { length } = letters;
  if (length < MIN_LETTERS) return [];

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
    const missing = before + ANY_LETTER + letter + next + rest;
    const swapped = before + next + letter + rest;
    const wrong = before + ANY_LETTER + next + rest;
    const extra = before + next + rest;
    // The shortest words need all their letters, or "pin" would find "Bin".
    return letters.length === MIN_LETTERS ? [missing, swapped] : [missing, swapped, wrong, extra];
  });
  const ending = letters.length <= SHORT_WORD_LETTERS ? `(?!${SPACED_LETTER})` : '';
  return new RegExp(`(?<!${SPACED_LETTER})(?:${ARTICLE})?(?:${meant.join('|')})${ending}`, 'u');
}
