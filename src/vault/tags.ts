import { FIELD_KINDS, type Entry, type Field } from './model/entry';
import { groupBy } from '../lib/groupBy';

type TagsField = Pick<Field, 'role' | 'kind' | 'hidden' | 'value'>;

/** A tag, whatever its case, and the entries that have it. */
export interface TagUse {
  /** The spelling that most of them have. */
  name: string;
  ids: Set<string>;
}

/** A tag, and how many of some entries have it. */
export interface TagCount {
  name: string;
  count: number;
}

/** Latin, Arabic and Japanese commas. */
const TYPED_SEPARATORS = /[,،、，\n]/;

/**
 * One that another client has hidden, or given a kind that we lack, stays an ordinary field, and so
 * stays masked.
 */
export function isTagsField({ role, kind, hidden }: TagsField): boolean {
  return role === 'tags' && !hidden && FIELD_KINDS.some((known) => known === kind);
}

export function withoutTags(entry: Entry): Entry {
  return { ...entry, fields: entry.fields.filter((field) => !isTagsField(field)) };
}

export function tagsOf({ fields }: { fields: TagsField[] }): string[] {
  return distinctTags(tagLinesIn(fields));
}

/** The most used first. */
export function tagUses(entries: readonly Entry[]): TagUse[] {
  const byKey = new Map<string, TagUse>();
  for (const spelling of usesBySpelling(entries).sort(mostUsedFirst)) {
    const use = byKey.get(keyOf(spelling.name));
    if (use) spelling.ids.forEach((id) => use.ids.add(id));
    else byKey.set(keyOf(spelling.name), spelling);
  }
  return [...byKey.values()].sort(mostUsedFirst);
}

/** The most used first. */
export function tagsInUse(entries: readonly Entry[]): string[] {
  return tagUses(entries).map(({ name }) => name);
}

export function countTagsOn(entries: readonly Entry[], uses: TagUse[]): TagCount[] {
  const among = new Set(entries.map(({ id }) => id));
  return uses.map(({ name, ids }) => ({
    name,
    count: [...ids].filter((id) => among.has(id)).length,
  }));
}

export function findTag(uses: TagUse[], tag: string): TagUse | undefined {
  return uses.find(({ name }) => isSameTag(name, tag));
}

export function isSameTag(a: string, b: string): boolean {
  return keyOf(a) === keyOf(b);
}

/** A tag that is in use keeps its spelling, so that "house" does not become a second "House". */
export function parseTags(typed: string, inUse: string[]): string[] {
  const tags = distinctTags(typed.split(TYPED_SEPARATORS));
  return tags.map((tag) => inUse.find((used) => isSameTag(used, tag)) ?? tag);
}

export function distinctTags(tags: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of trimmed(tags)) {
    if (!byKey.has(keyOf(tag))) byKey.set(keyOf(tag), tag);
  }
  return [...byKey.values()];
}

function usesBySpelling(entries: readonly Entry[]): TagUse[] {
  const lines = entries.flatMap(({ id, fields }) => tagLinesIn(fields).map((tag) => ({ id, tag })));
  const bySpelling = groupBy(lines, ({ tag }) => tag);
  return [...bySpelling].map(([name, alike]) => ({
    name,
    ids: new Set(alike.map(({ id }) => id)),
  }));
}

/** Ties go by name, so that editing an entry does not shuffle its tags' chips. */
function mostUsedFirst(a: TagUse, b: TagUse): number {
  return b.ids.size - a.ids.size || (a.name < b.name ? -1 : 1);
}

function tagLinesIn(fields: TagsField[]): string[] {
  return fields.filter(isTagsField).flatMap(({ value }) => trimmed(value.split('\n')));
}

function trimmed(tags: string[]): string[] {
  return tags.map((tag) => tag.trim()).filter(Boolean);
}

function keyOf(tag: string): string {
  return tag.normalize().toLowerCase();
}
