import type { ImportedEntry } from './toEntries';
import { orderedFields, type Entry, type Field } from '../vault/model/entry';

/** Version 1 imported the same fields without these roles. */
const LATER_ROLES = ['oneTimeKey', 'wifiSecurity', 'wifiHidden'];

/**
 * The entries that the vault does not hold yet. Each entry of the vault answers for one entry of
 * the file, so an item that the file holds twice arrives twice.
 */
export function newEntries(entries: readonly ImportedEntry[], existing: readonly Entry[]): Entry[] {
  const held = new Map<string, number>();
  for (const entry of existing) {
    if (entry.deleted) continue;
    const values = valuesOf(entry);
    for (const key of [values, titled(values, entry)]) held.set(key, (held.get(key) ?? 0) + 1);
  }

  function take(key: string): boolean {
    const count = held.get(key) ?? 0;
    if (count > 0) held.set(key, count - 1);
    return count > 0;
  }

  // An untitled entry matches under any title, so it gets only what the titled ones leave.
  return entries
    .filter((entry) => {
      const values = valuesOf(entry);
      return entry.untitled || !(take(titled(values, entry)) && take(values));
    })
    .filter((entry) => !entry.untitled || !take(valuesOf(entry)))
    .map(({ untitled, ...entry }) => entry);
}

/** Leaves out the labels, which are written in the language of the day of the import. */
function valuesOf(entry: Entry): string {
  const fields = orderedFields(entry).filter((field) => field.value !== '');
  return JSON.stringify([
    entry.category,
    fields.map((field) => [comparedRole(field), field.value]),
  ]);
}

function comparedRole({ role }: Field): string | undefined {
  return role && LATER_ROLES.includes(role) ? undefined : role;
}

function titled(values: string, entry: Entry): string {
  return `${values} ${entry.title}`;
}
