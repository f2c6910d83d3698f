import { cardBrand, groupCardNumber } from './cards';
import { chosenPinOf } from './chosenPin';
import { parseDate } from './dates';
import { expiryFieldOf } from './expiry';
import { monthOnCard } from './fieldText';
import { shownFields, type Entry, type Field } from '../model/entry';
import { fieldWithRole, type Role } from '../model/roles';

/** What is printed on a card. A part is missing while its field is empty or masked. */
export interface CardFace {
  bank?: string;
  /** The list names it too, even while the number is masked. */
  brand?: string;
  hasNumber: boolean;
  number?: string;
  holder?: string;
  expiry?: string;
}

/** The same for a document. */
export interface DocumentFace {
  /** Its nationality, country or issuer. */
  origin?: string;
  holder?: string;
  /** `YYYY-MM-DD` or `YYYY-MM`. */
  validUntil?: string;
}

export function cardFaceOf(entry: Entry, revealedIds: string[]): CardFace {
  const inSight = valuesInSight(entry, revealedIds);
  const storedNumber = fieldWithRole(entry, 'cardNumber')?.value ?? '';
  const number = inSight('cardNumber');
  const expiry = inSight('expiry');
  return {
    bank: inSight('bank'),
    brand: cardBrand(storedNumber) ?? undefined,
    hasNumber: storedNumber !== '',
    number: number && groupCardNumber(number),
    holder: inSight('cardholder'),
    expiry: expiry && printedExpiry(expiry),
  };
}

export function documentFaceOf(entry: Entry, revealedIds: string[]): DocumentFace {
  const inSight = valuesInSight(entry, revealedIds);
  const names = [inSight('givenNames'), inSight('surname')].filter(Boolean);
  return {
    origin: inSight('nationality') ?? inSight('country') ?? inSight('issuer'),
    holder: names.join(' ') || inSight('fullName'),
    validUntil: parseDate(inSight('expiry') ?? '') ?? undefined,
  };
}

/** The PIN or code that a card or a lock is opened for. It goes first, and large. */
export function mainCodeOf(category: string, fields: Field[]): Field | undefined {
  if (category !== 'card' && category !== 'pin') return undefined;
  const fromTemplate = fields.find(({ role }) => role === 'pin' || role === 'doorCode');
  return fromTemplate ?? fields.find((field) => chosenPinOf(field) !== null);
}

function valuesInSight(entry: Entry, revealedIds: string[]): (role: Role) => string | undefined {
  const fields = shownFields(entry).filter(({ id, hidden }) => !hidden || revealedIds.includes(id));
  const expiryId = expiryFieldOf(entry)?.id;
  const roleOf = ({ id, role }: Field): Field['role'] => (id === expiryId ? 'expiry' : role);
  return (role) => fields.find((field) => roleOf(field) === role)?.value.trim();
}

function printedExpiry(value: string): string {
  const date = parseDate(value);
  return date ? monthOnCard(date) : value;
}
