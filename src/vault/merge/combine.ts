import { titleBeforeConflict } from './conflictCopy';
import { withMarksOf } from './marks';
import type { Twins } from './twins';
import { differInColor } from '../model/cardColors';
import { hasSameFieldContent } from '../model/content';
import { orderedFields, type Entry, type Field } from '../model/entry';

export type Side = keyof Twins;

/** One thing in which the twins differ. */
export interface Difference {
  /** `title`, `category`, `color`, or `field` and a field's ID. */
  key: string;
  /** Only for a field. One side may lack it. */
  fields?: Partial<Record<Side, Field>>;
  changedAt: Record<Side, string>;
  /** The later change. A field or colour that only one side has is kept. */
  suggested: Side;
}

export function differencesOf({ original, copy }: Twins): Difference[] {
  const ofEntry = { original: original.updatedAt, copy: copy.updatedAt };
  const laterEntry = laterOf(ofEntry) ?? 'original';
  const differences: Difference[] = [];
  if (titleBeforeConflict(copy, original) !== original.title) {
    differences.push({ key: 'title', changedAt: ofEntry, suggested: laterEntry });
  }
  if (copy.category !== original.category || copy.template !== original.template) {
    differences.push({ key: 'category', changedAt: ofEntry, suggested: laterEntry });
  }
  if (differInColor(original, copy)) {
    const suggested = onlySideWith({ original: original.color, copy: copy.color }) ?? laterEntry;
    differences.push({ key: 'color', changedAt: ofEntry, suggested });
  }

  for (const { key, fields } of pairFields({ original, copy })) {
    if (fields.original && fields.copy && hasSameFieldContent(fields.original, fields.copy))
      continue;
    const changedAt = {
      original: fields.original?.valueChangedAt ?? ofEntry.original,
      copy: fields.copy?.valueChangedAt ?? ofEntry.copy,
    };
    const suggested = onlySideWith(fields) ?? laterOf(changedAt) ?? laterEntry;
    differences.push({ key, fields, changedAt, suggested });
  }
  return differences;
}

/** The original, with the copy's side of the differences that have these keys. */
export function combine(twins: Twins, keysFromCopy: ReadonlySet<string>): Entry {
  const { original, copy } = twins;
  const fields = pairFields(twins)
    .flatMap((pair) => pair.fields[keysFromCopy.has(pair.key) ? 'copy' : 'original'] ?? [])
    .map((field, order) => ({ ...field, order }));
  const { category, template } = keysFromCopy.has('category') ? copy : original;
  const { color } = keysFromCopy.has('color') ? copy : original;
  const combined = {
    // Carries the keys that this release does not know.
    ...copy,
    ...original,
    title: keysFromCopy.has('title') ? titleBeforeConflict(copy, original) : original.title,
    category,
    template,
    ...(differInColor(original, copy) && { color }),
    fields,
  };
  return withMarksOf(original, withMarksOf(copy, combined));
}

/** A field that either side hides is hidden on both. */
function pairFields({ original, copy }: Twins): Required<Pick<Difference, 'key' | 'fields'>>[] {
  const all = [...orderedFields(original), ...orderedFields(copy)];
  const hiddenIds = new Set(all.filter(({ hidden }) => hidden).map(({ id }) => id));

  function fieldOf({ fields }: Entry, id: string): Field | undefined {
    const field = fields.find((candidate) => candidate.id === id);
    return field && { ...field, hidden: hiddenIds.has(id) };
  }

  return Array.from(new Set(all.map(({ id }) => id)), (id) => ({
    key: `field ${id}`,
    fields: { original: fieldOf(original, id), copy: fieldOf(copy, id) },
  }));
}

function onlySideWith({ original, copy }: Partial<Record<Side, unknown>>): Side | null {
  if (original && copy) return null;
  return original ? 'original' : 'copy';
}

function laterOf({ original, copy }: Record<Side, string>): Side | null {
  if (original === copy) return null;
  return Date.parse(original) > Date.parse(copy) ? 'original' : 'copy';
}
