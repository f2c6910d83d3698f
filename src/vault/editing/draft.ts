import { knownColor, type CardColor } from '../model/cardColors';
import {
  orderedFields,
  shownCategory,
  shownField,
  type Category,
  type Entry,
  type Field,
  type FieldKind,
} from '../model/entry';
import { isFileField } from '../model/fileRef';
import { type Role } from '../model/roles';
import { offeredRoles, templateOf } from '../model/templates';
import { isTagsField } from '../tags';
import { printedMonth } from '../values/fieldText';

export interface DraftField extends Omit<Field, 'order' | 'valueChangedAt' | 'usedCodes'> {
  kind: FieldKind;
}

export type FieldOptions = Pick<DraftField, 'label' | 'kind' | 'hidden'>;

/** What the editor can change. */
export const ENTRY_KEYS = ['title', 'category', 'template', 'color'] as const;
export const FIELD_KEYS = [
  'label',
  'kind',
  'hidden',
  'value',
  'role',
  'codeSplit',
  'leftOutLines',
] as const;

/** An entry while it is in the editor. Its text is as typed, and may not be valid yet. */
export interface Draft {
  id: string;
  title: string;
  category: Category;
  template?: string;
  /** An unknown colour is left out, so it stays as stored until the user picks another. */
  color?: CardColor;
  fields: DraftField[];
  /** What stands in the input for a new tag. Saving adds it. */
  newTag?: string;
  /** The entry as it was when editing began. Null for a new one. */
  base: Entry | null;
}

export function draftOf(entry: Entry): Draft {
  const fields = orderedFields(entry)
    .map(shownField)
    .map(({ usedCodes, ...field }) =>
      field.kind === 'date' ? { ...field, value: printedMonth(field.value) } : field,
    );
  const { id, title, template } = entry;
  const color = knownColor(entry.color);
  return { id, title, category: shownCategory(entry), template, color, fields, base: entry };
}

/** The fields that have an input of their own, which is all but the tags and the files. */
export function inputFields({ fields }: Draft): DraftField[] {
  return fields.filter(hasInput);
}

function hasInput(field: DraftField): boolean {
  return !isTagsField(field) && !isFileField(field);
}

export function missingRoles(draft: Draft): Role[] {
  return offeredRoles(templateOf(draft)).filter(
    (role) => !draft.fields.some((field) => field.role === role),
  );
}

export function withFieldsAdded(draft: Draft, fields: DraftField[]): Draft {
  return { ...draft, fields: [...draft.fields, ...fields] };
}

export function withoutField(draft: Draft, id: string): Draft {
  return { ...draft, fields: draft.fields.filter((field) => field.id !== id) };
}

export function withFieldChanged(draft: Draft, id: string, changes: Partial<DraftField>): Draft {
  const fields = draft.fields.map((field) => (field.id === id ? { ...field, ...changes } : field));
  return { ...draft, fields };
}

export function withFieldMoved(draft: Draft, id: string, step: -1 | 1): Draft {
  const fields = inputFields(draft);
  const from = fields.findIndex((field) => field.id === id);
  fields.splice(Math.max(0, from + step), 0, ...fields.splice(from, 1));
  return { ...draft, fields: [...fields, ...draft.fields.filter((field) => !hasInput(field))] };
}

/** True when closing the editor would lose something. */
export function hasUnsavedChanges(draft: Draft): boolean {
  if (draft.newTag) return true;
  if (!draft.base) {
    return draft.title !== '' || draft.fields.some((field) => field.value !== '' || !field.role);
  }
  const saved = draftOf(draft.base);
  return (
    ENTRY_KEYS.some((key) => draft[key] !== saved[key]) ||
    draft.fields.length !== saved.fields.length ||
    draft.fields.some((field, index) => !looksTheSame(field, saved.fields[index]))
  );
}

export function looksTheSame(a: DraftField, b: DraftField | undefined): boolean {
  return FIELD_KEYS.every((key) => a[key] === b?.[key]);
}
