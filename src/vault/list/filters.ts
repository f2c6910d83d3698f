import { groupBy } from '../../lib/groupBy';
import { CATEGORIES, shownCategory, type Entry } from '../model/entry';
import { countTagsOn, findTag, isSameTag, type TagUse } from '../tags';

export const GROUPS = ['all', 'favorites', ...CATEGORIES] as const;
export type Group = (typeof GROUPS)[number];

/** An entry has to be in the group and have the tag. */
export interface Filter {
  group: Group;
  tag: string | null;
}

export const NO_FILTER: Filter = { group: 'all', tag: null };

/**
 * A chip. Its count is what it holds together with the other half of the filter. The search is left
 * out, so that a keystroke does not count the whole vault again.
 */
export interface Choice<Name extends string = string> {
  name: Name;
  count: number;
  isChosen: boolean;
}

export interface FilterChoices {
  groups: Choice<Group>[];
  /** Those that the whole vault has no entry in. */
  unusedGroups: Choice<Group>[];
  tags: Choice[];
}

export function isFiltering({ group, tag }: Filter): boolean {
  return group !== 'all' || tag !== null;
}

export function applyFilter(entries: Entry[], tags: TagUse[], { group, tag }: Filter): Entry[] {
  return inGroup(withTag(entries, tags, tag), group);
}

export function filterChoices(entries: Entry[], tags: TagUse[], filter: Filter): FilterChoices {
  const inVault = groupSizes(entries);
  const underTag = filter.tag === null ? inVault : groupSizes(withTag(entries, tags, filter.tag));
  const groups = GROUPS.map((name) => ({
    name,
    count: underTag.get(name) ?? 0,
    isChosen: name === filter.group,
  }));
  const isUsed = ({ name }: Choice<Group>): boolean => name === 'all' || Boolean(inVault.get(name));

  return {
    groups: groups.filter(isUsed),
    unusedGroups: groups.filter((group) => !isUsed(group)),
    tags: tagChoices(entries, tags, filter),
  };
}

function tagChoices(entries: Entry[], tags: TagUse[], { group, tag }: Filter): Choice[] {
  return countTagsOn(inGroup(entries, group), tags).map((counted) => ({
    ...counted,
    isChosen: tag !== null && isSameTag(counted.name, tag),
  }));
}

function groupSizes(entries: Entry[]): Map<Group, number> {
  const byGroup = groupBy<Entry, Group>(entries, shownCategory)
    .set('all', entries)
    .set('favorites', inGroup(entries, 'favorites'));
  return new Map([...byGroup].map(([group, { length }]) => [group, length]));
}

function inGroup(entries: Entry[], group: Group): Entry[] {
  if (group === 'all') return entries;
  if (group === 'favorites') return entries.filter((entry) => entry.favorite);
  return entries.filter((entry) => shownCategory(entry) === group);
}

function withTag(entries: Entry[], tags: TagUse[], tag: string | null): Entry[] {
  if (tag === null) return entries;
  const use = findTag(tags, tag);
  return entries.filter(({ id }) => use?.ids.has(id));
}
