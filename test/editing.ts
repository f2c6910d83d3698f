import type { Running } from './stores';
import { withCodeUsed } from '../src/vault/values/recoveryCodes';

/** A new title, and new values by their fields' roles. */
type Typed = Record<string, string>;

export function entryIn({ vault }: Running, id: string) {
  return vault.getState().entries.find((entry) => entry.id === id);
}

/** Opens the entry in the editor and types, without saving. */
export function typeInEditor(app: Running, id: string, { title, ...values }: Typed) {
  const entry = entryIn(app, id);
  app.editor.startEditing(entry);
  if (title) app.editor.setTitle(title);
  for (const field of entry.fields) {
    if (field.role in values) app.editor.changeField(field.id, { value: values[field.role] });
  }
}

export function editInEditor(app: Running, id: string, typed: Typed) {
  typeInEditor(app, id, typed);
  return app.editor.save();
}

export function star({ vault }: Running, id: string, favorite = true) {
  return vault.mark(id, (entry) => ({ ...entry, favorite }));
}

/** For an entry whose only field holds the codes. */
export function tick({ vault }: Running, id: string, code: string, isUsed = true) {
  return vault.mark(id, (entry) => ({
    ...entry,
    fields: [withCodeUsed(entry.fields[0], code, isUsed)],
  }));
}

/** Each entry as "title: value, value", sorted. */
export function linesOf({ vault }: Running) {
  return vault
    .getState()
    .entries.map(({ title, fields }) => `${title}: ${fields.map(({ value }) => value).join(', ')}`)
    .sort();
}
