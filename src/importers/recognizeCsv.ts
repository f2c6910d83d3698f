import { readAppExport } from './csv/appExport';
import { readMSecure } from './csv/mSecure';
import type { Export } from './sourceItem';
import { tableIn } from './tables/splitText';

const KEEPASS_1_HEADER = '"Account","Login Name","Password","Web Site","Comments"';

/** A known app's items, or a table whose columns are still to be decided. Null for other text. */
export function recognizeCsv(text: string, name?: string): Export | null {
  const mSecure = readMSecure(text);
  if (mSecure) return mSecure;
  const table = tableIn(text.startsWith(KEEPASS_1_HEADER) ? withoutBackslashEscapes(text) : text);
  if (!table) return null;
  const ownTable: Export = { source: 'CSV', items: [], tables: [{ ...table, name }] };
  return readAppExport(table.rows, text) ?? ownTable;
}

/** KeePass 1 puts a backslash before each quotation mark and each backslash. */
function withoutBackslashEscapes(text: string): string {
  return text.replace(/\\["\\]/g, (escape) => (escape === '\\"' ? '""' : '\\'));
}
