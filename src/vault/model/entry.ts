import * as v from 'valibot';

export const CATEGORIES = [
  'card',
  'pin',
  'wifi',
  'idDocument',
  'recoveryCodes',
  'note',
  'password',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const FIELD_KINDS = ['text', 'password', 'number', 'pin', 'multiline', 'date'] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

export interface Field {
  id: string;
  label: string;
  kind: FieldKind;
  value: string;
  hidden: boolean;
  order: number;
  valueChangedAt: string;
  /** What a template field means, whatever its label. Other clients may have roles that we lack. */
  role?: string;
  usedCodes?: string[];
}

export interface Entry {
  id: string;
  title: string;
  category: Category;
  fields: Field[];
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  revision: number;
  favorite?: boolean;
}

export const timeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => !Number.isNaN(Date.parse(time))),
);

const fieldSchema = v.looseObject({
  id: v.string(),
  label: v.string(),
  kind: v.picklist(FIELD_KINDS),
  value: v.string(),
  hidden: v.boolean(),
  order: v.pipe(v.number(), v.safeInteger()),
  valueChangedAt: timeSchema,
  role: v.optional(v.string()),
  usedCodes: v.optional(v.array(v.string())),
});

/**
 * An entry from a backup or another device. Only its structure is checked, and unknown keys are
 * kept, so that nothing once stored is refused or trimmed.
 */
export const entrySchema: v.GenericSchema<unknown, Entry> = v.looseObject({
  id: v.pipe(v.string(), v.regex(/^[\w-]{21}$/)),
  title: v.string(),
  category: v.picklist(CATEGORIES),
  fields: v.pipe(
    v.array(fieldSchema),
    v.check((fields) => hasUniqueIds(fields)),
  ),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  deleted: v.boolean(),
  revision: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  favorite: v.optional(v.boolean()),
});

export function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export function orderedFields(entry: Entry): Field[] {
  return [...entry.fields].sort((a, b) => a.order - b.order);
}
