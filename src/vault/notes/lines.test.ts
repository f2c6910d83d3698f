import fc from 'fast-check';

import { joinLines, parseLines, shownLines } from './lines';

it.each([
  ['# The house', 'heading', 'The house'],
  ['- Deeds', 'bullet', 'Deeds'],
  ['• Deeds', 'bullet', 'Deeds'],
  ['  - Deeds', 'bullet', 'Deeds'],
  ['3. Call Tom', 'numbered', 'Call Tom'],
  ['- [ ] Milk', 'checkbox', 'Milk'],
  ['- [x] a*b*c', 'checkbox', 'a*b*c'],
])('reads "%s" as a %s', (source, kind, text) => {
  expect(shownLines(source)).toMatchObject([{ kind, text }]);
});

it.each(['a*b*c', '#1234', '# 4821', '-5', '1.5', '* 73 #', '4821. Then OK', '[x] y', '  _a_'])(
  'leaves "%s" as it is',
  (text) => {
    expect(shownLines(text)).toMatchObject([{ kind: 'plain', text }]);
  },
);

it('keeps the numbers that were typed', () => {
  expect(shownLines('007. a\n3) b').map(({ marker }) => marker)).toEqual(['007. ', '3) ']);
});

it('reads Windows line breaks', () => {
  expect(shownLines('# A\r\nb').map(({ text }) => text)).toEqual(['A', 'b']);
});

it('loses no character between parsing and joining', () => {
  const unit = fc.constantFrom('# ', '- ', '[x] ', '[ ] ', '1. ', ' ', '\n', '\r', 'a', '😀');
  fc.assert(
    fc.property(fc.string({ unit }), (note) => {
      expect(joinLines(parseLines(note))).toBe(note);
    }),
  );
});
