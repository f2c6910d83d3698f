import { subjectOf, type Finding } from './findings';
import type { Entry } from '../vault/model/entry';
import { fieldWithRole } from '../vault/model/roles';
import { expiryFieldOf, expiryOf } from '../vault/values/expiry';
import { codeSupplyOf, hasCodes } from '../vault/values/recoveryCodes';

export function canRunOut(entry: Entry, now: Date): boolean {
  return expiryOf(entry, now) !== null || fieldWithRole(entry, 'recoveryCodes') !== undefined;
}

export function expiryFinding(entry: Entry, now: Date): Finding | null {
  const expiry = expiryOf(entry, now);
  if (!expiry || expiry.status === 'valid') return null;
  const field = expiryFieldOf(entry);
  if (!field) return null;

  const reason = expiry.status === 'expired' ? 'expired' : 'expiresSoon';
  return { problem: 'runningOut', reason, subject: subjectOf(entry, field), date: expiry.date };
}

export function codeFindings(entry: Entry): Finding[] {
  // Splitting a block into codes is slow, and one without a tick cannot be running out.
  const ticked = entry.fields.filter((field) => field.usedCodes?.length && hasCodes(field));
  return ticked.flatMap((field) => {
    const { status, remaining, total } = codeSupplyOf(field);
    if (status === 'enough') return [];
    const reason = status === 'allUsed' ? 'noCodes' : 'fewCodes';
    return { problem: 'runningOut', reason, subject: subjectOf(entry, field), remaining, total };
  });
}
