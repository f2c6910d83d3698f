import { orderedFields, type Entry } from './entry';

/**
 * An entry's content as text that can be compared: its title, category and fields. IDs, times,
 * the star and ticked codes are not content.
 */
export function contentOf(entry: Entry): string {
  const fields = orderedFields(entry).map((field) => [
    field.label,
    field.kind,
    field.value,
    field.hidden,
    field.role,
  ]);
  return JSON.stringify([entry.title, entry.category, fields]);
}

export function hasSameContent(a: Entry, b: Entry): boolean {
  return a.deleted === b.deleted && contentOf(a) === contentOf(b);
}
