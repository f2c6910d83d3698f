import type { TFunction } from 'i18next';

import { labelsOf, namesSubject } from './columnNames';
import { usesNamedBy, type ColumnUse } from './columnUses';
import { findHeaderRow, looksLikeValue } from './headerRow';
import { cellsIn, SAMPLE_ROWS, shareOf, type Row, type Table } from './table';
import { findTitleColumn, isMostlySecrets, type SampledColumn } from './titleColumn';
import { isFilled } from '../sourceItem';

/** A table without its empty rows, and how it is to be read: first as guessed, then as chosen. */
export interface TablePlan extends Table {
  /** The index of the row that holds the columns' names. */
  headerRow: number | null;
  uses: ColumnUse[];
  isLeftOut?: boolean;
}

type HeadedTable = Pick<TablePlan, 'rows' | 'headerRow'>;

const PLAIN_LINK = /^https?:\/\/[\w.-]+(?:\/[a-z/]*)?$/;

/** Our best guess for each table that holds anything. */
export function guessPlans(tables: Table[]): TablePlan[] {
  return tables.flatMap((table) => {
    const rows = table.rows.filter((row) => row.some(isFilled));
    if (rows.length === 0) return [];
    if (table.uses) return { ...table, rows, headerRow: null, uses: table.uses };
    return withHeaderRow({ ...table, rows }, findHeaderRow(rows));
  });
}

/** The columns are guessed afresh, because their names have changed. */
export function withHeaderRow(table: Table, headerRow: number | null): TablePlan {
  const { name, rows, separator } = table;
  const names = namesOf({ rows, headerRow });
  const named = usesNamedBy(names);
  const sample = sampleOf({ rows, headerRow });
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const columns = Array.from({ length: width }, (_, index): SampledColumn => {
    const cells = cellsIn(sample, index);
    return fitToCells({ name: names[index] ?? '', use: named[index] ?? 'hidden', cells });
  });
  const title = findTitleColumn(columns.filter(({ cells }) => cells.length > 0));
  const uses = columns.map((column) => (column === title ? 'title' : column.use));
  return { name, rows, separator, headerRow, uses };
}

function fitToCells(column: SampledColumn): SampledColumn {
  const { name, use, cells } = column;
  if (use === 'tags' && isMostlySecrets(cells)) return { ...column, use: 'hidden' };
  // Under a name such as "Reset link", the link itself is the secret.
  const mayBeWebsite = use === 'hidden' && (name === '' || namesSubject(name));
  const isLinks = shareOf(cells, (cell) => PLAIN_LINK.test(cell)) > 0.5;
  return mayBeWebsite && isLinks ? { ...column, use: 'website' } : column;
}

/** There is one title, so the column that held it goes back to what its name says. */
export function withUse(plan: TablePlan, column: number, chosen: ColumnUse): TablePlan {
  const named = usesNamedBy(namesOf(plan));
  const uses = plan.uses.map((use, index) => {
    if (index === column) return chosen;
    return use === 'title' && chosen === 'title' ? (named[index] ?? 'hidden') : use;
  });
  return { ...plan, uses };
}

export function dataRows({ rows, headerRow }: HeadedTable): Row[] {
  return headerRow === null ? rows : rows.slice(headerRow + 1);
}

/** The rows that a guess goes by. A heading or a remark on a line of its own would mislead it. */
export function sampleOf(table: HeadedTable): Row[] {
  const first = dataRows(table).slice(0, SAMPLE_ROWS);
  const full = first.filter((row) => row.filter(isFilled).length > 1);
  return full.length > 0 ? full : first;
}

/** The columns' names as labels. A cell that may be a secret names nothing. */
export function namesOf({ rows, headerRow }: HeadedTable): string[] {
  const header = headerRow === null ? [] : (rows[headerRow] ?? []);
  return labelsOf(header.map((cell) => (looksLikeValue(cell.trim()) ? '' : cell)));
}

export function neutralLabel(t: TFunction, column: number): string {
  return t('importColumns.column', { number: column + 1 });
}

/** The indexes of the columns that hold anything under their names. */
export function filledColumns(table: HeadedTable): number[] {
  const filled = new Set<number>();
  for (const row of dataRows(table)) {
    row.forEach((cell, column) => {
      if (isFilled(cell)) filled.add(column);
    });
  }
  return [...filled].sort((a, b) => a - b);
}
