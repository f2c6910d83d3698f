import type { FieldContent } from './arrange';
import type { Labels } from './labels';
import {
  isLongerThan,
  jsonByteLength,
  MAX_ENTRY_BYTES,
  MAX_FIELDS,
  MAX_FILES_PER_ENTRY,
  MAX_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VALUE_LENGTH,
  shorten,
} from '../vault/model/limits';

export interface Page {
  title: string;
  fields: FieldContent[];
}

/** Room for an entry's title, ID and times, and for each field's ID, order and time. */
const ENTRY_OVERHEAD_BYTES = 1024;
const FIELD_OVERHEAD_BYTES = 128;
const ROOM_FOR_FIELDS = MAX_ENTRY_BYTES - ENTRY_OVERHEAD_BYTES;

/** Fits an item into the vault's limits without losing anything. Each page becomes an entry. */
export function fitLimits(title: string, fields: FieldContent[], labels: Labels): Page[] {
  const all = isLongerThan(title, MAX_TITLE_LENGTH)
    ? [...fields, wholeText(labels.fullTitle, title)]
    : fields;
  const fitted = all.flatMap((field) => fitField(field, labels));
  return intoPages(fitted).map((pageFields, index) => ({
    title: numbered(title, index, MAX_TITLE_LENGTH),
    fields: pageFields,
  }));
}

function fitField(field: FieldContent, labels: Labels): FieldContent[] {
  if (!isLongerThan(field.label, MAX_LABEL_LENGTH)) return splitValue(field);
  return [
    ...splitValue({ ...field, label: shorten(field.label, MAX_LABEL_LENGTH) }),
    ...splitValue(wholeText(labels.fullLabel, field.label)),
  ];
}

function wholeText(label: string, value: string): FieldContent {
  return { label, value, kind: 'multiline', hidden: true };
}

function splitValue(field: FieldContent): FieldContent[] {
  if (field.value.length <= MAX_VALUE_LENGTH) return [field];
  const { kind, hidden } = field;
  const pieces = field.value.match(new RegExp(`[^]{1,${MAX_VALUE_LENGTH}}`, 'gu')) ?? [];
  return pieces.map((value, index) =>
    index === 0
      ? { ...field, value }
      : { label: numbered(field.label, index, MAX_LABEL_LENGTH), kind, value, hidden },
  );
}

function intoPages(fields: FieldContent[]): FieldContent[][] {
  // Nearly every item is too small to be worth measuring in bytes.
  const length = fields.reduce((sum, field) => sum + field.value.length, 0);
  if (fields.length <= MAX_FILES_PER_ENTRY && length <= MAX_VALUE_LENGTH) return [fields];

  let page: FieldContent[] = [];
  const pages = [page];
  let usedBytes = 0;
  for (const field of fields) {
    const bytes = jsonByteLength(field) + FIELD_OVERHEAD_BYTES;
    if (!hasPlaceFor(field, page) || usedBytes + bytes > ROOM_FOR_FIELDS) {
      page = [];
      pages.push(page);
      usedBytes = 0;
    }
    page.push(field);
    usedBytes += bytes;
  }
  return pages;
}

function hasPlaceFor(field: FieldContent, page: FieldContent[]): boolean {
  if (page.length === MAX_FIELDS) return false;
  return !field.file || page.filter(({ file }) => file).length < MAX_FILES_PER_ENTRY;
}

/** "Note", "Note (2)", "Note (3)", each within the limit. */
function numbered(text: string, index: number, limit: number): string {
  const number = index === 0 ? '' : ` (${index + 1})`;
  // The text may be megabytes long, and only its start is needed.
  return shorten(text.slice(0, MAX_VALUE_LENGTH), limit - number.length) + number;
}
