import type { Strength } from '../passwords/strength';
import type { Entry, Field } from '../vault/model/entry';

/** The most pressing comes first. */
const PROBLEMS = ['weak', 'reused', 'pins', 'runningOut', 'old'] as const;
export type Problem = (typeof PROBLEMS)[number];

/** Points at a field. It never holds the value. */
export interface Subject extends Pick<Entry, 'title' | 'category' | 'template' | 'color'> {
  entryId: string;
  fieldId: string;
  label: string;
  valueChangedAt: string;
}

type PasswordFlaw =
  | { problem: 'weak'; reason: 'common' | 'simple'; strength: Strength }
  | { problem: 'old'; reason: 'old'; strength: Strength }
  /** Fields that share a value have the same group, counted from 1. */
  | { problem: 'reused'; reason: 'reused'; strength: Strength; group: number };

export type PinFlaw =
  | { problem: 'pins'; reason: 'guessable' | 'birthDate' | 'cardNumber' }
  | { problem: 'pins'; reason: 'usedElsewhere'; otherTitle: string };

type Shortage =
  /** The date is null when it may not be shown. */
  | { problem: 'runningOut'; reason: 'expired' | 'expiresSoon'; date: string | null }
  | { problem: 'runningOut'; reason: 'noCodes' | 'fewCodes'; remaining: number; total: number };

export type Finding = { subject: Subject } & (PasswordFlaw | PinFlaw | Shortage);
export type Reason = Finding['reason'];

export function subjectOf(entry: Entry, field: Field): Subject {
  const { id: entryId, title, category, template, color } = entry;
  const { id: fieldId, label, valueChangedAt } = field;
  return { entryId, title, category, template, color, fieldId, label, valueChangedAt };
}

/** A field's ID is unique only within its entry. */
export function fieldKeyOf({ entryId, fieldId }: Pick<Subject, 'entryId' | 'fieldId'>): string {
  return `${entryId} ${fieldId}`;
}

export function problemsIn(findings: readonly Finding[]): Problem[] {
  return PROBLEMS.filter((problem) => findings.some((finding) => finding.problem === problem));
}

export interface FieldCounts {
  passwords: number;
  pins: number;
  runningOut: number;
}

/** A password that is weak, reused and old is one thing to change, and counts once. */
export function countFields(findings: readonly Finding[]): FieldCounts {
  function count(...problems: Problem[]): number {
    const matching = findings.filter(({ problem }) => problems.includes(problem));
    return new Set(matching.map(({ subject }) => fieldKeyOf(subject))).size;
  }
  return {
    passwords: count('weak', 'reused', 'old'),
    pins: count('pins'),
    runningOut: count('runningOut'),
  };
}
