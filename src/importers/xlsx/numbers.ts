import { format, isDateFormat } from 'numfmt';

import { childNamed, childrenNamed, type XmlElement } from '../formats/xml';

/** A spreadsheet keeps this many digits of a number, and makes the rest zeros. */
const KEPT_DIGITS = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
/** Excel allows no more. */
const MAX_FORMAT_LENGTH = 255;

/** The formats that a workbook names by number alone. Those of 14 and 22 depend on the computer. */
const BUILT_IN_FORMATS: [string, string][] = [
  ['1', '0'],
  ['2', '0.00'],
  ['3', '#,##0'],
  ['4', '#,##0.00'],
  ['9', '0%'],
  ['10', '0.00%'],
  ['14', 'yyyy-mm-dd'],
  ['15', 'd-mmm-yyyy'],
  ['16', 'd-mmm'],
  ['17', 'mmm-yy'],
  ['18', 'h:mm AM/PM'],
  ['19', 'h:mm:ss AM/PM'],
  ['20', 'h:mm'],
  ['21', 'h:mm:ss'],
  ['22', 'yyyy-mm-dd h:mm'],
  // East Asian dates.
  ...'27 28 29 30 31 36 50 51 52 53 54 55 56 57 58'
    .split(' ')
    .map((id): [string, string] => [id, 'yyyy-mm-dd']),
];

/** The number format of each cell style. Undefined stands for General. */
export function formatsIn(styles: XmlElement | undefined): (string | undefined)[] {
  const byId = new Map<string | undefined, string | undefined>(BUILT_IN_FORMATS);
  for (const { attributes } of childrenNamed(childNamed(styles, 'numFmts'), 'numFmt')) {
    byId.set(attributes.numFmtId, attributes.formatCode?.slice(0, MAX_FORMAT_LENGTH));
  }
  return childrenNamed(childNamed(styles, 'cellXfs'), 'xf').map(({ attributes }) => {
    const pattern = byId.get(attributes.numFmtId);
    // Each of these would show a long number as 4.00006E+15.
    return pattern === undefined || /general|^@$|E[+-]0/i.test(pattern) ? undefined : pattern;
  });
}

/** As the spreadsheet displays it, except that a long number keeps all its digits. */
export function displayNumber(
  stored: string,
  pattern: string | undefined,
  isFrom1904: boolean,
): string {
  const number = Number(stored);
  if (stored.trim() === '' || !Number.isFinite(number)) return stored;
  const digits = /^-?\d+$/.test(stored) ? stored : plainDigits(number);
  if (pattern === undefined || isLong(number)) return digits;
  try {
    const days = isFrom1904 && isDateFormat(pattern) ? DAYS_FROM_1900_TO_1904 : 0;
    const shown = format(pattern, number + days).trim();
    // A format can hide a cell, or fill it with number signs.
    return /\d/.test(shown) ? shown : digits;
  } catch {
    return digits;
  }
}

/** True for a card number whose last digit the spreadsheet may have made a zero. */
export function mayBeRounded(stored: string): boolean {
  return isLong(Number(stored)) && plainDigits(Number(stored)).endsWith('0');
}

function isLong(number: number): boolean {
  return Math.abs(number) >= 10 ** KEPT_DIGITS;
}

function plainDigits(number: number): string {
  return String(isLong(number) ? number : Number(number.toPrecision(KEPT_DIGITS)));
}
