import * as v from 'valibot';

import { isFileField, type FileRef } from './fileRef';
import { idSchema } from './idSchema';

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
  /** Another client may have kinds that we lack. Show a field through `shownField`. */
  kind: string;
  value: string;
  hidden: boolean;
  order: number;
  valueChangedAt: string;
  /** What a template field means, whatever its label. Other clients may have roles that we lack. */
  role?: string;
  usedCodes?: string[];
  /** How the user had recovery codes split. Read the codes through `codesOf`. */
  codeSplit?: string;
  /** The lines of the value that the user said are no recovery codes, one a line. */
  leftOutLines?: string;
  /** Makes the field a file. It is unchecked, so read it through `isFileField`. */
  file?: unknown;
}

export type FileField = Field & { file: FileRef };

export interface Entry {
  id: string;
  title: string;
  /** Another client may have categories that we lack. Show it through `shownCategory`. */
  category: string;
  /** A ready-made template within the category. Read it through `templateOf`. */
  template?: string;
  /** A card's colour, by its name in the palette. Show it through `looksOf`. */
  color?: string;
  fields: Field[];
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
  revision: number;
  favorite?: boolean;
  /** A checksum of the title that it had in another app, by which a later import knows it. */
  importedAs?: number;
}

export const timeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => !Number.isNaN(Date.parse(time))),
);

const fieldSchema = v.looseObject({
  id: v.string(),
  label: v.string(),
  kind: v.string(),
  value: v.string(),
  hidden: v.boolean(),
  order: v.pipe(v.number(), v.safeInteger()),
  valueChangedAt: timeSchema,
  role: v.optional(v.string()),
  usedCodes: v.optional(v.array(v.string())),
  codeSplit: v.optional(v.string()),
  leftOutLines: v.optional(v.string()),
});

/**
 * An entry from a backup or another device. Only its structure is checked, and unknown keys are
 * kept, so that nothing once stored is refused or trimmed.
 */
export const entrySchema: v.GenericSchema<unknown, Entry> = v.looseObject({
  id: idSchema,
  title: v.string(),
  category: v.string(),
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

/** The `order` of a field that is to follow all of these. */
export function orderAfter(fields: Field[]): number {
  return Math.max(-1, ...fields.map(({ order }) => order)) + 1;
}

export function shownCategory({ category }: Pick<Entry, 'category'>): Category {
  return CATEGORIES.find((known) => known === category) ?? 'other';
}

/** A field of an unknown kind may hold anything, so it shows as hidden text. */
export function shownField(field: Field): Field & { kind: FieldKind } {
  const kind = FIELD_KINDS.find((known) => known === field.kind);
  return kind ? { ...field, kind } : { ...field, kind: 'text', hidden: true };
}

/** The fields that are filled in, in order and as they are shown. Files are not among them. */
export function shownFields(entry: Entry): Field[] {
  return orderedFields(entry).filter(holdsText).map(shownField);
}

function holdsText(field: Field): boolean {
  return field.value !== '' && !isOnlyFile(field);
}

/** A file's value only repeats its ID, unless someone typed over it in an older release. */
export function isOnlyFile(field: Field): field is FileField {
  return isFileField(field) && field.value === field.file.id;
}

export function fileFields(entry: Entry): FileField[] {
  return orderedFields(entry).filter(isFileField);
}

export function tombstoneOf({ id, createdAt, updatedAt, revision }: Entry): Entry {
  return {
    id,
    title: '',
    category: 'other',
    fields: [],
    createdAt,
    updatedAt,
    deleted: true,
    revision,
  };
}

/** The entry, with every field hidden that another version of it hides. */
export function hiddenLike(other: Entry, entry: Entry): Entry {
  const hiddenIds = other.fields.filter(({ hidden }) => hidden).map(({ id }) => id);
  const fields = entry.fields.map((field) =>
    hiddenIds.includes(field.id) ? { ...field, hidden: true } : field,
  );
  return { ...entry, fields };
}
