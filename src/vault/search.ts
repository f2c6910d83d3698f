import { fold } from './fold';
import { shownFields, type Entry } from './model/entry';
import { forEachInSlices, pause } from '../lib/slices';
import type { VaultKey } from '../security/vaultKey';

/** Weak, so that an entry's text goes when the entry does, as on lock. */
const searchTexts = new WeakMap<Entry, string>();

/** What search looks at: the title, the labels, and the values that are not hidden. */
function searchTextOf(entry: Entry): string {
  let text = searchTexts.get(entry);
  if (text === undefined) {
    const fields = shownFields(entry).map((field) =>
      field.hidden ? field.label : `${field.label} ${field.value}`,
    );
    text = fold([entry.title, ...fields].join(' '));
    searchTexts.set(entry, text);
  }
  return text;
}

/** Folds every entry's text ahead of time, so that the first keystroke does not have to. */
export async function prepareSearch(entries: Entry[], key: VaultKey): Promise<void> {
  // Or its first slice would follow the load's last one without a break.
  await pause();
  await forEachInSlices(entries, (entry) => key.isUnlocked() && searchTextOf(entry));
}

/** The entries that hold every word of the query, in any order. */
export function search(entries: Entry[], query: string): Entry[] {
  let found = entries;
  for (const word of fold(query).split(/\s+/).filter(Boolean)) {
    found = found.filter((entry) => searchTextOf(entry).includes(word));
  }
  return found;
}
