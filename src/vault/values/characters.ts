export type CharacterKind = 'digit' | 'upper' | 'lower' | 'letter' | 'space' | 'symbol';

export interface Character {
  text: string;
  /** Counted from 1, as people are asked for them. */
  position: number;
  /** `letter` is for scripts without case. */
  kind: CharacterKind;
}

/**
 * A line break, a flag, or any code point with what attaches to it: marks, skin tones, emoji tags,
 * the rest of a Hangul syllable, and joined emoji. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER =
  /\r\n|(?:\p{Regional_Indicator}{2}|.)(?:[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}\u1160-\u11ff\u200c]|\u200d\p{Extended_Pictographic}?)*/gsu;

/** The first that matches. A keycap emoji starts with a digit, but cannot be typed as one. */
const KINDS: [CharacterKind, RegExp][] = [
  ['symbol', /\u20e3/],
  ['digit', /^\p{Nd}/u],
  ['upper', /^\p{Lu}/u],
  ['lower', /^\p{Ll}/u],
  ['letter', /^\p{L}/u],
  ['space', /^\s/],
];

/** The characters of a value as a person would count them. */
export function charactersOf(value: string): Character[] {
  return (value.match(CHARACTER) ?? []).map((text, index) => ({
    text,
    position: index + 1,
    kind: KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'symbol',
  }));
}
