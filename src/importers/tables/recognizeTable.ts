import type { Table } from './table';
import { readAppExport } from '../csv/appExport';
import type { Export } from '../sourceItem';

/** A known app's items, or else the table itself, whose columns are still to be decided. */
export function recognizeTable(table: Table): Export {
  return readAppExport(table.rows) ?? { source: 'CSV', items: [], tables: [table] };
}
