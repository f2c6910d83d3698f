import { splitOffer, type ImportPreview } from '../../actions/importFromApp';
import type { Skipped } from '../../importers/sourceItem';
import { groupBy } from '../../lib/groupBy';
import { CATEGORIES, shownCategory, type Category, type Entry } from '../../vault/model/entry';

export type Group = Category | 'doubtful' | 'skipped';

export type PreviewItem = { key: string } & (
  | { type: 'category'; category: Category; ids: string[] }
  | { type: 'entry'; entry: Entry }
  | { type: 'heading'; group: 'doubtful' | 'skipped' }
  | { type: 'skipped'; skipped: Skipped }
);

/** The rows of each group that has any, heading first. What is left behind comes last. */
export function groupRows(preview: ImportPreview): Map<Group, PreviewItem[]> {
  const { skipped } = preview;
  const { sure, doubtful } = splitOffer(preview);
  const byCategory = groupBy(sure, (entry) => shownCategory(entry));
  const groups = new Map<Group, PreviewItem[]>();
  for (const category of CATEGORIES) {
    const entries = byCategory.get(category);
    if (entries) groups.set(category, categoryRows(category, entries));
  }
  if (doubtful.length > 0) groups.set('doubtful', [heading('doubtful'), ...doubtful.map(entryRow)]);
  if (skipped.length > 0) groups.set('skipped', skippedRows(skipped));
  return groups;
}

function heading(group: 'doubtful' | 'skipped'): PreviewItem {
  return { type: 'heading', key: group, group };
}

function entryRow(entry: Entry): PreviewItem {
  return { type: 'entry', key: entry.id, entry };
}

function categoryRows(category: Category, entries: Entry[]): PreviewItem[] {
  const rows = entries.map(entryRow);
  return [{ type: 'category', key: category, category, ids: entries.map(({ id }) => id) }, ...rows];
}

function skippedRows(items: Skipped[]): PreviewItem[] {
  const rows = items.map((skipped, index): PreviewItem => ({
    type: 'skipped',
    key: `${index}`,
    skipped,
  }));
  return [heading('skipped'), ...rows];
}
