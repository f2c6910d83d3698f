import type { TFunction } from 'i18next';

import { columnKey, isColumnName } from './columnNames';
import { isInSight } from './columnUses';
import { looksLikeValue } from './headerRow';
import { columnsOf } from './planColumns';
import { toSourceItem } from './rowItem';
import { layoutsOf, type RowLayout } from './rowLayouts';
import { statesValue, wordsOf } from './secretLooks';
import { filledCells, type Row } from './table';
import { filledColumns, neutralLabel, type TablePlan } from './tablePlan';
import { isFilled, keys, sourceField, type Skipped, type SourceItem } from '../sourceItem';

export interface RowItem extends SourceItem {
  /** The row is probably no entry, so it starts unticked. */
  isDoubtful?: boolean;
}

export interface PlanItems {
  /** Null for a row of which every cell is left out. */
  items: (() => RowItem | null)[];
  skipped: Skipped[];
}

const TOTALS = keys(`total totals subtotal grandtotal sum summe gesamt insgesamt totale suma razem
  всього разом σύνολο المجموع الإجمالي 合計`);
const MOST_WORDS_IN_A_TITLE = 6;

/** Every value of the table is in an item or in a column that is listed. */
export function itemsOf(plan: TablePlan, t: TFunction): PlanItems {
  const { name = '', rows, headerRow, uses } = plan;
  const leftOut = (title: string): Skipped => ({ title, reason: 'leftOut', whole: false });
  if (plan.isLeftOut) return { items: [], skipped: [leftOut(name || t('importLabels.untitled'))] };

  const columns = columnsOf(plan, t);
  const filled = new Set(filledColumns(plan));
  const firstFullRow = rows.findIndex((row) => filledCells(row).length > 1);

  function readRow(layout: RowLayout, index: number): RowItem | null {
    const { row } = layout;
    const kept = row.map((cell, column) => (uses[column] === 'leftOut' ? '' : cell));
    if (!kept.some(isFilled)) return null;
    if (headerRow === null && index < firstFullRow) return topItem(kept, t);

    const cells = filledCells(row);
    const firstUse = uses[row.findIndex(isFilled)] ?? 'hidden';
    const isNote = isRemark(cells) && isInSight(firstUse) && firstUse !== 'website';
    const item: SourceItem = isNote
      ? { title: '', fields: [], note: cells[0] }
      : toSourceItem(kept, layout.columns);
    const joinedRows = plan.separator === '\t' && row.some(mayHoldRows);
    return {
      ...item,
      leftBehind: { ...item.leftBehind, joinedRows },
      isDoubtful: layout.isHeading || isTotal(cells) || isRule(cells),
    };
  }

  return {
    items: [
      ...topRows(plan, filled).map((row) => () => topItem(row, t)),
      ...layoutsOf(plan, columns, t).map((layout, index) => () => readRow(layout, index)),
    ],
    skipped: columns
      .filter((_, index) => uses[index] === 'leftOut' && filled.has(index))
      .map(({ label }) => leftOut(name ? `${name}: ${label}` : label)),
  };
}

/** Tab-separated text is seldom quoted, so a password's own quotation mark can swallow rows. */
function mayHoldRows(cell: string): boolean {
  return cell.includes('\n') && cell.includes('\t');
}

/** The rows above the header, and the header itself if it holds text that labels nothing. */
function topRows({ rows, headerRow }: TablePlan, filled: Set<number>): Row[] {
  if (headerRow === null) return [];
  const isStray = (cell: string, column: number): boolean =>
    filled.has(column) ? looksLikeValue(cell.trim()) : isFilled(cell) && !isColumnName(cell);
  return rows.slice(0, rows[headerRow]?.some(isStray) ? headerRow + 1 : headerRow);
}

function topItem(row: Row, t: TFunction): RowItem {
  const fields = row.flatMap((cell, column) =>
    isFilled(cell) ? sourceField(neutralLabel(t, column), cell, '') : [],
  );
  return { title: t('importColumns.topRow'), fields, isDoubtful: true };
}

/** A cell alone in its row that says more than a title would. Any secret is in that same cell. */
function isRemark([text = '', ...others]: string[]): boolean {
  if (others.length > 0) return false;
  return statesValue(text) || wordsOf(text).length > MOST_WORDS_IN_A_TITLE;
}

function isTotal([first = '']: string[]): boolean {
  return TOTALS.includes(columnKey(first));
}

function isRule(cells: string[]): boolean {
  return cells.every((cell) => /^[-=_*`]+$/.test(cell));
}
