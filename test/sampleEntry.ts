import type { Entry, Field } from '../src/vault/entry';

export const SAMPLE_TIME = '2027-01-07T12:00:00.000Z';

let count = 0;

function nextId(): string {
  return String(++count).padStart(21, '0');
}

export function sampleField(overrides: Partial<Field> = {}): Field {
  return {
    id: nextId(),
    label: 'Secret',
    kind: 'text',
    value: '0042',
    hidden: true,
    order: 0,
    valueChangedAt: SAMPLE_TIME,
    ...overrides,
  };
}

export function sampleEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: nextId(),
    title: 'Bike lock',
    category: 'other',
    fields: [sampleField()],
    createdAt: SAMPLE_TIME,
    updatedAt: SAMPLE_TIME,
    deleted: false,
    revision: 1,
    ...overrides,
  };
}
