import Papa from 'papaparse';

import { findHeader, MAX_COLUMNS, type Guess, type Row } from './header';
import { ImportError } from '../importError';
import { checkItemCount, isFilled } from '../sourceItem';

export interface Table {
  above: Row[];
  header: Row;
  rows: Row[];
}

/** A spreadsheet can save this many lines, even when nearly all of them are empty. */
const MAX_LINES = 2 ** 20 + 1;

/** Empty rows are left out. */
export function parseTable(file: string): Table {
  // Papa Parse takes one kind of line end for the whole file.
  const text = file.replace(/\r\n?/g, '\n');
  const guess = findHeader(text);
  const all = parseSpacedRows(text, guess) ?? withoutPadding(parseRows(text, guess), guess);
  const rows = all.slice(guess.headerIndex + 1);
  return { above: all.slice(0, guess.headerIndex), header: guess.header, rows };
}

/** In a file typed as "a, b, c" throughout, the spaces are no part of the values. */
function parseSpacedRows(text: string, guess: Guess): Row[] | undefined {
  const { delimiter, header, headerIndex } = guess;
  if (!header[1]?.startsWith(' ')) return undefined;
  const { data, errors, meta } = Papa.parse<Row>(text, {
    delimiter: `${delimiter} `,
    preview: MAX_LINES,
    fastMode: false,
  });
  const rows = data.filter((row) => row.some(isFilled));
  const isSpaced = (row: Row): boolean =>
    row.length === header.length && !row.some((cell) => cell.includes(`${delimiter}"`));
  const isRegular = rows.slice(headerIndex).every(isSpaced);
  return isRegular && errors.length === 0 && !meta.truncated ? rows : undefined;
}

/** The same file when its quoted cells have no space before them. */
function withoutPadding(rows: Row[], { delimiter, header, headerIndex }: Guess): Row[] {
  if (!header[1]?.startsWith(' ')) return rows;
  const expectsSpace = (cell: string, column: number): boolean =>
    column > 0 && cell !== '' && !cell.includes(delimiter) && !/[\n"]/.test(cell);
  const isPadded = (row: Row): boolean =>
    row.every((cell, column) => !expectsSpace(cell, column) || cell.startsWith(' '));
  if (!rows.slice(headerIndex).every(isPadded)) return rows;
  return rows.map((row) =>
    row.map((cell, column) => (expectsSpace(cell, column) ? cell.slice(1) : cell)),
  );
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
