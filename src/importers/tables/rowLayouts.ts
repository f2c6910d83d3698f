import type { TFunction } from 'i18next';

import { columnKey, isColumnName, labelsOf, namesSecret } from './columnNames';
import { isInSight, type ColumnUse } from './columnUses';
import { looksLikeValue } from './headerRow';
import type { CellReader, Column } from './rowItem';
import { filledCells, shareOf, type Row } from './table';
import { dataRows, neutralLabel, type TablePlan } from './tablePlan';
import { isRole } from '../../vault/model/roles';
import { isFilled } from '../sourceItem';

export interface RowLayout {
  row: Row;
  columns: Column[];
  /** The header once more, as at the top of each printed page, or the names of a further table. */
  isHeading: boolean;
}

const concealed: CellReader = ({ fields }, cell) => fields.push({ ...cell, isConcealed: true });

/** How each row under the header is read. Where it may not follow the header, its cells are hidden. */
export function layoutsOf(plan: TablePlan, planned: Column[], t: TFunction): RowLayout[] {
  const { rows, headerRow, uses } = plan;
  const header = headerRow === null ? [] : filledCells(rows[headerRow] ?? []).map(columnKey);
  let further: Column[] | null = null;

  return dataRows(plan).map((row) => {
    const isRepeat = repeatsHeader(row, header);
    const isFurther = !isRepeat && headsFurtherTable(row, plan);
    if (isRepeat) further = null;
    if (isFurther) further = furtherColumns(row, planned, uses, t);
    const columns = further ?? fitToShortRow(row, planned, uses);
    return { row, columns, isHeading: isRepeat || isFurther };
  });
}

function repeatsHeader(row: Row, header: string[]): boolean {
  const cells = filledCells(row);
  return cells.length > 1 && cells.every((cell, at) => columnKey(cell) === header[at]);
}

function headsFurtherTable(row: Row, { headerRow, uses }: TablePlan): boolean {
  const cells = filledCells(row);
  if (!cells.every((cell) => /^[\p{Lu}\p{Lo}]/u.test(cell))) return false;
  if (cells.length >= 3 && cells.every(isColumnName)) return true;
  if (headerRow === null) return false;
  // "Card" and "PIN" are ordinary values in a column of types or tags.
  const telling = filledCells(row.filter((_, at) => uses[at] !== 'type' && uses[at] !== 'tags'));
  return telling.length > 1 && shareOf(telling, isColumnName) > 0.5 && !cells.some(looksLikeValue);
}

/** The user has not seen these columns, so all but the title are hidden, and only known names label them. */
function furtherColumns(
  heading: Row,
  planned: Column[],
  uses: ColumnUse[],
  t: TFunction,
): Column[] {
  const labels = labelsOf(heading.map((cell) => (isColumnName(cell) ? cell : '')));
  return labels.map((label, at) => {
    const column = planned[at];
    if (column && uses[at] === 'title' && !namesSecret(heading[at] ?? '')) return column;
    return { key: columnKey(label), label: label || neutralLabel(t, at), use: concealed };
  });
}

/** A row that ends before it has given any secret may have skipped a column on the way. */
function fitToShortRow(row: Row, planned: Column[], uses: ColumnUse[]): Column[] {
  const last = row.length - 1;
  const lastUse = uses[last] ?? 'hidden';
  if (lastUse === 'title' || !isInSight(lastUse)) return planned;
  const hasSecret = row.some((cell, at) => isFilled(cell) && isForSecrets(uses[at] ?? 'hidden'));
  if (hasSecret || !uses.slice(row.length).some(isForSecrets)) return planned;
  return planned
    .slice(0, row.length)
    .map((column, at) => (at === last ? { ...column, use: concealed } : column));
}

function isForSecrets(use: ColumnUse): boolean {
  return use === 'hidden' || (isRole(use) && use !== 'note' && !isInSight(use));
}
