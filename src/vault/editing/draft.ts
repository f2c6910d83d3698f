import {
  orderedFields,
  shownCategory,
  shownField,
  type Category,
  type Entry,
  type Field,
  type FieldKind,
} from '../model/entry';
import { type Role } from '../model/roles';
import { TEMPLATES } from '../model/templates';
import { printedMonth } from '../values/fieldText';

export interface DraftField extends Omit<Field, 'order' | 'valueChangedAt' | 'usedCodes'> {
  kind: FieldKind;
}

export type FieldOptions = Pick<DraftField, 'label' | 'kind' | 'hidden'>;

/** An entry while it is in the editor. Its text is as typed, and may not be valid yet. */
export interface Draft {
  id: string;
  title: string;
  category: Category;
  fields: DraftField[];
  /** The entry as it was when editing began. Null for a new one. */
  base: Entry | null;
}

export function draftOf(entry: Entry): Draft {
  const fields = orderedFields(entry)
    .map(shownField)
    .map(({ usedCodes, ...field }) =>
      field.kind === 'date' ? { ...field, value: printedMonth(field.value) } : field,
    );
  return { id: entry.id, title: entry.title, category: shownCategory(entry), fields, base: entry };
}

/** Brings in the category's template. Only template fields that nothing was typed in make way. */
export function withCategory(
  draft: Draft,
  category: Category,
  templateField: (role: Role) => DraftField,
): Draft {
  if (category === draft.category && draft.fields.length > 0) return draft;
  const untouched = TEMPLATES[draft.category].roles.map(templateField);
  const kept = draft.fields.filter(
    (field) => !field.role || !untouched.some((blank) => looksTheSame(field, blank)),
  );
  const template = TEMPLATES[category].roles.map(
    (role) => kept.find((field) => field.role === role) ?? templateField(role),
  );
  const others = kept.filter((field) => !template.includes(field));
  return { ...draft, category, fields: [...template, ...others] };
}

export function missingRoles({ category, fields }: Draft): Role[] {
  return TEMPLATES[category].roles.filter((role) => !fields.some((field) => field.role === role));
}

export function withField(draft: Draft, field: DraftField): Draft {
  return { ...draft, fields: [...draft.fields, field] };
}

export function withoutField(draft: Draft, id: string): Draft {
  return { ...draft, fields: draft.fields.filter((field) => field.id !== id) };
}

export function withFieldChanged(draft: Draft, id: string, changes: Partial<DraftField>): Draft {
  const fields = draft.fields.map((field) => (field.id === id ? { ...field, ...changes } : field));
  return { ...draft, fields };
}

export function withFieldMoved(draft: Draft, id: string, step: -1 | 1): Draft {
  const from = draft.fields.findIndex((field) => field.id === id);
  const fields = [...draft.fields];
  fields.splice(Math.max(0, from + step), 0, ...fields.splice(from, 1));
  return { ...draft, fields };
}

/** True when closing the editor would lose something. */
export function hasUnsavedChanges(draft: Draft): boolean {
  if (!draft.base) {
    return draft.title !== '' || draft.fields.some((field) => field.value !== '' || !field.role);
  }
  const saved = draftOf(draft.base);
  return (
    draft.title !== saved.title ||
    draft.category !== saved.category ||
    draft.fields.length !== saved.fields.length ||
    draft.fields.some((field, index) => !looksTheSame(field, saved.fields[index]))
  );
}

function looksTheSame(a: DraftField, b: DraftField | undefined): boolean {
  return a.label === b?.label && a.kind === b.kind && a.value === b.value && a.hidden === b.hidden;
}
