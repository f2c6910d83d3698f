import Papa from 'papaparse';

import { checkItemCount, isFilled } from '../draft';
import { ImportError } from '../importError';
import { isKnownColumn } from './columns';

export type Row = string[];

export interface Table {
  above: Row[];
  header: Row;
  rows: Row[];
}

interface Guess {
  delimiter: string;
  headerIndex: number;
  header: Row;
  below: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for in this many lines. */
const PREVIEW_LINES = 50;
/** A spreadsheet can save this many lines and columns, even when nearly all of them are empty. */
const MAX_LINES = 2 ** 20 + 1;
const MAX_COLUMNS = 2 ** 14;

const VALUE_SIGNS = /\d{3}|[a-z]\d|@|:\/\//i;
const LONGEST_UNKNOWN_NAME = 60;

/** Finds the delimiter and the header, and leaves out empty rows. */
export function parseTable(file: string): Table {
  // Papa Parse takes one kind of line end for the whole file.
  const text = file.replace(/\r\n?/g, '\n');
  const [best] = DELIMITERS.flatMap((delimiter) => guessHeader(text, delimiter) ?? []).sort(
    (a, b) => knownCount(b.header) - knownCount(a.header) || width(b.header) - width(a.header),
  );
  if (!best || !isTable(best)) throw new ImportError('unknownFile');
  if (knownCount(best.header) < 3 && hasValues(best.header)) throw new ImportError('noHeader');

  const all = parseRows(text, best);
  const rows = all.slice(best.headerIndex + 1);
  return { above: all.slice(0, best.headerIndex), header: best.header, rows };
}

function parseRows(text: string, { delimiter, headerIndex }: Guess): Row[] {
  const rows: Row[] = [];
  let lines = 0;
  Papa.parse<Row>(text, {
    delimiter,
    fastMode: false,
    step: ({ data, errors }) => {
      if (errors.length > 0) throw new ImportError('brokenQuotes');
      if (data.length > MAX_COLUMNS) throw new ImportError('unknownFile');
      if (data.some(isFilled)) rows.push(data);
      lines += 1;
      if (lines > MAX_LINES) throw new ImportError('tooManyItems');
      checkItemCount(rows.length - headerIndex - 1);
    },
  });
  return rows;
}

/** Papa Parse's own guess goes by the first lines, so a title above the header misleads it. */
function guessHeader(text: string, delimiter: string): Guess | undefined {
  const { data } = Papa.parse<Row>(text, { delimiter, preview: PREVIEW_LINES, fastMode: false });
  if (data.some((row) => row.length > MAX_COLUMNS)) return undefined;
  const rows = data.filter((row) => row.some(isFilled));
  const headerIndex = rows.findIndex((row, index) => startsTable(row, rows.slice(index + 1)));
  const header = rows[headerIndex];
  return header && { delimiter, headerIndex, header, below: rows.slice(headerIndex + 1) };
}

/** A title above the table is narrower than the table, or has a better header right under it. */
function startsTable(row: Row, below: Row[]): boolean {
  const known = knownCount(row);
  const [next = []] = below;
  if (knownCount(next) > Math.max(known, 1) && !hasValues(next)) return false;

  const widths = below.map(width).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  if (row.filter(isFilled).length === 1) return known === 1 && usualWidth <= 1;
  return known > 0 || width(row) >= usualWidth;
}

/** Without one known column, only its regular shape tells a table from any other text. */
function isTable({ header, below }: Guess): boolean {
  if (knownCount(header) > 0) return true;
  const isRegular = below.length > 0 && below.every((row) => row.length === header.length);
  return isRegular && header.every((name) => name.length <= LONGEST_UNKNOWN_NAME);
}

/** Labels are never hidden, so a row of secrets must not be taken for the header. */
function hasValues(row: Row): boolean {
  return row.some((cell) => VALUE_SIGNS.test(cell) && !isKnownColumn(cell));
}

function knownCount(row: Row): number {
  return row.filter(isKnownColumn).length;
}

function width(row: Row): number {
  return row.map(isFilled).lastIndexOf(true) + 1;
}
