import { readMSecure } from './csv/mSecure';
import type { Export } from './sourceItem';
import { recognizeTable } from './tables/recognizeTable';
import { tableIn } from './tables/splitText';

const KEEPASS_1_HEADER = '"Account","Login Name","Password","Web Site","Comments"';

/** Null for a text that is no table. */
export function recognizeCsv(text: string, name?: string): Export | null {
  const mSecure = readMSecure(text);
  if (mSecure) return mSecure;
  const table = tableIn(text.startsWith(KEEPASS_1_HEADER) ? withoutBackslashEscapes(text) : text);
  return table && recognizeTable({ ...table, name });
}

/** KeePass 1 puts a backslash before each quotation mark and each backslash. */
function withoutBackslashEscapes(text: string): string {
  return text.replace(/\\["\\]/g, (escape) => (escape === '\\"' ? '""' : '\\'));
}
