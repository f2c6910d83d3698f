import cardValidator from 'card-validator';

import { toAsciiDigits } from './digits';

const GAPS_OF_FOUR = [4, 8, 12, 16];

/** The brand's own name, such as "American Express". */
export function cardBrand(number: string): string | null {
  return cardValidator.number(digitsOf(number)).card?.niceType ?? null;
}

/** As printed on the card. What is not a card number is left as it is. */
export function groupCardNumber(number: string): string {
  const digits = digitsOf(number);
  if (digits === null) return number;
  const gaps = cardValidator.number(digits).card?.gaps ?? GAPS_OF_FOUR;
  const groups = [0, ...gaps].map((start, index) => digits.slice(start, gaps[index]));
  return groups.join(' ').trim();
}

/** As forms take it, however short a store card's number is. Words are left as they are. */
export function bareCardNumber(number: string): string {
  const digits = withoutGaps(number);
  return /^\d+$/.test(digits) ? digits : number;
}

/** False while a number is unfinished, and for a store or gift card, which may have no check digit. */
export function failsCheckDigit(number: string): boolean {
  const digits = digitsOf(number);
  if (digits === null) return false;
  const { card, isValid } = cardValidator.number(digits);
  return card !== null && digits.length >= Math.min(...card.lengths) && !isValid;
}

/** Null unless the text is 12 to 19 digits, perhaps with spaces or dashes. */
function digitsOf(number: string): string | null {
  const digits = withoutGaps(number);
  return /^\d{12,19}$/.test(digits) ? digits : null;
}

function withoutGaps(number: string): string {
  return toAsciiDigits(number).replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}
