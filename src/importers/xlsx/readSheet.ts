import { displayNumber, mayBeRounded } from './numbers';
import { linkIdOf, parsePart, textIn, unescaped } from './parts';
import { MAX_IMPORT_BYTES } from '../../backup/backupFile';
import { showsAddress } from '../formats/links';
import { childNamed, childrenNamed, childText, type XmlElement } from '../formats/xml';
import type { Archive } from '../formats/zip';
import { ImportError } from '../importError';
import { checkItemCount } from '../sourceItem';
import { checkCellCount, type Row } from '../tables/table';

/** What the sheets of a workbook share. */
export interface Workbook {
  archive: Archive;
  strings: string[];
  formats: (string | undefined)[];
  isFrom1904: boolean;
  cellCount: number;
  /** Many cells can share one long text, so a small file can still give too much. */
  textLength: number;
}

export interface Sheet {
  /** Empty rows are left out. */
  rows: string[][];
  /** Such as "B7". */
  roundedCells: string[];
  /** Those that link to an address which their text does not show. */
  linkedCells: string[];
}

export async function readSheet(workbook: Workbook, path: string): Promise<Sheet> {
  const sheet: Sheet = { rows: [], roundedCells: [], linkedCells: [] };
  const rowsByNumber = new Map<string | undefined, Row>();

  function take(row: XmlElement): void {
    const texts: string[] = [];
    let column = -1;
    for (const cell of childrenNamed(row, 'c')) {
      const { r: address = '', t: type = 'n' } = cell.attributes;
      const next = columnOf(address) ?? column + 1;
      // A cell out of order would take another's place.
      if (next <= column) throw new ImportError('damaged');
      column = next;
      const text = textOf(cell, type, workbook);
      workbook.textLength += text.length;
      if (text !== '') texts[column] = text;
      if (type === 'n' && mayBeRounded(childText(cell, 'v'))) sheet.roundedCells.push(address);
    }
    workbook.cellCount += texts.length;
    checkCellCount(workbook.cellCount);
    if (workbook.textLength > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
    if (texts.length === 0) return;
    const cells = Array.from(texts, (text = '') => text);
    sheet.rows.push(cells);
    rowsByNumber.set(row.attributes.r, cells);
    checkItemCount(sheet.rows.length - 1);
  }

  const top = await parsePart(workbook.archive, path, { name: 'row', take });
  for (const { cell, target } of await linksIn(top, workbook.archive, path)) {
    const text = rowsByNumber.get(/\d+/.exec(cell)?.[0])?.[columnOf(cell) ?? 0] ?? '';
    if (!showsAddress(text, target)) sheet.linkedCells.push(cell);
  }
  return sheet;
}

/** The addresses are in a part beside the sheet's. A link within the workbook has none. */
async function linksIn(
  sheet: XmlElement,
  archive: Archive,
  path: string,
): Promise<{ cell: string; target: string }[]> {
  const links = childrenNamed(childNamed(sheet, 'hyperlinks'), 'hyperlink').filter(linkIdOf);
  if (links.length === 0) return [];
  const { children } = await parsePart(archive, path.replace(/[^/]+$/, '_rels/$&.rels'));
  const targets = new Map(children.map(({ attributes }) => [attributes.Id, attributes.Target]));
  return links.map((link) => ({
    cell: link.attributes.ref ?? '',
    target: targets.get(linkIdOf(link)) ?? '',
  }));
}

/** "C7" gives 2. A cell without an address follows the one before it. */
function columnOf(address: string): number | undefined {
  const [letters] = /^[A-Z]{1,3}/.exec(address) ?? [];
  return letters
    ? [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1
    : undefined;
}

function textOf(
  cell: XmlElement,
  type: string,
  { strings, formats, isFrom1904 }: Workbook,
): string {
  if (type === 'inlineStr') return textIn(childNamed(cell, 'is'));
  const stored = childText(cell, 'v');
  const formula = childText(cell, 'f');
  // A password that starts with "=" is taken for a formula, and then has no result.
  if (formula !== '' && (type === 'e' || (type === 'n' && stored === ''))) return `=${formula}`;

  if (stored === '') return '';
  if (type === 'n')
    return displayNumber(stored, formats[Number(cell.attributes.s ?? 0)], isFrom1904);
  if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
  if (type !== 's') return unescaped(stored);
  const shared = strings[Number(stored)];
  if (shared === undefined) throw new ImportError('damaged');
  return shared;
}
