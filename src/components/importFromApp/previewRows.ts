import { splitOffer, type ImportPreview } from '../../actions/importFromApp';
import type { Skipped } from '../../importers/sourceItem';
import { groupBy } from '../../lib/groupBy';
import { CATEGORIES, shownCategory, type Category, type Entry } from '../../vault/model/entry';

type OtherGroup = 'lookAlikes' | 'doubtful' | 'skipped';
export type Group = Category | OtherGroup;

export type PreviewItem = { key: string } & (
  | { type: 'category'; category: Category; ids: string[] }
  | { type: 'entry'; entry: Entry }
  | { type: 'heading'; group: OtherGroup }
  | { type: 'skipped'; skipped: Skipped }
);

/** The rows of each group that has any, heading first. What is left behind comes last. */
export function groupRows(preview: ImportPreview): Map<Group, PreviewItem[]> {
  const { skipped } = preview;
  const offer = splitOffer(preview);
  const byCategory = groupBy(offer.sure, (entry) => shownCategory(entry));
  const groups = new Map<Group, PreviewItem[]>();
  for (const category of CATEGORIES) {
    const entries = byCategory.get(category);
    if (entries) groups.set(category, categoryRows(category, entries));
  }
  for (const group of ['lookAlikes', 'doubtful'] as const) {
    const rows = offer[group].map(entryRow);
    if (rows.length > 0) groups.set(group, [heading(group), ...rows]);
  }
  if (skipped.length > 0) groups.set('skipped', skippedRows(skipped));
  return groups;
}

function heading(group: OtherGroup): PreviewItem {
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
