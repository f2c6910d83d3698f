import { planRenaming, retagged } from './retag';
import { makeEntry, makeField, roleField } from '../../../test/entries';
import { tagsOf, tagUses } from '../tags';

const retag = (entry, tags) =>
  retagged(entry, tags, new Date(), () => ({ id: 'new', label: 'Tags' }));
const manyFields = (length, value = 'x') => Array.from({ length }, () => makeField({ value }));

it('drops the field with its last tag', () => {
  const entry = makeEntry({ fields: [roleField('tags', 'Tom')] });

  expect(retag(entry, []).fields).toEqual([]);
});

it('leaves tags alone that another client has hidden', () => {
  const entry = makeEntry({ fields: [roleField('tags', 'Secret', { hidden: true })] });

  expect(retag(entry, ['Tom']).fields).toMatchObject([entry.fields[0], { value: 'Tom', order: 1 }]);
});

it.each([
  ['tooManyFields', manyFields(100), 'Tom'],
  ['tagsTooLong', [], 'x'.repeat(10_001)],
  ['entryTooLarge', manyFields(24, 'x'.repeat(10_000)), 'x'.repeat(5000)],
])('refuses with %s', (limit, fields, tag) => {
  expect(() => retag(makeEntry({ fields }), [tag])).toThrow(limit);
});

it('adds a tag to an entry whose hundredth field holds its tags', () => {
  const entry = makeEntry({ fields: [...manyFields(99), roleField('tags', 'Tom')] });

  expect(tagsOf(retag(entry, ['Tom', 'Anna']))).toEqual(['Tom', 'Anna']);
});

it('takes a tag off an entry that is over a limit', () => {
  const entry = makeEntry({ fields: [...manyFields(120), roleField('tags', 'Tom\nAnna')] });

  expect(tagsOf(retag(entry, ['Tom']))).toEqual(['Tom']);
});

describe('a new name for "Tom"', () => {
  const tags = tagUses([makeEntry({ fields: [roleField('tags', 'Tom\nHouse')] })]);

  it.each([
    ['in another case is taken as typed', 'TOM', { to: 'TOM', merges: false }],
    ['that another tag has takes its spelling', ' house ', { to: 'House', merges: true }],
    ['with a line break stays one tag', 'Tom\nReed', { to: 'Tom Reed', merges: false }],
  ])('%s', (_, typed, renaming) => {
    expect(planRenaming('Tom', typed, tags)).toMatchObject(renaming);
  });
});
