import { type Entry, type Field } from './model/entry';

type TagsField = Pick<Field, 'role' | 'hidden' | 'value'>;

/** Latin, Arabic and Japanese commas. */
const TYPED_SEPARATORS = /[,،、，\n]/;

/** One that another client has hidden stays an ordinary field, and so stays masked. */
export function isTagsField({ role, hidden }: TagsField): boolean {
  return role === 'tags' && !hidden;
}

export function tagsOf({ fields }: { fields: TagsField[] }): string[] {
  return distinctTags(fields.filter(isTagsField).flatMap(({ value }) => value.split('\n')));
}

/** The most used first. */
export function tagsInUse(entries: readonly Entry[]): string[] {
  const counts = new Map<string, number>();
  for (const tag of entries.flatMap(tagsOf)) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return distinctTags([...counts].sort(([, a], [, b]) => b - a).map(([tag]) => tag));
}

/** A tag that is in use keeps its spelling, so that "house" does not become a second "House". */
export function parseTags(typed: string, inUse: string[]): string[] {
  const tags = distinctTags(typed.split(TYPED_SEPARATORS));
  return tags.map((tag) => inUse.find((used) => keyOf(used) === keyOf(tag)) ?? tag);
}

export function distinctTags(tags: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of tags.map((text) => text.trim()).filter(Boolean)) {
    if (!byKey.has(keyOf(tag))) byKey.set(keyOf(tag), tag);
  }
  return [...byKey.values()];
}

function keyOf(tag: string): string {
  return tag.normalize().toLowerCase();
}
