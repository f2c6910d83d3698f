import { makeEntry, roleField } from './entries';
import { analyse } from '../src/analysis/analyse';
import type { Problem } from '../src/analysis/findings';
import type { Entry, Field } from '../src/vault/model/entry';

export const NOW = new Date('2027-01-07T12:00:00.000Z');

export async function findingsIn(entries: Entry[], problem?: Problem) {
  const { findings } = await analyse(entries, NOW);
  return findings.filter((finding) => !problem || finding.problem === problem);
}

export const titlesIn = (findings) => findings.map(({ subject }) => subject.title);

export function login(title: string, value: string, field: Partial<Field> = {}) {
  const password = roleField('password', value, { valueChangedAt: NOW.toISOString(), ...field });
  return makeEntry({ title, category: 'password', fields: [password] });
}

export function passport(title: string, expiry: string, field: Partial<Field> = {}) {
  const fields = [roleField('expiry', expiry, field)];
  return makeEntry({ title, category: 'idDocument', template: 'passport', fields });
}

export function codesEntry(title: string, { remaining, total }) {
  const codes = Array.from({ length: total }, (_, index) => `4829105${index}`);
  const field = roleField('recoveryCodes', codes.join('\n'), { usedCodes: codes.slice(remaining) });
  return makeEntry({ title, category: 'recoveryCodes', fields: [field] });
}
