import type { TagChanges } from './retag';
import { fold } from '../fold';
import { distinctTags, parseTags, type TagCount } from '../tags';

const MAX_OFFERED = 20;

export const NO_CHANGES: TagChanges = { added: [], removed: [] };

/** Those that are like the typed text, the entries' own first, and any that is being changed. */
export function offeredTags(tags: TagCount[], changes: TagChanges, typed: string): TagCount[] {
  const { added, removed } = changes;
  const ownFirst = [...tags].sort((a, b) => b.count - a.count);
  const wanted = fold(typed.trim());
  const alike = ownFirst.filter(({ name }) => fold(name).includes(wanted)).slice(0, MAX_OFFERED);
  const isChanged = ({ name }: TagCount): boolean => added.includes(name) || removed.includes(name);
  const brandNew = added.filter((name) => !tags.some((tag) => tag.name === name));

  return [
    ...ownFirst.filter((tag) => alike.includes(tag) || isChanged(tag)),
    ...brandNew.map((name) => ({ name, count: 0 })),
  ];
}

/** How many of `total` selected entries will have the tag. */
export function countAfter(changes: TagChanges, { name, count }: TagCount, total: number): number {
  if (changes.added.includes(name)) return total;
  return changes.removed.includes(name) ? 0 : count;
}

/** Taps give a tag to all, then to none, and then to just those that had it. */
export function withTagToggled(changes: TagChanges, tag: TagCount, total: number): TagChanges {
  const { name, count } = tag;
  const added = changes.added.filter((other) => other !== name);
  const removed = changes.removed.filter((other) => other !== name);

  if (changes.removed.includes(name)) return { added, removed };
  if (countAfter(changes, tag, total) < total) return { added: [...added, name], removed };
  return { added, removed: count > 0 ? [...removed, name] : removed };
}

export function withTypedTags(changes: TagChanges, typed: string, tags: TagCount[]): TagChanges {
  const inUse = tags.map(({ name }) => name);
  const typedTags = parseTags(typed, inUse);
  return {
    added: distinctTags([...changes.added, ...typedTags]),
    removed: changes.removed.filter((name) => !typedTags.includes(name)),
  };
}
