import fc from 'fast-check';

import { CATEGORIES, FIELD_KINDS, type Entry } from '../src/vault/model/entry';
import { ROLES } from '../src/vault/model/roles';

const AWKWARD_UNITS = [
  'Łódź',
  'κάρτα',
  'ї',
  'بطاقة',
  '鍵',
  '👩🏽‍💻',
  'e\u0301',
  '\ufeff',
  '\ud800',
  '\0',
  '\r\n',
  '"',
  '\\',
  ' ',
];

/** Text in any script, with the characters that encoders tend to lose. */
export const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...AWKWARD_UNITS) }),
);

const anyId = fc
  .uint8Array({ minLength: 16, maxLength: 16 })
  .map((bytes) => Buffer.from(bytes).toString('base64url').slice(0, 21));

export const anyTime = fc
  .date({ min: new Date(0), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** An object with every required key and any of the optional ones. */
function objectWith(required, optional) {
  return fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );
}

const unknownValue = fc.oneof(
  anyText,
  fc.integer(),
  fc.constant(null),
  fc.array(anyText, { maxLength: 2 }),
);

const anyField = objectWith(
  {
    id: anyId,
    label: anyText,
    kind: fc.constantFrom(...FIELD_KINDS),
    value: anyText,
    hidden: fc.boolean(),
    order: fc.integer(),
    valueChangedAt: anyTime,
  },
  {
    role: fc.constantFrom(...Object.keys(ROLES), 'aRoleFromALaterVersion'),
    usedCodes: fc.array(anyText, { maxLength: 3 }),
    aKeyFromALaterVersion: unknownValue,
  },
);

/** A live entry, perhaps with keys that this version does not know. */
export const anyEntry: fc.Arbitrary<Entry> = objectWith(
  {
    id: anyId,
    title: anyText,
    category: fc.constantFrom(...CATEGORIES),
    fields: fc.uniqueArray(anyField, { selector: (field) => field.id, maxLength: 4 }),
    createdAt: anyTime,
    updatedAt: anyTime,
    deleted: fc.constant(false),
    revision: fc.maxSafeNat(),
  },
  { favorite: fc.boolean(), aKeyFromALaterVersion: unknownValue },
);

export const anyEntries = fc.uniqueArray(anyEntry, { selector: (entry) => entry.id, maxLength: 4 });

/** The bytes with up to four stretches removed, added or replaced. */
export function mutationsOf(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.record({
    at: fc.nat(bytes.length),
    removed: fc.oneof(fc.nat(2), fc.nat(bytes.length)),
    added: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.string({ maxLength: 2 }).map((text) => Buffer.from(text)),
    ),
  });
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const mutated = Array.from(bytes);
    for (const { at, removed, added } of edits) mutated.splice(at, removed, ...added);
    return Uint8Array.from(mutated);
  });
}
