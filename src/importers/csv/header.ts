import Papa from 'papaparse';

import { ImportError } from '../importError';
import { isFilled } from '../sourceItem';
import { isKnownColumn } from './columns';

export type Row = string[];

export interface Guess {
  delimiter: string;
  headerIndex: number;
  header: Row;
  below: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for in this many lines and characters. */
const PREVIEW_LINES = 50;
const PREVIEW_LENGTH = 500_000;
/** As many as a spreadsheet has. */
export const MAX_COLUMNS = 2 ** 14;

/** A number, an email address or a link; and what could be either "hunter2" or "PIN2". */
const SURE_VALUE = /^[\d\s./-]*$|@|:\/\//;
const POSSIBLE_VALUE = /\d{3}|[a-z]\d/i;
const LONGEST_UNKNOWN_NAME = 60;

/** Finds the delimiter and the row of column names. */
export function findHeader(text: string): Guess {
  const start = text.slice(0, PREVIEW_LENGTH);
  const [best] = DELIMITERS.flatMap((delimiter) => guessHeader(start, delimiter) ?? []).sort(
    (a, b) => knownCount(b.header) - knownCount(a.header) || width(b.header) - width(a.header),
  );
  if (!best || !isTable(best)) throw new ImportError('unknownFile');
  if (holdsValues(best.header)) throw new ImportError('noHeader');
  return best;
}

/** Papa Parse's own guess goes by the first lines, so a title above the header misleads it. */
function guessHeader(text: string, delimiter: string): Guess | undefined {
  const { data } = Papa.parse<Row>(text, { delimiter, preview: PREVIEW_LINES, fastMode: false });
  if (data.some((row) => row.length > MAX_COLUMNS)) return undefined;
  const rows = data.filter((row) => row.some(isFilled));
  const headerIndex = rows.findIndex(startsTable);
  const header = rows[headerIndex];
  return header && { delimiter, headerIndex, header, below: rows.slice(headerIndex + 1) };
}

/** A title above the table is narrower than the table, or has a better header right under it. */
function startsTable(row: Row, index: number, rows: Row[]): boolean {
  const below = rows.slice(index + 1);
  const known = knownCount(row);
  const [next = []] = below;
  if (knownCount(next) > Math.max(known, 1) && !next.some(isSureValue)) return false;

  const widths = below.map(width).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  if (row.filter(isFilled).length === 1) return index === 0 && known === 1 && usualWidth <= 1;
  return known > 0 || width(row) >= usualWidth;
}

/** Without one known column, only its regular shape tells a table from any other text. */
function isTable({ header, below }: Guess): boolean {
  if (knownCount(header) > 0) return true;
  const isRegular = below.length > 0 && below.every((row) => row.length === header.length);
  return isRegular && header.every((name) => name.length <= LONGEST_UNKNOWN_NAME);
}

/** Labels are never hidden, so a row of secrets must not be taken for the header. */
function holdsValues(row: Row): boolean {
  // An item may be called "Bank" or "PIN", but hardly "Title" or "Name".
  const trust =
    knownCount(row) + (row.some((cell) => /^(?:title|name)$/i.test(cell.trim())) ? 1 : 0);
  if (trust >= 3) return false;
  return row.some((cell) => isSureValue(cell) || (trust < 2 && POSSIBLE_VALUE.test(cell)));
}

function isSureValue(cell: string): boolean {
  return isFilled(cell) && SURE_VALUE.test(cell);
}

function knownCount(row: Row): number {
  return row.filter(isKnownColumn).length;
}

function width(row: Row): number {
  return row.map(isFilled).lastIndexOf(true) + 1;
}
