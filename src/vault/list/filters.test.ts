import { applyFilter } from './filters';
import { makeEntry } from '../../../test/entries';

it('filters by category', () => {
  const [card, note] = [makeEntry({ category: 'card' }), makeEntry({ category: 'note' })];

  expect(applyFilter([card, note], 'note')).toEqual([note]);
});
