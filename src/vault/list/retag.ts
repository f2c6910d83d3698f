import { orderAfter, type Entry, type Field } from '../model/entry';
import {
  isLongerThan,
  jsonByteLength,
  MAX_ENTRY_BYTES,
  MAX_FIELDS,
  MAX_VALUE_LENGTH,
} from '../model/limits';
import { ROLES } from '../model/roles';
import {
  distinctTags,
  findTag,
  isSameTag,
  isTagsField,
  tagsOf,
  withoutTags,
  type TagUse,
} from '../tags';

export interface TagChanges {
  added: string[];
  removed: string[];
}

export interface Renaming {
  from: string;
  to: string;
  /** The new name is another tag's, so the two become one. */
  merges: boolean;
}

export type Limit = 'tooManyFields' | 'tagsTooLong' | 'entryTooLarge';

/** An entry has no room for its new tags. */
export class EntryFullError extends Error {
  override name = 'EntryFullError';

  constructor(
    readonly entryId: string,
    readonly limit: Limit,
  ) {
    super(limit);
  }
}

export function changedTags(tags: string[], { added, removed }: TagChanges): string[] {
  return [...tags.filter((tag) => !removed.some((other) => isSameTag(tag, other))), ...added];
}

export function renamedTags(tags: string[], { from, to }: Renaming): string[] {
  return tags.map((tag) => (isSameTag(tag, from) ? to : tag));
}

/** Null when no name was typed. Another tag keeps its spelling, and this one takes the typed one. */
export function planRenaming(from: string, typed: string, tags: TagUse[]): Renaming | null {
  // Tags are stored one a line, so a pasted line break would make two.
  const name = typed.replace(/[\r\n]+/g, ' ').trim();
  if (name === '') return null;
  const other = isSameTag(name, from) ? undefined : findTag(tags, name);
  return { from, to: other?.name ?? name, merges: other !== undefined };
}

/**
 * The entry with these tags, or the very same entry if it has them already. `updatedAt` stays, so
 * that filing entries does not shuffle the list. Throws `EntryFullError`.
 */
export function retagged(
  entry: Entry,
  tags: string[],
  now: Date,
  nameNewField: () => Pick<Field, 'id' | 'label'>,
): Entry {
  const oldValue = tagsOf(entry).join('\n');
  const value = distinctTags(tags).join('\n');
  if (value === oldValue) return entry;

  const { fields } = withoutTags(entry);
  if (value !== '') {
    const field = entry.fields.find(isTagsField) ?? {
      ...nameNewField(),
      ...ROLES.tags,
      role: 'tags',
      order: orderAfter(fields),
    };
    fields.push({ ...field, value, valueChangedAt: now.toISOString() });
  }

  const changed = { ...entry, fields };
  // Sync may have brought an entry that is over a limit. It can still lose a tag.
  const limit = value.length > oldValue.length && limitPassedBy(changed, value);
  if (limit) throw new EntryFullError(entry.id, limit);
  return changed;
}

function limitPassedBy({ title, fields }: Entry, tagsValue: string): Limit | null {
  if (fields.length > MAX_FIELDS) return 'tooManyFields';
  if (isLongerThan(tagsValue, MAX_VALUE_LENGTH)) return 'tagsTooLong';
  return jsonByteLength({ title, fields }) > MAX_ENTRY_BYTES ? 'entryTooLarge' : null;
}
