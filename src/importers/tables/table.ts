import type { ColumnUse } from './columnUses';
import { ImportError } from '../importError';
import { isFilled } from '../sourceItem';

export type Row = string[];

/** A sheet's cells as text. Rows may be empty, and may differ in length. */
export interface Table {
  name?: string;
  rows: Row[];
  /** What parted the cells, if they came from a text. */
  separator?: string;
  /** Given when the table has no header, but fits the order in which an app writes its columns. */
  uses?: ColumnUse[];
}

/** As many as a spreadsheet has. */
export const MAX_COLUMNS = 2 ** 14;

/** Empty ones count too, so that one cell far to the right in every row cannot fill the memory. */
const MAX_CELLS = 2_500_000;

/** A guess goes by this many rows, so that it takes no longer for a long table. */
export const SAMPLE_ROWS = 200;

export function checkCellCount(count: number): void {
  if (count > MAX_CELLS) throw new ImportError('tooLarge');
}

/** Trimmed, and without the empty ones. */
export function filledCells(cells: string[]): string[] {
  return cells.filter(isFilled).map((cell) => cell.trim());
}

export function cellsIn(rows: Row[], column: number): string[] {
  return filledCells(rows.map((row) => row[column] ?? ''));
}

/** From 0 to 1, and 0 for an empty list. */
export function shareOf<Item>(items: Item[], counts: (item: Item) => boolean): number {
  return items.filter(counts).length / Math.max(1, items.length);
}
