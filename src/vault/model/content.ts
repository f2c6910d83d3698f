import { isOnlyFile, orderedFields, type Entry, type Field } from './entry';
import { filesNamedBy } from './fileRef';
import { withEmptyBoxes } from '../notes/checkboxes';
import { withoutTags } from '../tags';

/**
 * An entry's content as text that can be compared: everything but its IDs, revision, times and
 * marks. Keys that this release does not know are content too.
 */
export function contentOf(entry: Entry): string {
  const { id, revision, createdAt, updatedAt, deleted, favorite, ...content } = entry;
  const { title, category, fields, ...others } = content;
  const fieldContents = orderedFields(entry).map(contentOfField);
  return JSON.stringify([title, category, fieldContents, ...sortedPairs(others)]);
}

export function hasSameContent(a: Entry, b: Entry): boolean {
  return a.deleted === b.deleted && contentOf(a) === contentOf(b);
}

export function differsAtMostInTags(a: Entry, b: Entry): boolean {
  return hasSameContent(withoutTags(a), withoutTags(b));
}

/** True when a change touches only tags, or adds, moves or renames files. */
export function onlyTidiesOrAddsFiles(before: Entry, after: Entry): boolean {
  const filesAfter = filesNamedBy([after]);
  const keepsEveryFile = filesNamedBy([before]).every(({ id, key }) =>
    filesAfter.some((file) => file.id === id && file.key === key),
  );
  return keepsEveryFile && differsAtMostInTags(withoutFiles(before), withoutFiles(after));
}

function withoutFiles(entry: Entry): Entry {
  return { ...entry, fields: entry.fields.filter((field) => !isOnlyFile(field)) };
}

export function hasSameFieldContent(a: Field, b: Field): boolean {
  return JSON.stringify(contentOfField(a)) === JSON.stringify(contentOfField(b));
}

/** A note's ticks are marks, although they are written in its text. */
function contentOfField(field: Field): unknown[] {
  const { id, order, valueChangedAt, usedCodes, ...content } = withEmptyBoxes(field);
  const { label, kind, value, hidden, role, ...others } = content;
  return [label, kind, value, hidden, role, ...sortedPairs(others)];
}

function sortedPairs(object: object): [key: string, value: unknown][] {
  const pairs = Object.entries(object).filter(([, value]) => value !== undefined);
  return pairs.sort(([a], [b]) => (a < b ? -1 : 1));
}
