import { isColumnName, namesSecret, namesTitleOrName } from './columnNames';
import { looksLikeSecret } from './secretLooks';
import { cellsIn, filledCells, shareOf, type Row } from './table';

/** The names may stand in any of this many first rows. */
export const HEADER_ROWS = 20;

/** Such as "timeLastUsed" and "form_action_origin". */
const PROGRAM_NAME = /^[a-z]+(?:[A-Z_][a-z]{2,})+$/;

/** Labels are never hidden, so this is null unless a row is surely the columns' names. */
export function findHeaderRow(rows: Row[]): number | null {
  const index = rows.slice(0, HEADER_ROWS).findIndex((_, at) => isSurelyHeader(rows, at));
  if (index === -1) return null;
  // A title such as "Passwords, PINs" can pass for names too.
  const [names = [], next = []] = rows.slice(index, index + 2).map(filledCells);
  return next.length > names.length && isSurelyHeader(rows, index + 1) ? index + 1 : index;
}

/** Even among names, such a cell does not become a label. */
export function looksLikeValue(cell: string): boolean {
  if (isColumnName(cell) || PROGRAM_NAME.test(cell)) return false;
  return looksLikeSecret(cell) || /\d{4}|@|:\/\//.test(cell);
}

function isSurelyHeader(rows: Row[], index: number): boolean {
  const cells = filledCells(rows[index] ?? []);
  const names = cells.filter(isColumnName);
  if (names.length === 0 || cells.length < 2) return false;
  const startsTable = rows.slice(0, index).every((row) => filledCells(row).length < cells.length);
  // An item may be called "Bank" or "PIN", but hardly "Title" or "Name".
  const hasTitle = names.some(namesTitleOrName);
  if (names.length === cells.length) {
    return hasTitle || names.length >= 3 || (startsTable && isWrittenAlike(cells));
  }

  const signs = names.length + (hasTitle ? 1 : 0) - namesOverNames(rows, index);
  if (hasTitle && signs >= 3) return true;
  if (signs < 2 || cells.some(looksLikeValue)) return false;
  if (hasTitle) return startsTable;
  return isWrittenAlike(cells) && (signs >= 3 || (startsTable && headsSecrets(rows, index)));
}

/** "PIN" above "0483" is a column's name, while above "Padlock" it is a value. */
function headsSecrets(rows: Row[], index: number): boolean {
  const [row = [], ...below] = rows.slice(index, index + HEADER_ROWS);
  return row.some(
    (cell, column) =>
      isColumnName(cell) && namesSecret(cell) && cellsIn(below, column).some(looksLikeSecret),
  );
}

/** "PIN" above "Password" and "PIN" is a value like them, and no sign of a header. */
function namesOverNames(rows: Row[], index: number): number {
  const [row = [], ...below] = rows.slice(index, index + HEADER_ROWS);
  return row.filter(
    (cell, column) => isColumnName(cell) && shareOf(cellsIn(below, column), isColumnName) > 0.5,
  ).length;
}

function isWrittenAlike(cells: string[]): boolean {
  return new Set(cells.map((cell) => /^\p{Ll}/u.test(cell))).size === 1;
}
