import { isFilled } from '../sourceItem';

export type Row = string[];

/** A sheet's cells as text. Rows may be empty, and may differ in length. */
export interface Table {
  name?: string;
  rows: Row[];
}

/** As many as a spreadsheet has. */
export const MAX_COLUMNS = 2 ** 14;

/** A guess goes by this many rows, so that it takes no longer for a long table. */
export const SAMPLE_ROWS = 200;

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
