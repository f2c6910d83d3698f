import { sourceField, type Export, type SourceField, type SourceItem } from '../sourceItem';
import { applyType } from '../tables/itemTypes';
import { looksLikeSecret } from '../tables/secretLooks';
import { tableIn } from '../tables/splitText';
import type { Row } from '../tables/table';

/** "Title|ID,Type," starts the file. */
const FIRST_ROW = /^[^\n]{0,500}\|\d+"?,/;
const TITLE_AND_ID = /^([^]*)\|\d+$/;
/** "Label|kind|value". The value may hold bars of its own. */
const PACKED_FIELD = /^([^|]*)\|(\d+)\|([^]*)$/;
const CONCEALED_KINDS = ['8', '9'];

const OLD_FIRST_LINE = /^"?mSecure CSV export file/i;
/** Older versions write no labels, so a value is known by its type and place. */
const OLD_TYPES = new Map([
  ['Bank Accounts', ['Account number', 'PIN', 'Name', 'Branch', 'Phone']],
  ['Combinations', ['Code']],
  ['Credit Cards', ['Card number', 'Expiry', 'Name', 'PIN', 'Bank', 'Security code']],
  ['Email Accounts', ['Username', 'Password', 'POP3 host', 'SMTP host']],
  ['Frequent Flyer', ['Number', 'URL', 'Username', 'Password', 'Mileage']],
  ['Insurance', ['Policy number', 'Group number', 'Name', 'Date', 'Phone']],
  ['Memberships', ['Member number', 'Name', 'Date']],
  ['Note', []],
  ['Registration Codes', ['Licence key', 'Date']],
  ['Web Logins', ['URL', 'Username', 'Password']],
]);

/** Null unless the text is surely mSecure's export, which has no header. */
export function readMSecure(text: string): Export | null {
  const isOld = OLD_FIRST_LINE.test(text);
  if (!isOld && !FIRST_ROW.test(text)) return null;
  // The separator is declared, because the many bars would pass for it.
  const rows = tableIn(`sep=,\n${text}`)?.rows ?? [];
  if (isOld) return { source: 'mSecure', items: rows.slice(1).map((row) => () => oldItem(row)) };
  if (!rows.some(isLabelledRow)) return null;
  return { source: 'mSecure', items: rows.map((row) => () => labelledItem(row)) };
}

function isLabelledRow([title = '', , , , firstField = '']: Row): boolean {
  return TITLE_AND_ID.test(title) && PACKED_FIELD.test(firstField);
}

function labelledItem(row: Row): SourceItem {
  const [first = '', type = '', group = '', note = '', ...cells] = row;
  const title = TITLE_AND_ID.exec(first)?.[1];
  // The rest of a row that a line break has cut in two.
  if (title === undefined) return { title: '', fields: row.map(unpackField) };
  return toSourceItem({ title, type, group, note }, cells.map(unpackField));
}

function unpackField(cell: string): SourceField {
  const [, label = '', kind = '', value = cell] = PACKED_FIELD.exec(cell) ?? [];
  return { ...sourceField(label, value), isConcealed: CONCEALED_KINDS.includes(kind) };
}

function oldItem(row: Row): SourceItem {
  const [group = '', type = '', title = '', note = '', ...values] = row;
  const labels = OLD_TYPES.get(type);
  if (!labels && (title === '' || [group, type, title].some(looksLikeSecret))) {
    return { title: '', fields: row.map((cell) => sourceField('', cell)) };
  }
  // With more values than its type has, none is surely in its place.
  const isInPlace = values.slice(labels?.length).every((value) => value === '');
  const fields = values.map((value, at) => sourceField((isInPlace && labels?.[at]) || '', value));
  return toSourceItem({ title, type, group, note }, fields);
}

function toSourceItem(
  { title, type, group, note }: Record<'title' | 'type' | 'group' | 'note', string>,
  fields: SourceField[],
): SourceItem {
  const tags = group === 'Unassigned' ? '' : group;
  const item = { title, fields, tags, note: note.replaceAll('\\n', '\n') };
  applyType(item, sourceField('Type', type.replace(/^Web Logins$/, 'Login')));
  return item;
}
