import { boxesOf, withBoxSet } from './checkboxes';
import { makeEntry, roleField } from '../../../test/entries';

/** Ticks a line of the text that was on screen, in the text that is stored by then. */
function tick(seen: string, line: number, stored = seen) {
  const note = roleField('note', stored);
  const { key } = boxesOf({ ...note, value: seen }).find(({ lineIndex }) => lineIndex === line);
  return withBoxSet(makeEntry({ fields: [note] }), note.id, key, true).fields[0].value;
}

const [TOM, ANNA] = ['Tom\n- [ ] Visa', 'Anna\n- [ ] Visa'];

it('changes one character', () => {
  expect(tick('a \r\n  - [ ] b [ ] \r\n', 1)).toBe('a \r\n  - [x] b [ ] \r\n');
});

it('tells boxes with the same words apart', () => {
  expect(tick('- [ ] Visa\n- [ ] Visa', 1)).toBe('- [ ] Visa\n- [x] Visa');
});

it('follows a line that has moved', () => {
  expect(tick('- [ ] Milk', 0, '- [ ] Car\n- [ ] Milk')).toBe('- [ ] Car\n- [x] Milk');
});

it.each([
  ['the line was reworded', TOM, 'Tom\n- [ ] Ticket'],
  ['one of two alike is gone', `${TOM}\n${ANNA}`, ANNA],
  ['two alike have swapped places', `${TOM}\n${ANNA}`, `${ANNA}\n${TOM}`],
])('ticks nothing when %s', (_, seen, stored) => {
  expect(tick(seen, 1, stored)).toBe(stored);
});

it('sees no box in a value that is no note', () => {
  expect(boxesOf(roleField('password', '- [x] a'))).toEqual([]);
});
