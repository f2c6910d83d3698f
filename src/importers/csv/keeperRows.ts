import { pairsIn, withSafeName, type Pair } from './pairs';
import { isFilled, sourceField, type Export, type SourceItem } from '../sourceItem';
import { keeperItem } from '../sources/keeper';
import type { ColumnUse } from '../tables/columnUses';
import { findHeaderRow } from '../tables/headerRow';
import { looksLikeSecret, wouldExpose } from '../tables/secretLooks';
import { cellsIn, SAMPLE_ROWS, shareOf, type Row } from '../tables/table';

const COLUMNS = ['folder', 'title', 'login', 'password', 'url', 'notes', 'sharedFolder'] as const;
const USES: ColumnUse[] = ['tags', 'title', 'username', 'password', 'website', 'note', 'tags'];
/** An export from the app has none. */
const HEADER = 'Folder,Title,Login,Password,Website Address,Notes,Shared Folder';
const KEEPERS_OWN_NAME = /^(?:TFC:Keeper|\$oneTimeCode|\$type)\b/;
/** Keeper quotes even an empty cell, which few spreadsheets do. */
const QUOTED_COLUMNS = /^(?:(?:"[^"]*"){1,100},){6}"/;
const ADDRESS = /^(?:[a-z]+:\/\/|[a-z\d-]+\.[a-z\d.-]+(?:[/:]|$))/i;

/** Keeper writes seven fixed columns, and then a name and a value for each own field. */
export function readKeeperRows(rows: Row[], text: string): Export | null {
  const [first = []] = rows;
  if (fixedCells(first).join() === HEADER) return keeperExport(rows.slice(1));

  const sample = rows.slice(0, SAMPLE_ROWS);
  if (sample.some((row) => row.length < COLUMNS.length)) return null;
  if (findHeaderRow([fixedCells(first)]) !== null) return null;
  const isSigned = sample.flatMap(ownFields).some(([name]) => KEEPERS_OWN_NAME.test(name));
  if (isSigned) return keeperExport(rows);

  const isWrittenByApp = QUOTED_COLUMNS.test(text) || growsByPairs(sample);
  if (!isWrittenByApp || !fitsColumns(sample)) return null;
  return rows.every((row) => row.length === first.length) ? asTable(rows) : keeperExport(rows);
}

function keeperExport(rows: Row[]): Export {
  return { source: 'Keeper', items: rows.map((row) => () => toSourceItem(row)) };
}

/** Some spreadsheets quote every cell too. So Keeper's order is only a guess, for the user to check. */
function asTable(rows: Row[]): Export {
  const uses = (rows[0] ?? []).map((_, column) => USES[column] ?? 'hidden');
  return { source: 'CSV', items: [], tables: [{ rows, uses }] };
}

/** A spreadsheet gives all its rows one length. */
function growsByPairs(rows: Row[]): boolean {
  const extras = new Set(rows.map((row) => row.length - COLUMNS.length));
  return extras.size > 1 && [...extras].every((count) => count % 2 === 0);
}

function fixedCells(row: Row): Row {
  return row.slice(0, COLUMNS.length);
}

function ownFields(row: Row): Pair[] {
  return pairsIn(row.slice(COLUMNS.length));
}

/** A person's own table may lack a header too, so no column that would be shown may hold secrets. */
function fitsColumns(rows: Row[]): boolean {
  const cells = (name: (typeof COLUMNS)[number]): string[] => cellsIn(rows, COLUMNS.indexOf(name));
  const labels = rows
    .flatMap(ownFields)
    .map(([name]) => name)
    .filter(isFilled);
  const levels = (paths: string[]): string[] => paths.flatMap((path) => path.split('\\'));
  const shown = [levels(cells('folder')), cells('title'), levels(cells('sharedFolder')), labels];
  return (
    cells('title').length === rows.length &&
    cells('password').length > cells('login').length / 2 &&
    cells('sharedFolder').length < rows.length &&
    shareOf(cells('url'), (cell) => ADDRESS.test(cell)) > 0.75 &&
    shareOf(cells('login'), (cell) => wouldExpose('username', cell)) < 0.5 &&
    shown.every((column) => shareOf(column, looksLikeSecret) < 0.5)
  );
}

function toSourceItem(row: Row): SourceItem {
  const [folder, title, login, password, url, notes, shared] = row;
  const folders = [{ folder, shared_folder: shared }];
  const hasUnpairedCell = row.length > COLUMNS.length && row.length % 2 === 0;
  const pairs = ownFields(hasUnpairedCell ? row.slice(0, -1) : row).flatMap((pair) =>
    KEEPERS_OWN_NAME.test(pair[0]) ? [pair] : withSafeName(pair),
  );
  const item = keeperItem({ title, login, password, login_url: url, notes, folders }, pairs);
  if (hasUnpairedCell) item.fields.push(sourceField('', row.at(-1) ?? ''));
  return item;
}
