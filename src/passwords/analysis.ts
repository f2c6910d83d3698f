import dayjs from 'dayjs';

import { strengthOf } from './strength';
import type { Category, Entry, Field } from '../vault/entry';

export const OLD_AFTER_DAYS = 365;

/** Points at a password field. It never holds the value. */
export interface Finding {
  entryId: string;
  fieldId: string;
  title: string;
  label: string;
  category: Category;
  bits: number;
  isCommon: boolean;
  valueChangedAt: string;
}

export interface ReusedFinding extends Finding {
  /** How many fields hold this value, this one included. */
  sharedBy: number;
  /** Findings that share a value have the same number, counted from 1. */
  group: number;
}

export interface Analysis {
  /** How many password fields have a value. */
  checked: number;
  weak: Finding[];
  reused: ReusedFinding[];
  old: Finding[];
}

export const FINDING_ORDERS = ['title', 'weakest', 'oldest'] as const;
export type FindingOrder = (typeof FINDING_ORDERS)[number];

export function analyse(entries: readonly Entry[], now: Date): Analysis {
  const oldBefore = dayjs(now).subtract(OLD_AFTER_DAYS, 'day').valueOf();
  const findingsByValue = new Map<string, Finding[]>();
  const weak: Finding[] = [];
  const old: Finding[] = [];
  let checked = 0;

  for (const entry of entries) {
    for (const field of passwordFields(entry)) {
      const { bits, rating, isCommon } = strengthOf(field.value);
      const finding: Finding = {
        entryId: entry.id,
        fieldId: field.id,
        title: entry.title,
        label: field.label,
        category: entry.category,
        bits,
        isCommon,
        valueChangedAt: field.valueChangedAt,
      };
      checked++;
      if (rating === 'weak') weak.push(finding);
      if (Date.parse(field.valueChangedAt) < oldBefore) old.push(finding);

      const sharing = findingsByValue.get(field.value);
      if (sharing) sharing.push(finding);
      else findingsByValue.set(field.value, [finding]);
    }
  }
  return { checked, weak, reused: reusedAmong([...findingsByValue.values()]), old };
}

function passwordFields(entry: Entry): Field[] {
  if (entry.deleted) return [];
  return entry.fields.filter((field) => field.kind === 'password' && field.value !== '');
}

function reusedAmong(groups: Finding[][]): ReusedFinding[] {
  return groups
    .filter((findings) => findings.length > 1)
    .flatMap((findings, index) =>
      findings.map((finding) => ({ ...finding, sharedBy: findings.length, group: index + 1 })),
    );
}

export function sortFindings<Item extends Finding>(
  findings: readonly Item[],
  order: FindingOrder,
): Item[] {
  return [...findings].sort(comparisonFor(order));
}

function comparisonFor(order: FindingOrder): (a: Finding, b: Finding) => number {
  switch (order) {
    case 'title': {
      const collator = new Intl.Collator(undefined, { numeric: true });
      return (a, b) => collator.compare(a.title, b.title);
    }
    case 'weakest':
      return (a, b) => Number(b.isCommon) - Number(a.isCommon) || a.bits - b.bits;
    case 'oldest':
      return (a, b) => Date.parse(a.valueChangedAt) - Date.parse(b.valueChangedAt);
  }
}
