import { displayNumber, mayBeRounded } from './numbers';
import { parsePart, textIn, unescaped } from './parts';
import { childNamed, childrenNamed, childText, type XmlElement } from '../formats/xml';
import type { Archive } from '../formats/zip';
import { ImportError } from '../importError';
import { checkItemCount } from '../sourceItem';

/** Empty ones count too, so that one cell far to the right in every row cannot fill the memory. */
const MAX_CELLS = 5_000_000;

/** What the sheets of a workbook share. */
export interface Workbook {
  archive: Archive;
  strings: string[];
  formats: (string | undefined)[];
  isFrom1904: boolean;
  cellCount: number;
}

export interface Sheet {
  /** Empty rows are left out. */
  rows: string[][];
  /** Such as "B7". */
  roundedCells: string[];
}

export async function readSheet(workbook: Workbook, path: string): Promise<Sheet> {
  const sheet: Sheet = { rows: [], roundedCells: [] };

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
      if (text !== '') texts[column] = text;
      if (type === 'n' && mayBeRounded(childText(cell, 'v'))) sheet.roundedCells.push(address);
    }
    workbook.cellCount += texts.length;
    if (workbook.cellCount > MAX_CELLS) throw new ImportError('tooLarge');
    if (texts.length > 0) sheet.rows.push(Array.from(texts, (text = '') => text));
    checkItemCount(sheet.rows.length - 1);
  }

  await parsePart(workbook.archive, path, { name: 'row', take });
  return sheet;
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
