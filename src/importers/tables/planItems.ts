import type { TFunction } from 'i18next';

import { columnKey, isColumnName } from './columnNames';
import { isInSight } from './columnUses';
import { looksLikeValue } from './headerRow';
import { columnsOf } from './planColumns';
import { toSourceItem } from './rowItem';
import { looksLikeSecret, wordsOf } from './secretLooks';
import { filledCells, type Row } from './table';
import { dataRows, filledColumns, neutralLabel, type TablePlan } from './tablePlan';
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
/** Such as "Gate 4821", "Wi-Fi: heron" and "the password is heron". */
const STATES_A_VALUE = /\p{Nd}{3}|[:=] *\S|\b(?:password|pin|code) (?!list)\S/iu;

/** Every value of the table is in an item or in a column that is listed, except a plain title. */
export function itemsOf(plan: TablePlan, t: TFunction): PlanItems {
  const { name = '', rows, headerRow, uses } = plan;
  const leftOut = (title: string): Skipped => ({ title, reason: 'leftOut', whole: false });
  if (plan.isLeftOut) return { items: [], skipped: [leftOut(name || t('importLabels.untitled'))] };

  const columns = columnsOf(plan, t);
  const header = headerRow === null ? [] : filledCells(rows[headerRow] ?? []).map(columnKey);
  const start =
    headerRow ??
    Math.max(
      0,
      rows.findIndex((row) => filledCells(row).length > 1),
    );

  function readRow(row: Row, index: number): RowItem | null {
    const kept = row.map((cell, column) => (uses[column] === 'leftOut' ? '' : cell));
    if (!kept.some(isFilled)) return null;
    const cells = filledCells(row);
    const firstUse = uses[row.findIndex(isFilled)] ?? 'hidden';
    const isNote = isRemark(cells) && isInSight(firstUse) && firstUse !== 'website';
    const item = isNote ? { title: '', fields: [], note: cells[0] } : toSourceItem(kept, columns);
    const isAboveTable = headerRow === null && index < start;
    const isLayout = isTotal(cells) || isRule(cells) || isHeading(cells, header);
    return { ...item, isDoubtful: isAboveTable || isLayout };
  }

  const filled = new Set(filledColumns(plan));
  return {
    items: [
      ...topRowsWithValues(plan).map((row) => () => topItem(row, t)),
      ...dataRows(plan).map((row, index) => () => readRow(row, index)),
    ],
    skipped: columns
      .filter((_, index) => uses[index] === 'leftOut' && filled.has(index))
      .map(({ label }) => leftOut(name ? `${name}: ${label}` : label)),
  };
}

/** Those of the header and the rows above it that could hold more than names and a title. */
function topRowsWithValues({ rows, headerRow }: TablePlan): Row[] {
  if (headerRow === null) return [];
  return rows.slice(0, headerRow + 1).filter((row, index) => {
    const cells = filledCells(row);
    return index === headerRow ? cells.some(looksLikeValue) : cells.length > 1 || isRemark(cells);
  });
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
  return (
    looksLikeSecret(text) ||
    STATES_A_VALUE.test(text) ||
    wordsOf(text).length > MOST_WORDS_IN_A_TITLE
  );
}

function isTotal([first = '']: string[]): boolean {
  return TOTALS.includes(columnKey(first));
}

function isRule(cells: string[]): boolean {
  return cells.every((cell) => /^[-=_*`]+$/.test(cell));
}

/** The header once more, as at the top of each printed page, or the names of a further table. */
function isHeading(cells: string[], header: string[]): boolean {
  const isRepeat = cells.length > 1 && cells.every((cell, at) => columnKey(cell) === header[at]);
  const isName = (cell: string): boolean => /^\P{Ll}/u.test(cell) && isColumnName(cell);
  return isRepeat || (cells.length >= 3 && cells.every(isName));
}
