import { hadTick, ticksOf, type Ancestor } from './ancestors';
import { orderedFields, type Entry, type Field } from '../model/entry';
import { boxesOf, withTicks } from '../notes/checkboxes';

/**
 * Brings another version's marks, which are its star and its ticks, into this one. Where
 * the two differ, the side that changed the mark is right. With no ancestor, the mark is kept.
 */
export function withMarksOf(other: Entry, entry: Entry, ancestor: Ancestor | null = null): Entry {
  if (entry.deleted || other.deleted) return entry;
  const fields = entry.fields.map((field) => {
    const twin = other.fields.find(({ id }) => id === field.id);
    return twin ? withBoxesOf(twin, withUsedCodesOf(twin, field, ancestor), ancestor) : field;
  });
  if (isStarred(entry) === isStarred(other)) return { ...entry, fields };
  return { ...entry, fields, favorite: !ancestor?.favorite };
}

export function hasSameMarks(a: Entry, b: Entry): boolean {
  return isStarred(a) === isStarred(b) && ticksAsText(a) === ticksAsText(b);
}

/** Drops each tick whose code is no longer in the field, so that the old code does not linger. */
export function withoutStrayTicks(field: Field): Field {
  if (!field.usedCodes) return field;
  return { ...field, usedCodes: field.usedCodes.filter((code) => holds(field.value, code)) };
}

function withBoxesOf(twin: Field, field: Field, ancestor: Ancestor | null): Field {
  const inTwin = new Map(boxesOf(twin).map(({ key, isTicked }) => [key, isTicked]));
  return withTicks(field, ({ key, isTicked }) => {
    if (!inTwin.has(key) || inTwin.get(key) === isTicked) return isTicked;
    return !ancestor || !hadTick(ancestor, field.id, key);
  });
}

function withUsedCodesOf(twin: Field, field: Field, ancestor: Ancestor | null): Field {
  const ticked = new Set([...(field.usedCodes ?? []), ...(twin.usedCodes ?? [])]);
  if (ticked.size === 0) return field;

  function wasUnticked(code: string): boolean {
    if (!ancestor || !hadTick(ancestor, field.id, code)) return false;
    return holdsUnticked(field, code) || holdsUnticked(twin, code);
  }

  const usedCodes = [...ticked].filter((code) => !wasUnticked(code));
  return withoutStrayTicks({ ...field, usedCodes });
}

function holdsUnticked({ value, usedCodes = [] }: Field, code: string): boolean {
  return holds(value, code) && !usedCodes.includes(code);
}

/** Part by part, since a key that was typed over several lines is joined with spaces. */
function holds(value: string, code: string): boolean {
  return code.split(' ').every((part) => value.includes(part));
}

function isStarred({ favorite = false }: Entry): boolean {
  return favorite;
}

function ticksAsText(entry: Entry): string {
  return JSON.stringify(orderedFields(entry).map((field) => ticksOf(field).sort()));
}
