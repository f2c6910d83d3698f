import { noteItem } from '../notes/noteItem';
import type { Export } from '../sourceItem';
import { filledCells, type Table } from '../tables/table';

/** In a single column, names cannot be told from passwords. So such a sheet is one hidden note. */
export function withListsAsNotes({ tables = [], ...workbook }: Export): Export {
  const items = tables.filter(isList).map(
    ({ name, rows }) =>
      () =>
        noteItem(rows.flatMap(filledCells).join('\n'), { title: name }),
  );
  return { ...workbook, items, tables: tables.filter((table) => !isList(table)) };
}

function isList({ rows }: Table): boolean {
  return rows.every((row) => filledCells(row).length <= 1);
}
