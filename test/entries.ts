import { nodeCrypto } from './phone/crypto';
import en from '../src/i18n/locales/en.json';
import { randomId } from '../src/security/randomId';
import type { Entry, Field } from '../src/vault/model/entry';
import { ROLES, type Role } from '../src/vault/model/roles';

export function makeField(overrides: Partial<Field> = {}): Field {
  return {
    id: randomId(nodeCrypto),
    label: 'Secret',
    kind: 'text',
    value: 'value',
    hidden: true,
    order: 0,
    valueChangedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** A template field, as the editor would make it in English. */
export function roleField(role: Role, value: string, overrides: Partial<Field> = {}): Field {
  return makeField({ label: en.roles[role], role, value, ...ROLES[role], ...overrides });
}

export function makeEntry({ fields = [], ...overrides }: Partial<Entry> = {}): Entry {
  const now = new Date().toISOString();
  return {
    id: randomId(nodeCrypto),
    title: 'Entry',
    category: 'other',
    fields: fields.map((field, order) => ({ ...field, order })),
    createdAt: now,
    updatedAt: now,
    deleted: false,
    revision: 1,
    ...overrides,
  };
}

export function pinEntry(title: string, pin: string): Entry {
  return makeEntry({ title, category: 'pin', fields: [roleField('pin', pin)] });
}

export function manyEntries(count: number): Entry[] {
  return Array.from({ length: count }, (_, index) => pinEntry(`Entry ${index + 1}`, '4821'));
}
