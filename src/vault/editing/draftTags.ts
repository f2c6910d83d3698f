import type { BlankField } from './blankFields';
import type { Draft } from './draft';
import type { Entry } from '../model/entry';
import { templateOf } from '../model/templates';
import { distinctTags, isTagsField, parseTags, tagsInUse, tagsOf } from '../tags';

export function withTags(draft: Draft, tags: string[], blankField: BlankField): Draft {
  const value = distinctTags(tags).join('\n');
  const field = draft.fields.find(isTagsField) ?? blankField(templateOf(draft), 'tags');
  return {
    ...draft,
    fields: [
      ...draft.fields.filter((other) => !isTagsField(other)),
      ...(value ? [{ ...field, value }] : []),
    ],
  };
}

/** Adds what stands in the input for a new tag, spelled as the vault's entries spell it. */
export function withNewTagAdded(
  { newTag, ...draft }: Draft,
  entries: readonly Entry[],
  blankField: BlankField,
): Draft {
  if (!newTag) return draft;
  return withTags(draft, [...tagsOf(draft), ...parseTags(newTag, tagsInUse(entries))], blankField);
}
