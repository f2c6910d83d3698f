import { findHeaderRow } from './headerRow';
import { looksLikeSecret, wordsOf } from './secretLooks';
import { filledCells, shareOf, type Row } from './table';

const MARKDOWN_TABLE_RULE = /^:?-{3,}:?$/;
const MARKDOWN_LINE = /^(?:#{1,6} |[-*+>] |\d+[.)] |```)/;
const LABELLED_VALUE = /^[^:]{1,40}: +\S/;
const MOST_WORDS_IN_A_NAME = 5;

/** Tells a table from other text that happens to hold separators. */
export function isTable(rows: Row[], isSpacedLikeProse: boolean): boolean {
  const lines = rows.map(filledCells);
  const split = lines.filter((cells) => cells.length > 1);
  if (rows.some(isMarkdownRule)) return false;

  const headerRow = findHeaderRow(rows);
  if (headerRow !== null) return shareOf(rows.slice(headerRow), (row) => row.length > 1) >= 0.5;

  const isMostlySplit = split.length > lines.length / 2;
  const isNotes = shareOf(lines, startsLikeNote) >= 0.5;
  const isCodes = split.every((cells) => cells.every(isCode));
  return isMostlySplit && !isNotes && !isCodes && !(isSpacedLikeProse && isProse(split));
}

/** "|---|---|" starts with an empty cell, which a line of dashes in a spreadsheet does not. */
function isMarkdownRule(row: Row): boolean {
  return row[0] === '' && filledCells(row).every((cell) => MARKDOWN_TABLE_RULE.test(cell));
}

function startsLikeNote([first = '']: string[]): boolean {
  return MARKDOWN_LINE.test(first) || LABELLED_VALUE.test(first);
}

function isCode(cell: string): boolean {
  return /^[a-z\d -]+$/i.test(cell) && (looksLikeSecret(cell) || /^\w{4,}-\w{4,}$/.test(cell));
}

function isProse(lines: string[][]): boolean {
  const isSentence = (cells: string[]): boolean =>
    wordsOf(cells[0] ?? '').length > MOST_WORDS_IN_A_NAME || / \S+[.!?]$/.test(cells.at(-1) ?? '');
  return lines.length === 1 || shareOf(lines, isSentence) >= 1 / 3;
}
