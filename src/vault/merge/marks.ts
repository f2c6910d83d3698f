import type { Entry, Field } from '../model/entry';

/**
 * Adds another version's marks, which are its star and its ticked codes, to this one. A tick whose
 * code is no longer in the field is dropped, so that the old code does not linger.
 */
export function withMarksOf(other: Entry, entry: Entry): Entry {
  if (entry.deleted) return entry;
  const fields = entry.fields.map((field) => {
    const twin = other.fields.find(({ id }) => id === field.id);
    return twin?.usedCodes ? withUsedCodes(field, twin.usedCodes) : field;
  });
  return { ...entry, fields, favorite: entry.favorite ?? other.favorite };
}

export function withoutMarks({ favorite, ...entry }: Entry): Entry {
  return { ...entry, fields: entry.fields.map(({ usedCodes, ...field }) => field) };
}

function withUsedCodes(field: Field, codes: string[]): Field {
  const usedCodes = new Set([...(field.usedCodes ?? []), ...codes]);
  return { ...field, usedCodes: [...usedCodes].filter((code) => field.value.includes(code)) };
}
