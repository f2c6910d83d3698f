import { isCommonPassword } from './common';
import { bareCardNumber } from '../vault/values/cards';

export type PinWeakness = 'repeat' | 'run' | 'keypad' | 'year' | 'date' | 'common' | 'dayAndMonth';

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

/** Of shorter PINs, too many are mirrored or one stroke on the keypad by chance. */
const MIN_SHAPE_LENGTH = 4;

const KEYPAD = '123456789*0#';
const KEYPAD_LINES = /^(?:123|321|456|654|789|987|147|741|2580?|0?852|369|963|159|951|357|753)+$/;
/** The corners and the cross, in any order. */
const KEYPAD_FIGURES = ['1379', '2468'];

const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0[1-9]|1[0-2])';
const YEAR = '(?:19\\d\\d|20[0-4]\\d)';
/** 1950 to 2029. With any two digits as a year, a tenth of all six-digit PINs would be dates. */
const SHORT_YEAR = '[0-25-9]\\d';
const DAY_AND_MONTH = `(?:${DAY}${MONTH}|${MONTH}${DAY})`;

const YEAR_ALONE = new RegExp(`^${YEAR}$`);
const DAY_AND_MONTH_ALONE = new RegExp(`^${DAY_AND_MONTH}$`);
const DATES = [
  `${DAY_AND_MONTH}(?:${SHORT_YEAR}|${YEAR})`,
  `(?:${SHORT_YEAR}|${YEAR})${MONTH}${DAY}`,
  `(?:${MONTH}|[1-9]{2}|[1-9]${DAY}|${DAY}[1-9])${YEAR}`,
  `${YEAR}(?:${MONTH}|${YEAR})`,
].map((layout) => new RegExp(`^${layout}$`));

/** What is keyed in, without the gaps that it was written with. Null unless that is 3 to 16 digits. */
export function pinDigits(value: string): string | null {
  const digits = bareCardNumber(value);
  return /^\d{3,16}$/.test(digits) ? digits : null;
}

/** Why a thief would try this PIN early. Null if there is no reason, or it is no PIN. */
export function pinWeakness(value: string): PinWeakness | null {
  const pin = pinDigits(value);
  if (pin === null) return null;
  if (REPEATS.some((repeat) => repeat.test(pin)) || isMirrored(pin)) return 'repeat';
  if (isRun(pin)) return 'run';
  if (isKeypadShape(pin)) return 'keypad';
  if (YEAR_ALONE.test(pin)) return 'year';
  if (DATES.some((date) => date.test(pin))) return 'date';
  if (FAVOURITES.includes(pin) || isCommonPassword(pin)) return 'common';
  return DAY_AND_MONTH_ALONE.test(pin) ? 'dayAndMonth' : null;
}

function isMirrored(pin: string): boolean {
  return pin.length >= MIN_SHAPE_LENGTH && pin === [...pin].reverse().join('');
}

function isRun(pin: string): boolean {
  return RUN_STEPS.some((step) =>
    everyMove(pin, (from, to) => (Number(from) + step) % 10 === Number(to)),
  );
}

function isKeypadShape(pin: string): boolean {
  return (
    isOneStroke(pin) || KEYPAD_LINES.test(pin) || KEYPAD_FIGURES.includes([...pin].sort().join(''))
  );
}

function isOneStroke(pin: string): boolean {
  if (pin.length < MIN_SHAPE_LENGTH) return false;
  return new Set(pin).size === pin.length && everyMove(pin, areNeighbours);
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
