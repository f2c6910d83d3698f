import fc from 'fast-check';

import { charactersOf } from './characters';
import { anyText } from '../../../test/arbitraries';
import { propertyRuns } from '../../../test/propertyRuns';

it('numbers the characters from one and tells look-alikes apart', () => {
  expect(charactersOf('0O l|')).toEqual([
    { text: '0', position: 1, kind: 'digit' },
    { text: 'O', position: 2, kind: 'upper' },
    { text: ' ', position: 3, kind: 'space' },
    { text: 'l', position: 4, kind: 'lower' },
    { text: '|', position: 5, kind: 'symbol' },
  ]);
});

it.each([
  ['Ł', 'upper'],
  ['ς', 'lower'],
  ['鍵', 'letter'],
  ['٧', 'digit'],
  ['\u00a0', 'space'],
  ['\r\n', 'space'],
  ['e\u0301', 'lower'],
  ['بّ', 'letter'],
  ['한'.normalize('NFD'), 'letter'],
  ['€', 'symbol'],
  ['❤️', 'symbol'],
  ['1️⃣', 'symbol'],
  ['🇵🇱', 'symbol'],
  ['👩🏽‍💻', 'symbol'],
  ['👨‍👩‍👧', 'symbol'],
  ['🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}', 'symbol'],
])('counts each %j as one character of the kind %s', (text, kind) => {
  expect(charactersOf(text + text)).toMatchObject([
    { text, kind },
    { text, kind },
  ]);
});

it('loses nothing of any value', () => {
  fc.assert(
    fc.property(anyText, (value) => {
      const texts = charactersOf(value).map((character) => character.text);
      expect(texts.join('')).toBe(value);
    }),
    propertyRuns(300),
  );
});
