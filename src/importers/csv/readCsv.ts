import { layoutOf, type App, type Column, type Layout } from './columns';
import type { Row } from './header';
import { applyType } from './itemTypes';
import { fieldsInJson, fieldsInLines, unpackLastPass } from './packedFields';
import { parseTable } from './table';
import { sourceField, isFilled, type SourceItem, type Export, type Skipped } from '../sourceItem';

const UNNAMED_COLUMN: Column = { key: '', label: '', use: 'field' };
/** What a spreadsheet makes of a card number: 4.24242E+15. */
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
const YES = /^(?:1|true|yes|x)$/i;
const NO = /^(?:0|false|no)$/i;
const KEEPASS_BIN = /^(?:[^/]*\/)?Recycle Bin(?:\/|$)/;

export function readCsv(text: string): Export {
  const { above, header, rows } = parseTable(text);
  const layout = layoutOf(header);
  const itemRows = rows.filter((row) => !isFolderRow(row, layout));
  return {
    source: 'CSV',
    items: itemRows.map((row) => () => withAppRules(toSourceItem(row, layout.columns), layout.app)),
    skipped: above.flatMap(skipUnlessTitle),
  };
}

function skipUnlessTitle(row: Row): Skipped[] {
  const [title = '', ...rest] = row.filter(isFilled);
  return rest.length === 0 ? [] : [{ title, reason: 'outsideItems', whole: false }];
}

/** NordPass and LastPass give each folder a row, which holds nothing but its name. */
function isFolderRow(row: Row, { app, columns }: Layout): boolean {
  const isMarked =
    (app === 'nordPass' && row.includes('folder')) ||
    (app === 'lastPass' && row.includes('http://group'));
  if (!isMarked) return false;
  const { fields, note } = toSourceItem(row, columns);
  return !note && fields.length === 1 && fields[0]?.key === (app === 'nordPass' ? 'type' : 'url');
}

function toSourceItem(row: Row, columns: Column[]): SourceItem {
  const roundedDigits = row.some((value) => ROUNDED_NUMBER.test(value));
  const item: SourceItem = { title: '', fields: [], leftBehind: { roundedDigits } };
  row.forEach((value, index) => {
    if (value !== '') addCell(item, columns[index] ?? UNNAMED_COLUMN, value);
  });
  return item;
}

/** A cell that does not fit its column's use becomes a field. */
function addCell(item: SourceItem, { key, label, use }: Column, value: string): void {
  const field = sourceField(label, value, key);
  switch (use) {
    case 'title':
    case 'note':
    case 'folder':
    case 'tags':
      if (item[use]) item.fields.push(field);
      else item[use] = value;
      return;
    case 'type':
      return applyType(item, field);
    case 'favorite':
      if (YES.test(value.trim())) item.favorite = true;
      else if (!NO.test(value.trim())) item.fields.push(field);
      return;
    case 'changedAt':
      item.changedAt = Date.parse(value);
      return;
    case 'fieldLines':
      item.fields = item.fields.concat(fieldsInLines(value, ': '));
      return;
    case 'fieldsJson':
      item.fields = item.fields.concat(fieldsInJson(field));
      return;
    case 'field':
      item.fields.push(field);
      return;
    case 'setting':
      return;
  }
}

function withAppRules(item: SourceItem, app?: App): SourceItem {
  switch (app) {
    case 'lastPass':
      return unpackLastPass(item);
    case 'keePassXc':
      return { ...item, trashed: KEEPASS_BIN.test(item.folder ?? '') };
    case 'dashlaneIds':
      // Here the type "card" is an identity card.
      return { ...item, template: 'idDocument' };
    case 'dashlanePersonal':
      return { ...item, template: 'other' };
    case 'dashlanePayments':
      return withDashlaneAccountName(item);
    default:
      return item;
  }
}

/** Dashlane's "account_name" is a bank account's title, but the name on a card. */
function withDashlaneAccountName(item: SourceItem): SourceItem {
  const name = item.fields.find((field) => field.key === 'accountname');
  const fields = item.fields.map((field) => (field === name ? { ...field, key: 'name' } : field));
  return { ...item, fields, title: item.title || (name?.value ?? '') };
}
