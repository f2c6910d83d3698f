import { layoutOf, type App, type Column, type Layout } from './columns';
import type { Row } from './header';
import { applyType } from './itemTypes';
import { fieldsInJson, fieldsInLines, unpackLastPass } from './packedFields';
import { parseTable } from './table';
import { draftField, isFilled, type Draft, type Export, type Skipped } from '../draft';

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
    items: itemRows.map((row) => () => withAppRules(toDraft(row, layout.columns), layout.app)),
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
  const { fields, note } = toDraft(row, columns);
  return !note && fields.length === 1 && fields[0]?.key === (app === 'nordPass' ? 'type' : 'url');
}

function toDraft(row: Row, columns: Column[]): Draft {
  const roundedDigits = row.some((value) => ROUNDED_NUMBER.test(value));
  const draft: Draft = { title: '', fields: [], leftBehind: { roundedDigits } };
  row.forEach((value, index) => {
    if (value !== '') addCell(draft, columns[index] ?? UNNAMED_COLUMN, value);
  });
  return draft;
}

/** A cell that does not fit its column's use becomes a field. */
function addCell(draft: Draft, { key, label, use }: Column, value: string): void {
  const field = draftField(label, value, key);
  switch (use) {
    case 'title':
    case 'note':
    case 'folder':
    case 'tags':
      if (draft[use]) draft.fields.push(field);
      else draft[use] = value;
      return;
    case 'type':
      return applyType(draft, field);
    case 'favorite':
      if (YES.test(value.trim())) draft.favorite = true;
      else if (!NO.test(value.trim())) draft.fields.push(field);
      return;
    case 'changedAt':
      draft.changedAt = Date.parse(value);
      return;
    case 'fieldLines':
      draft.fields = draft.fields.concat(fieldsInLines(value, ': '));
      return;
    case 'fieldsJson':
      draft.fields = draft.fields.concat(fieldsInJson(field));
      return;
    case 'field':
      draft.fields.push(field);
      return;
    case 'setting':
      return;
  }
}

function withAppRules(draft: Draft, app?: App): Draft {
  switch (app) {
    case 'lastPass':
      return unpackLastPass(draft);
    case 'keePassXc':
      return { ...draft, trashed: KEEPASS_BIN.test(draft.folder ?? '') };
    case 'dashlaneIds':
      // Here the type "card" is an identity card.
      return { ...draft, category: 'idDocument' };
    case 'dashlanePersonal':
      return { ...draft, category: 'other' };
    case 'dashlanePayments':
      return withDashlaneAccountName(draft);
    default:
      return draft;
  }
}

/** Dashlane's "account_name" is a bank account's title, but the name on a card. */
function withDashlaneAccountName(draft: Draft): Draft {
  const name = draft.fields.find((field) => field.key === 'accountname');
  const fields = draft.fields.map((field) => (field === name ? { ...field, key: 'name' } : field));
  return { ...draft, fields, title: draft.title || (name?.value ?? '') };
}
