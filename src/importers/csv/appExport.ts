import { layoutOf, type Layout } from './columns';
import { readEnpassRows } from './enpassRows';
import { readKeeperRows } from './keeperRows';
import { unpackLastPass, unpackProtonPass } from './packedFields';
import { unpackRoboForm } from './roboForm';
import type { SourceItem, Export } from '../sourceItem';
import { toSourceItem } from '../tables/rowItem';
import type { Row } from '../tables/table';

const KEEPASS_BIN = /^(?:[^/]*\/)?Recycle Bin(?:\/|$)/;
const HTML_ENTITY = /&(?:amp|lt|gt|quot|#0?39);/;

/** Null unless the rows of this text are surely a known app's export. */
export function readAppExport(rows: Row[], text: string): Export | null {
  return readByHeader(rows) ?? readEnpassRows(rows) ?? readKeeperRows(rows, text);
}

function readByHeader([header = [], ...rows]: Row[]): Export | null {
  const layout = layoutOf(header);
  if (!layout) return null;
  const itemRows = rows.filter((row) => !isFolderRow(row, layout));
  return {
    source: 'CSV',
    items: itemRows.map((row) => () => withAppRules(toSourceItem(row, layout.columns), layout)),
  };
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

function withAppRules(item: SourceItem, { app, columns }: Layout): SourceItem {
  const has = (wanted: string): boolean => columns.some(({ key }) => key === wanted);
  switch (app) {
    case 'lastPass':
      return withEntityNotice(unpackLastPass(item));
    case 'protonPass':
      return unpackProtonPass(item);
    case 'roboForm':
      // Older exports are not known to escape anything, so they stay as written.
      return has('rffieldsv2') ? unpackRoboForm(item) : item;
    case 'keePassXc':
      return withKeePassGroup(item, has('icon'));
    case 'dashlaneIds':
      // Here the type "card" is an identity card.
      return {
        ...item,
        template: item.template === 'card' ? 'idCard' : (item.template ?? 'idDocument'),
      };
    case 'dashlanePersonal':
      return { ...item, template: 'other' };
    case 'dashlanePayments':
      return withDashlaneAccountName(item);
    default:
      return item;
  }
}

/** Some LastPass exports write "&" as "&amp;", but a password may also really hold those letters. */
function withEntityNotice(item: SourceItem): SourceItem {
  const values = [item.note ?? '', ...item.fields.map(({ value }) => value)];
  const htmlEntities = values.some((value) => HTML_ENTITY.test(value));
  return { ...item, leftBehind: { ...item.leftBehind, htmlEntities } };
}

/**
 * The top group is the database itself, and not a folder. A table without KeePassXC's icons may be
 * a person's own, so there only the usual name counts.
 */
function withKeePassGroup(item: SourceItem, hasIcons: boolean): SourceItem {
  const { folder = '' } = item;
  const topGroup = hasIcons ? /^[^/]*/ : /^Root(?:\/|$)/;
  return { ...item, folder: folder.replace(topGroup, ''), trashed: KEEPASS_BIN.test(folder) };
}

/** Dashlane's "account_name" is a bank account's title, but the name on a card. */
function withDashlaneAccountName(item: SourceItem): SourceItem {
  const name = item.fields.find((field) => field.key === 'accountname');
  const fields = item.fields.map((field) => (field === name ? { ...field, key: 'name' } : field));
  return { ...item, fields, title: item.title || (name?.value ?? '') };
}
