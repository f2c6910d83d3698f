import type { TFunction } from 'i18next';

import { draftOf, type Draft } from './draft';
import type { Entry } from '../model/entry';
import { MAX_TITLE_LENGTH, shorten } from '../model/limits';
import { templateOf } from '../model/templates';
import { nameIn, templateLabel } from '../model/templateWords';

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
  const fields = draft.fields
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
export function suggestedTitle(draft: Draft, t: TFunction): string {
  const template = templateLabel(t, templateOf(draft));
  const name = nameIn(templateOf(draft), draft.fields);
  return name
    ? shorten(t('editor.suggestedTitle', { template, name }), MAX_TITLE_LENGTH)
    : template;
}
