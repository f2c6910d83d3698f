import { fold } from '../fold';

/** Symbols such as + and emoji are no punctuation, and stay. A minus sign is a dash. */
const PUNCTUATION = /[\p{P}\u2212]/gu;
/** Numbers are typed without their gaps, and so is Japanese. A line break is no gap. */
const GAPS = /([\d\u3040-\u9fff]) +| (?=[\d\u3040-\u9fff])/g;

/** Most distinct terms have a digit. They are kept apart, so that other words can pass them by. */
export type TermKind = 'withDigits' | 'withoutDigits';

export function kindOf(word: string): TermKind {
  return /\d/.test(word) ? 'withDigits' : 'withoutDigits';
}

/**
 * The pieces in which a query's words are looked for. They come from each text as it is written,
 * and again without its punctuation and gaps. None reaches across two texts.
 */
export function termsOf(texts: string[]): Record<TermKind, Set<string>> {
  const written = fold(texts.join('\n'));
  const bare = written.replace(PUNCTUATION, '').replace(GAPS, '$1');
  return {
    withDigits: new Set(bare.split(/\s+/).filter((term) => kindOf(term) === 'withDigits')),
    withoutDigits: new Set(`${written}\n${bare}`.match(/[^\s\d]+/g)),
  };
}

/** Punctuation counts only in a query that has nothing else. */
export function wordsOf(query: string): string[] {
  const written = fold(query);
  return written.replace(PUNCTUATION, '').match(/\S+/g) ?? written.match(/\S+/g) ?? [];
}
