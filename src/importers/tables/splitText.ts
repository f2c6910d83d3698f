import Papa from 'papaparse';

import { MAX_COLUMNS, type Row, type Table } from './table';
import { groupBy } from '../../lib/groupBy';
import { ImportError } from '../importError';
import { checkItemCount, isFilled } from '../sourceItem';

/** Of two that fit equally well, the earlier is taken. */
const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LINES = 200;
const SAMPLE_LENGTH = 500_000;
/** A spreadsheet can save this many lines, even when nearly all of them are empty. */
const MAX_LINES = 2 ** 20 + 1;

/** The table in a text, without its empty rows. Null for any other text. */
export function tableIn(file: string): Table | null {
  // Papa Parse takes one kind of line end for the whole file.
  const text = file.replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = SEPARATORS.map((separator) => ({ separator, fit: fitOf(sample, separator) })).sort(
    (a, b) => b.fit - a.fit,
  );
  return best && best.fit > 1 ? { rows: parseRows(text, best.separator) } : null;
}

/** The share of rows that the separator splits, plus the share that it splits alike. */
function fitOf(sample: string, delimiter: string): number {
  const { data } = Papa.parse<Row>(sample, { delimiter, preview: SAMPLE_LINES, fastMode: false });
  const rows = data.filter((row) => row.some(isFilled));
  const split = rows.filter((row) => row.length > 1);
  const alike = [...groupBy(split, (row) => row.length).values()].map((group) => group.length);
  return (split.length + Math.max(0, ...alike)) / Math.max(1, rows.length);
}

function parseRows(text: string, delimiter: string): Row[] {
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
      checkItemCount(rows.length - 1);
    },
  });
  return rows;
}
