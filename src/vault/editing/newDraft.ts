import type { TFunction } from 'i18next';

import type { BlankField } from './blankFields';
import { draftOf, inputFields, type Draft } from './draft';
import type { Entry, Field } from '../model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../model/limits';
import { storedTemplate, templateOf, TEMPLATES, type TemplateName } from '../model/templates';
import { nameIn, templateLabel } from '../model/templateWords';

export function blankDraft(id: string, name: TemplateName, blankField: BlankField): Draft {
  const fields = TEMPLATES[name].roles.map((role) => blankField(name, role));
  return { id, title: '', ...storedTemplate(name), fields, base: null };
}

/** A new entry with the same values. Its fields get new IDs, or it would pass for a conflict copy. */
export function duplicateOf(entry: Entry, t: TFunction, newId: () => string): Draft {
  const draft = draftOf(entry);
  const fields = draft.fields.map((field) => {
    // A spent code is spent in the duplicate too.
    const usedCodes = entry.fields.find(({ id }) => id === field.id)?.usedCodes;
    return { ...field, id: newId(), usedCodes };
  });
  const copyTitle = shorten(t('entry.copyTitle', { title: entry.title }), MAX_TITLE_LENGTH);
  // A suggested title follows the name, which is about to change.
  const title = entry.title === suggestedTitle(draft, t) ? '' : copyTitle;
  return { ...draft, id: newId(), title, fields, base: null };
}

/** A new entry with the same fields, all empty. */
export function anotherLike(entry: Entry, newId: () => string): Draft {
  const draft = draftOf(entry);
  const fields = inputFields(draft)
    .filter(({ role }) => role !== 'tags')
    .map(({ label, kind, hidden, role }) => ({
      id: newId(),
      label,
      kind,
      hidden,
      role,
      value: '',
    }));
  return { ...draft, id: newId(), title: '', fields, base: null };
}

/** Such as "Passport, Tom Reed". */
export function suggestedTitle(
  draft: Pick<Draft, 'category' | 'template'> & {
    fields: Pick<Field, 'role' | 'hidden' | 'value'>[];
  },
  t: TFunction,
): string {
  const template = templateLabel(t, templateOf(draft));
  const name = nameIn(templateOf(draft), draft.fields);
  return name
    ? shorten(t('editor.suggestedTitle', { template, name }), MAX_TITLE_LENGTH)
    : template;
}

/** Fills in a missing title, unless there is nothing to name. */
export function withTitleSuggested(draft: Draft, t: TFunction): Draft {
  const isEmpty = draft.fields.every(({ value }) => value === '');
  if (isEmpty || draft.title.trim() !== '') return draft;
  return { ...draft, title: suggestedTitle(draft, t) };
}
