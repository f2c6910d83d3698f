import Papa from 'papaparse';

import { HEADER_ROWS } from './headerRow';
import { isTable } from './isTable';
import { checkCellCount, MAX_COLUMNS, SAMPLE_ROWS, shareOf, type Row, type Table } from './table';
import { groupBy } from '../../lib/groupBy';
import { checkMarkCount } from '../formats/markCount';
import { ImportError } from '../importError';
import { checkItemCount, isFilled } from '../sourceItem';

const PUNCTUATION = [';', ',', '|'];
/** Excel's way of naming the separator. */
const SEPARATOR_LINE = /^"?sep=([\t;,|:])"?[\t;, ]*\n/i;
const SAMPLE_LENGTH = 2_000_000;
/** A spreadsheet can save this many lines, even when nearly all of them are empty. */
const MAX_LINES = 2 ** 20 + 1;
/** Papa Parse builds a whole line before its cells can be counted. */
const MAX_SEPARATORS = 16_000_000;

/** The table in a text, without its empty rows. Null for any other text. */
export function tableIn(file: string): Table | null {
  // Papa Parse takes one kind of line end for the whole file.
  const lines = file.replace(/\r\n?/g, '\n');
  const declared = SEPARATOR_LINE.exec(lines)?.[1];
  const text = lines.replace(SEPARATOR_LINE, '');
  const separator = declared ?? bestSeparator(text);
  const isPadded = hasPadding(text, separator);
  const bare = isPadded ? withoutPadding(text, separator) : text;

  const isSpacedLikeProse = isPadded && ',;'.includes(separator);
  if (!declared && !isTable(firstRows(bare, separator), isSpacedLikeProse)) return null;
  return { rows: allRows(bare, separator), separator };
}

/**
 * Of two that fit equally well, a tab is taken, or else the one that comes first. A later one may be
 * part of a password, whose start would then join the title.
 */
function bestSeparator(text: string): string {
  const marks = PUNCTUATION.filter((mark) => text.includes(mark));
  marks.sort((a, b) => text.indexOf(a) - text.indexOf(b));
  const fits = ['\t', ...marks].map((separator) => ({
    separator,
    fit: fitOf(firstRows(text, separator)),
  }));
  return fits.reduce((best, next) => (next.fit > best.fit ? next : best)).separator;
}

/** It counts most that rows are split at all, and then that they are split alike. */
function fitOf(rows: Row[]): number {
  const split = rows.filter((row) => row.length > 1);
  const alike = [...groupBy(split, (row) => row.length).values()].map((group) => group.length);
  return (2 * split.length + Math.max(0, ...alike)) / Math.max(1, rows.length);
}

/** Matches a separator or a line's start, then any spaces, then a cell. */
function cellPattern(separator: string): RegExp {
  return new RegExp(`([${separator}]|^)( *)((?:"[^"]*")+ *|[^${separator}\\n]*)`, 'gm');
}

/** In a file typed as "a, b, c" nearly throughout, the spaces are no part of the values. */
function hasPadding(text: string, separator: string): boolean {
  const start = text.slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_ROWS).join('\n');
  // Even such a file may have its opening quotes right after the separator.
  const telling = [...start.matchAll(cellPattern(separator))].filter(
    ([, before, spaces, cell]) => before && cell && (spaces || !cell.startsWith('"')),
  );
  return shareOf(telling, ([, , spaces]) => spaces !== '') > 0.75;
}

function withoutPadding(text: string, separator: string): string {
  return text.replace(
    cellPattern(separator),
    (_match, before: string, _spaces, cell: string) => before + cell.trimEnd(),
  );
}

function firstRows(text: string, delimiter: string): Row[] {
  const options = { delimiter, preview: SAMPLE_ROWS, fastMode: false };
  const { data, errors } = Papa.parse<Row>(text.slice(0, SAMPLE_LENGTH), options);
  // A quotation mark out of place is a sign of the wrong separator, so its row counts as unsplit.
  const broken = new Set(errors.map(({ row }) => row));
  return data
    .map((row, index) => (broken.has(index) ? [row.join(delimiter)] : row))
    .filter((row) => row.length <= MAX_COLUMNS && row.some(isFilled));
}

function allRows(text: string, delimiter: string): Row[] {
  checkMarkCount(text, delimiter, MAX_SEPARATORS);
  const rows: Row[] = [];
  let lines = 0;
  let cells = 0;
  Papa.parse<Row>(text, {
    delimiter,
    fastMode: false,
    step: ({ data, errors }) => {
      if (errors.length > 0) throw new ImportError('brokenQuotes');
      if (data.length > MAX_COLUMNS) throw new ImportError('unknownFile');
      if (data.some(isFilled)) {
        rows.push(data);
        cells += data.length;
        checkCellCount(cells);
      }
      lines += 1;
      if (lines > MAX_LINES) throw new ImportError('tooManyItems');
      checkItemCount(rows.length - HEADER_ROWS);
    },
  });
  return rows;
}
