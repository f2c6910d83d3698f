import { shownCategory, type Category, type Entry } from '../model/entry';

export type Filter = 'all' | 'favorites' | Category;

export function applyFilter(entries: Entry[], filter: Filter): Entry[] {
  if (filter === 'all') return entries;
  if (filter === 'favorites') return entries.filter((entry) => entry.favorite);
  return entries.filter((entry) => shownCategory(entry) === filter);
}
