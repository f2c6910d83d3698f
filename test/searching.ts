import { createI18n } from '../src/i18n/i18n';
import type { Entry } from '../src/vault/model/entry';
import { createSearchIndex } from '../src/vault/search/searchIndex';
import type { SearchScope } from '../src/vault/search/shownTexts';

/** British English on 6 January 2027, with the settings that a new vault has. */
export const WORDING = {
  t: createI18n().t,
  language: 'en-GB',
  today: new Date('2027-01-06T00:00'),
  showsLastFour: false,
};

export function searchIndex(scope: Partial<SearchScope> = {}) {
  return createSearchIndex({ ...WORDING, includesHidden: false, ...scope });
}

export async function search(entries: Entry[], query: string, scope: Partial<SearchScope> = {}) {
  return (await searchIndex(scope).prepare(entries)).find(query);
}
