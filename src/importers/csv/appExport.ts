import { layoutOf, type App, type Layout } from './columns';
import { unpackLastPass } from './packedFields';
import type { SourceItem, Export } from '../sourceItem';
import { toSourceItem } from '../tables/rowItem';
import type { Row } from '../tables/table';

const KEEPASS_BIN = /^(?:[^/]*\/)?Recycle Bin(?:\/|$)/;

/** Null unless the rows are surely a known app's export. */
export function readAppExport([header = [], ...rows]: Row[]): Export | null {
  const layout = layoutOf(header);
  if (!layout) return null;
  const itemRows = rows.filter((row) => !isFolderRow(row, layout));
  return {
    source: 'CSV',
    items: itemRows.map((row) => () => withAppRules(toSourceItem(row, layout.columns), layout.app)),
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

function withAppRules(item: SourceItem, app: App): SourceItem {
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
