import { hadTag, type Ancestor } from './ancestors';
import { orderAfter, type Entry } from '../model/entry';
import { distinctTags, isTagsField, tagsOf, withoutTags } from '../tags';

/** Brings in the tags that another version added or removed. With no ancestor, every tag is kept. */
export function withTagsOf(other: Entry, entry: Entry, ancestor: Ancestor | null): Entry {
  if (entry.deleted || other.deleted) return entry;
  const [own, others] = [tagsOf(entry), tagsOf(other)];
  const wasRemoved = (tag: string): boolean =>
    !(own.includes(tag) && others.includes(tag)) && ancestor !== null && hadTag(ancestor, tag);
  const tags = distinctTags([...own, ...others].filter((tag) => !wasRemoved(tag)));
  if (tags.join('\n') === own.join('\n')) return entry;

  const { fields } = withoutTags(entry);
  const field = entry.fields.find(isTagsField) ?? other.fields.find(isTagsField);
  // Where another client has hidden the field, it is no longer the tags.
  if (!field || tags.length === 0 || fields.some(({ id }) => id === field.id))
    return { ...entry, fields };
  // They are sorted, so that every device makes the same entry.
  const value = tags.sort().join('\n');
  return { ...entry, fields: [...fields, { ...field, value, order: orderAfter(fields) }] };
}
