import { isCommonPassword } from './common';
import { toAsciiDigits } from '../vault/values/digits';

export type PinWeakness = 'repeat' | 'run' | 'keypad' | 'year' | 'date' | 'common';

/** The favourites in Bonneau's and DataGenetics' studies (both 2012) that follow no rule below. */
const FAVOURITES = ['5683', '1590', '1235'];

const REPEATS = [
  /^(\d+)\1+$/, // 7777, 2525, 408408
  /^(?:(\d)\1+)+$/, // 1122, 77700
  /^\d?(\d)\1{2,}\d?$/, // 7000, 8881
  /^(\d\d)\1+\d$/, // 12121
];

/** Up or down, by ones or by twos, with 0 after 9. */
const RUN_STEPS = [1, 2, 8, 9];

const KEYPAD = '123456789*0#';
const KEYPAD_LINES = /^(?:123|321|456|654|789|987|147|741|2580?|0?852|369|963|159|951|357|753)+$/;
/** The corners and the cross, in any order. */
const KEYPAD_FIGURES = ['1379', '2468'];

const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0[1-9]|1[0-2])';
const YEAR = '(?:19\\d\\d|20[0-4]\\d)';
const YEAR_ALONE = new RegExp(`^${YEAR}$`);
const DATES = [
  `(?:${DAY}${MONTH}|${MONTH}${DAY})(?:\\d\\d|${YEAR})?`,
  `(?:\\d\\d|${YEAR})${MONTH}${DAY}`,
  `(?:${MONTH}|[1-9]{2}|[1-9]${DAY}|${DAY}[1-9])${YEAR}`,
  `${YEAR}(?:${MONTH}|${YEAR})`,
].map((layout) => new RegExp(`^${layout}$`));

/** Why a thief would try this PIN early. Null if there is no reason, or it is not 3 to 16 digits. */
export function pinWeakness(value: string): PinWeakness | null {
  const pin = toAsciiDigits(value);
  if (!/^\d{3,16}$/.test(pin)) return null;
  if (REPEATS.some((repeat) => repeat.test(pin)) || isMirrored(pin)) return 'repeat';
  if (isRun(pin)) return 'run';
  if (isKeypadShape(pin)) return 'keypad';
  if (YEAR_ALONE.test(pin)) return 'year';
  if (DATES.some((date) => date.test(pin))) return 'date';
  return FAVOURITES.includes(pin) || isCommonPassword(pin) ? 'common' : null;
}

function isMirrored(pin: string): boolean {
  return pin === [...pin].reverse().join('');
}

function isRun(pin: string): boolean {
  return RUN_STEPS.some((step) =>
    everyMove(pin, (from, to) => (Number(from) + step) % 10 === Number(to)),
  );
}

function isKeypadShape(pin: string): boolean {
  const isOneStroke = new Set(pin).size === pin.length && everyMove(pin, areNeighbours);
  return isOneStroke || KEYPAD_LINES.test(pin) || KEYPAD_FIGURES.includes([...pin].sort().join(''));
}

function areNeighbours(key: string, other: string): boolean {
  const [a, b] = [KEYPAD.indexOf(key), KEYPAD.indexOf(other)];
  const rowsApart = Math.abs(Math.floor(a / 3) - Math.floor(b / 3));
  const columnsApart = Math.abs((a % 3) - (b % 3));
  return rowsApart + columnsApart === 1;
}

function everyMove(pin: string, holds: (from: string, to: string) => boolean): boolean {
  return [...pin.slice(1)].every((to, index) => holds(pin.charAt(index), to));
}
