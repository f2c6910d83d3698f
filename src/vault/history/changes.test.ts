import { changesBetween } from './changes';
import { makeEntry, makeField } from '../../../test/entries';

const field = makeField({ value: '4821' });
const entry = makeEntry({ title: 'Safe', fields: [field] });

function withField(changes) {
  return { ...entry, fields: [{ ...field, ...changes }] };
}

it('reports a new title', () => {
  expect(changesBetween(entry, { ...entry, title: 'Locker' })).toEqual([
    { kind: 'title', title: 'Locker' },
  ]);
});

it('reports a new category', () => {
  expect(changesBetween(entry, { ...entry, category: 'pin' })).toEqual([
    { kind: 'category', template: 'pin' },
  ]);
});

it.each([{ value: '9999' }, { label: 'Code' }, { kind: 'pin' }])(
  'reports a field that now has %j',
  (changes) => {
    expect(changesBetween(entry, withField(changes))).toMatchObject([
      { kind: 'changed', field: changes },
    ]);
  },
);

it('reports a new field as added', () => {
  expect(changesBetween({ ...entry, fields: [] }, entry)).toEqual([{ kind: 'added', field }]);
});

it('reports a field that was filled in as added', () => {
  expect(changesBetween(withField({ value: '' }), entry)).toEqual([{ kind: 'added', field }]);
});

it('reports a missing field as removed', () => {
  expect(changesBetween(entry, { ...entry, fields: [] })).toEqual([{ kind: 'removed', field }]);
});

it('reports a field that was cleared as removed', () => {
  expect(changesBetween(entry, withField({ value: '' }))).toEqual([{ kind: 'removed', field }]);
});

it('reports nothing for a star, a tick or a move', () => {
  const marked = { ...withField({ usedCodes: ['4821'], order: 3 }), favorite: true };

  expect(changesBetween(entry, marked)).toEqual([]);
});

describe("a card's colour", () => {
  const card = { ...entry, category: 'card' };

  it('is reported when it is new', () => {
    expect(changesBetween(card, { ...card, color: 'red' })).toEqual([
      { kind: 'color', color: 'red' },
    ]);
  });

  it.each(['blue', 'gold'])('is not reported when %s looks the same as none', (color) => {
    expect(changesBetween(card, { ...card, color })).toEqual([]);
  });
});
