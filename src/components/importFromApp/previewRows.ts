import type { ImportPreview } from '../../actions/importFromApp';
import type { Skipped } from '../../importers/sourceItem';
import { groupBy } from '../../lib/groupBy';
import { CATEGORIES, shownCategory, type Category, type Entry } from '../../vault/model/entry';

export type Group = Category | 'skipped';

export type PreviewItem = { key: string } & (
  | { type: 'category'; category: Category; ids: string[] }
  | { type: 'entry'; entry: Entry }
  | { type: 'skippedHeading' }
  | { type: 'skipped'; skipped: Skipped }
);

/** The rows of each group that has any, heading first. What is left behind comes last. */
export function groupRows({ offered, skipped }: ImportPreview): Map<Group, PreviewItem[]> {
  const byCategory = groupBy(offered, (entry) => shownCategory(entry));
  const groups = new Map<Group, PreviewItem[]>();
  for (const category of CATEGORIES) {
    const entries = byCategory.get(category);
    if (entries) groups.set(category, categoryRows(category, entries));
  }
  if (skipped.length > 0) groups.set('skipped', skippedRows(skipped));
  return groups;
}

function categoryRows(category: Category, entries: Entry[]): PreviewItem[] {
  const rows = entries.map((entry): PreviewItem => ({ type: 'entry', key: entry.id, entry }));
  return [{ type: 'category', key: category, category, ids: entries.map(({ id }) => id) }, ...rows];
}

function skippedRows(items: Skipped[]): PreviewItem[] {
  const rows = items.map((skipped, index): PreviewItem => ({
    type: 'skipped',
    key: `${index}`,
    skipped,
  }));
  return [{ type: 'skippedHeading', key: 'skipped' }, ...rows];
}
