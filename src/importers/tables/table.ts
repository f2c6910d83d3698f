export type Row = string[];

/** A sheet's cells as text. Rows may be empty, and may differ in length. */
export interface Table {
  name?: string;
  rows: Row[];
}

/** As many as a spreadsheet has. */
export const MAX_COLUMNS = 2 ** 14;
