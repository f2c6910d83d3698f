import { applyType } from './itemTypes';
import type { Row } from './table';
import { sourceField, type SourceField, type SourceItem } from '../sourceItem';

export type Use = 'title' | 'note' | 'folder' | 'tags' | 'type' | 'favorite' | 'field';

/** For a column that needs a rule of its own, such as one that packs several fields in a cell. */
export type CellReader = (item: SourceItem, cell: SourceField) => void;

export interface Column {
  key: string;
  label: string;
  use: Use | CellReader;
}

const UNNAMED_COLUMN: Column = { key: '', label: '', use: 'field' };
/** What a spreadsheet makes of a card number: 4.24242E+15. */
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d\d$/;
const YES = /^(?:1|true|yes|x)$/i;
const NO = /^(?:0|false|no)$/i;

export function toSourceItem(row: Row, columns: Column[]): SourceItem {
  const roundedDigits = row.some((value) => ROUNDED_NUMBER.test(value));
  const item: SourceItem = { title: '', fields: [], leftBehind: { roundedDigits } };
  row.forEach((value, index) => {
    if (value !== '') addCell(item, columns[index] ?? UNNAMED_COLUMN, value);
  });
  return item;
}

/** A cell that does not fit its column's use becomes a field. */
function addCell(item: SourceItem, { key, label, use }: Column, value: string): void {
  const field = sourceField(label, value, key);
  switch (use) {
    case 'title':
    case 'note':
    case 'folder':
    case 'tags':
      if (item[use]) item.fields.push(field);
      else item[use] = value;
      return;
    case 'type':
      return applyType(item, field);
    case 'favorite':
      if (YES.test(value.trim())) item.favorite = true;
      else if (!NO.test(value.trim())) item.fields.push(field);
      return;
    case 'field':
      item.fields.push(field);
      return;
    default: {
      const readCell = use;
      return readCell(item, field);
    }
  }
}
