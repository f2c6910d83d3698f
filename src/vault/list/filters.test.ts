import { applyFilter, filterChoices, NO_FILTER } from './filters';
import { makeEntry, roleField } from '../../../test/entries';
import { tagUses } from '../tags';

const card = makeEntry({ category: 'card', fields: [roleField('tags', 'Tom')] });
const note = makeEntry({ category: 'note', fields: [roleField('tags', 'Tom\nAnna')] });
const entries = [card, note];
const tags = tagUses(entries);

const choicesUnder = (changes) => filterChoices(entries, tags, { ...NO_FILTER, ...changes });
const counts = (choices) => choices.map(({ name, count }) => `${name} ${count}`);

it('filters by category', () => {
  expect(applyFilter(entries, tags, { group: 'note', tag: null })).toEqual([note]);
});

it('counts each category within the chosen tag', () => {
  expect(counts(choicesUnder({ tag: 'Anna' }).groups)).toEqual(['all 1', 'card 0', 'note 1']);
});

it('counts each tag within the chosen category', () => {
  expect(counts(choicesUnder({ group: 'card' }).tags)).toEqual(['Tom 1', 'Anna 0']);
});

it('counts an unknown category as Other', () => {
  const { groups } = filterChoices([makeEntry({ category: 'vehicle' })], [], NO_FILTER);

  expect(counts(groups)).toEqual(['all 1', 'other 1']);
});
