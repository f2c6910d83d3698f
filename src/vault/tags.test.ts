import { tagsInUse } from './tags';
import { makeEntry, roleField } from '../../test/entries';

const tagged = (value, overrides = {}) =>
  makeEntry({ fields: [roleField('tags', value, overrides)] });

it('counts all spellings of a tag together, under the commonest', () => {
  const entries = ['TOM\nAnna', 'tom\nAnna', 'tom'].map((value) => tagged(value));

  expect(tagsInUse(entries)).toEqual(['tom', 'Anna']);
});

it.each([{ hidden: true }, { kind: 'sealedText' }])(
  'takes no tags from a field with %j',
  (masked) => {
    expect(tagsInUse([tagged('House', masked)])).toEqual([]);
  },
);
