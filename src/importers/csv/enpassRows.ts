import { pairsIn, withSafeName, type Pair } from './pairs';
import { isRoleKey } from '../roles';
import {
  nameKey,
  sourceField,
  type Export,
  type SourceField,
  type SourceItem,
} from '../sourceItem';
import { SAMPLE_ROWS, shareOf, type Row } from '../tables/table';

/** Only Enpass 5 starts with this line. */
const OLD_HEADER = /^Title,Field,Value,Field,Value,\.+,Note$/;

/** Each of Enpass's rows is a title, then a name and a value for each field, then perhaps a note. */
export function readEnpassRows(rows: Row[]): Export | null {
  const hasHeader = OLD_HEADER.test(rows[0]?.join() ?? '');
  if (!hasHeader && !holdsPairs(rows.slice(0, SAMPLE_ROWS))) return null;
  const items = rows.slice(hasHeader ? 1 : 0).map((row) => () => toSourceItem(row));
  return { source: 'Enpass', items };
}

/** In a table with a header only that row holds names, and it has them in the values' places too. */
function holdsPairs(rows: Row[]): boolean {
  const items = rows.map((row) => toSourceItem(row).fields).filter((fields) => fields.length > 0);
  const isKnown = ({ key, value }: SourceField): boolean =>
    isRoleKey(key) && !isRoleKey(nameKey(value));
  const isTelling = (fields: SourceField[]): boolean =>
    fields.some((field) => field.isConcealed && isKnown(field)) ||
    (fields.slice(0, 2).filter(isKnown).length === 2 && fields.every(({ label }) => label !== ''));
  // A spreadsheet fills short rows up, and then a note cannot be told from a name.
  const isFilledUp = rows.some((row) => row.length > 3 && row.slice(-3).join('') === '');
  return (
    !isFilledUp && items.some(isTelling) && shareOf(items, (fields) => fields.some(isKnown)) > 0.5
  );
}

function toSourceItem([title = '', ...cells]: Row): SourceItem {
  const note = cells.length % 2 === 1 ? cells.pop() : undefined;
  return { title, fields: pairsIn(cells).flatMap(toFields), note };
}

/** A star before its name marks a field that Enpass masks. */
function toFields([name, cell]: Pair): SourceField[] {
  return withSafeName([name.replace(/^\*/, ''), cell]).map(([label, value]) => {
    const field = sourceField(label, value);
    return {
      ...field,
      isConcealed: name.startsWith('*'),
      isOneTimeKey: field.key === 'onetimecode',
    };
  });
}
