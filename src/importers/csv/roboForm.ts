import Papa from 'papaparse';

import { unpackLastPass } from './packedFields';
import { sourceField, type SourceField, type SourceItem } from '../sourceItem';
import type { Row } from '../tables/table';

/** The first of a form's fields stands under this name, and the others past the last column. */
const FORM_KEYS = ['rffieldsv2', ''];
/** These mostly repeat the row's own address, login and password. */
const REPEATING_KEYS = ['matchurl', 'userid', 'password'];

/** A form's field has its kind before its value. */
const FORM_FIELD = /,(?:txt|pwd),/;

export function unpackRoboForm(item: SourceItem): SourceItem {
  const row = withoutFormInSight(item);
  const isExtra = ({ key }: SourceField): boolean => key === 'matchurl' || FORM_KEYS.includes(key);
  const main = row.fields.filter((field) => !isExtra(field)).map(withPlainValue);
  const isRepeat = ({ key, value }: SourceField): boolean =>
    REPEATING_KEYS.includes(key) && main.some((field) => field.value === value);
  const extras = row.fields
    .filter(isExtra)
    .map((cell) => withPlainValue(FORM_KEYS.includes(cell.key) ? formField(cell) : cell))
    .filter((field) => !isRepeat(field))
    // Without a key, a form's field cannot take the place of the row's own login or password.
    .map((field) => ({ ...field, key: field.key === 'totpkey' ? 'totp' : '' }));

  // RoboForm keeps what it imported from LastPass as LastPass wrote it.
  return unpackLastPass({
    ...row,
    title: unescaped(row.title),
    fields: main.concat(extras),
    note: unescaped(row.note ?? ''),
  });
}

/** Moving columns in a spreadsheet leaves the unnamed ones behind, under some other name. */
function withoutFormInSight(item: SourceItem): SourceItem {
  const strays = (['title', 'folder'] as const).filter((part) => FORM_FIELD.test(item[part] ?? ''));
  return strays.reduce(
    (row, part) => ({
      ...row,
      [part]: '',
      fields: [...row.fields, sourceField('', item[part] ?? '')],
    }),
    item,
  );
}

/** The cell is itself a line of CSV: three names, a kind and the value. */
function formField(cell: SourceField): SourceField {
  const { data, errors } = Papa.parse<Row>(cell.value, { delimiter: ',' });
  const [name = '', , , , ...value] = data[0] ?? [];
  if (errors.length > 0 || data.length > 1 || value.length === 0) return cell;
  return sourceField(name.replace(/\$$/, ''), value.join(','));
}

function withPlainValue(field: SourceField): SourceField {
  return { ...field, value: unescaped(field.value) };
}

/** An apostrophe stands before what a spreadsheet would take for a formula, and before itself. */
function unescaped(value: string): string {
  return value.replace(/^'(?=['@=+-])/, '');
}
