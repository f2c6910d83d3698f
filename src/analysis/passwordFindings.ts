import dayjs from 'dayjs';

import { subjectOf, type Finding, type Subject } from './findings';
import { groupBy } from '../lib/groupBy';
import { strengthOf, type Strength } from '../passwords/strength';
import type { Entry } from '../vault/model/entry';

const OLD_AFTER_DAYS = 365;

export interface Password {
  subject: Subject;
  value: string;
  strength: Strength;
}

export function passwordsIn(entry: Entry): Password[] {
  return entry.fields
    .filter(({ kind, value }) => kind === 'password' && value !== '')
    .map((field) => ({
      subject: subjectOf(entry, field),
      value: field.value,
      strength: strengthOf(field.value),
    }));
}

export function passwordFindings(passwords: Password[], now: Date): Finding[] {
  return [...weakAmong(passwords), ...reusedAmong(passwords), ...oldAmong(passwords, now)];
}

function weakAmong(passwords: Password[]): Finding[] {
  return passwords
    .filter(({ strength }) => strength.rating === 'weak')
    .map(({ subject, strength }) => {
      const reason = strength.isCommon ? 'common' : 'simple';
      return { problem: 'weak', reason, subject, strength };
    });
}

function reusedAmong(passwords: Password[]): Finding[] {
  return [...groupBy(passwords, ({ value }) => value).values()]
    .filter((sharing) => sharing.length > 1)
    .flatMap((sharing, index) =>
      sharing.map(({ subject, strength }) => ({
        problem: 'reused',
        reason: 'reused',
        subject,
        strength,
        group: index + 1,
      })),
    );
}

function oldAmong(passwords: Password[], now: Date): Finding[] {
  const oldBefore = dayjs(now).subtract(OLD_AFTER_DAYS, 'day').valueOf();
  return passwords
    .filter(({ subject }) => Date.parse(subject.valueChangedAt) < oldBefore)
    .map(({ subject, strength }) => ({ problem: 'old', reason: 'old', subject, strength }));
}
