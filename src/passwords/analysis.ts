import dayjs from 'dayjs';

import { strengthOf } from './strength';
import { groupBy } from '../lib/groupBy';
import { shownCategory, type Category, type Entry, type Field } from '../vault/model/entry';

const OLD_AFTER_DAYS = 365;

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

/** The worst comes first. */
export const PROBLEMS = ['weak', 'reused', 'old'] as const;
export type Problem = (typeof PROBLEMS)[number];

export const FINDING_ORDERS = ['title', 'weakest', 'oldest'] as const;
export type FindingOrder = (typeof FINDING_ORDERS)[number];

interface CheckedField {
  value: string;
  isWeak: boolean;
  finding: Finding;
}

export function analyse(entries: readonly Entry[], now: Date): Analysis {
  const fields = entries.flatMap((entry) =>
    passwordFields(entry).map((field) => check(entry, field)),
  );
  const oldBefore = dayjs(now).subtract(OLD_AFTER_DAYS, 'day').valueOf();
  return {
    checked: fields.length,
    weak: fields.filter((field) => field.isWeak).map((field) => field.finding),
    reused: reusedAmong(fields),
    old: fields
      .map((field) => field.finding)
      .filter((finding) => Date.parse(finding.valueChangedAt) < oldBefore),
  };
}

function passwordFields(entry: Entry): Field[] {
  if (entry.deleted) return [];
  return entry.fields.filter((field) => field.kind === 'password' && field.value !== '');
}

function check(entry: Entry, field: Field): CheckedField {
  const { bits, rating, isCommon } = strengthOf(field.value);
  const finding = {
    entryId: entry.id,
    fieldId: field.id,
    title: entry.title,
    label: field.label,
    category: shownCategory(entry),
    bits,
    isCommon,
    valueChangedAt: field.valueChangedAt,
  };
  return { value: field.value, isWeak: rating === 'weak', finding };
}

function reusedAmong(fields: CheckedField[]): ReusedFinding[] {
  return [...groupBy(fields, (field) => field.value).values()]
    .filter((sharing) => sharing.length > 1)
    .flatMap((sharing, index) =>
      sharing.map(({ finding }) => ({ ...finding, sharedBy: sharing.length, group: index + 1 })),
    );
}

export function problemsIn(analysis: Analysis): Problem[] {
  return PROBLEMS.filter((problem) => analysis[problem].length > 0);
}

/** A field's ID is unique only within its entry. */
export function keyOf({ entryId, fieldId }: Finding): string {
  return `${entryId} ${fieldId}`;
}

/** Counts each field once, under its worst problem, so that the counts add up to `checked`. */
export function countByWorstProblem(analysis: Analysis): Record<Problem | 'none', number> {
  const counts = { weak: 0, reused: 0, old: 0 };
  const counted = new Set<string>();
  for (const problem of PROBLEMS) {
    const before = counted.size;
    for (const finding of analysis[problem]) counted.add(keyOf(finding));
    counts[problem] = counted.size - before;
  }
  return { ...counts, none: analysis.checked - counted.size };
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
