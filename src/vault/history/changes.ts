import { cardColorOf, differInColor, type CardColor } from '../model/cardColors';
import { fileFields, shownFields, type Entry, type Field } from '../model/entry';
import { templateOf, type TemplateName } from '../model/templates';

/** Carries the new title, category, colour or field. A removed field is as it was. */
export type Change =
  | { kind: 'title'; title: string }
  | { kind: 'category'; template: TemplateName }
  | { kind: 'color'; color: CardColor }
  | { kind: 'changed' | 'added' | 'removed'; field: Field };

/** Screens leave empty fields out, so filling one in adds it and clearing one removes it. */
export function changesBetween(before: Entry, after: Entry): Change[] {
  const changes: Change[] = [];
  const { title, category } = after;
  if (title !== before.title) changes.push({ kind: 'title', title });
  if (category !== before.category || templateOf(after) !== templateOf(before))
    changes.push({ kind: 'category', template: templateOf(after) });
  if (differInColor(before, after)) changes.push({ kind: 'color', color: cardColorOf(after) });

  const oldFields = filledFieldsById(before);
  const newFields = filledFieldsById(after);
  for (const field of newFields.values()) {
    const old = oldFields.get(field.id);
    if (!old) changes.push({ kind: 'added', field });
    else if (differ(old, field)) changes.push({ kind: 'changed', field });
  }
  for (const field of oldFields.values()) {
    if (!newFields.has(field.id)) changes.push({ kind: 'removed', field });
  }
  return changes;
}

function filledFieldsById(entry: Entry): Map<string, Field> {
  return new Map([...shownFields(entry), ...fileFields(entry)].map((field) => [field.id, field]));
}

function differ(a: Field, b: Field): boolean {
  const shownKeys = ['value', 'label', 'kind', 'codeSplit', 'leftOutLines'] as const;
  return shownKeys.some((key) => a[key] !== b[key]);
}
