import { bareCardNumber } from './cards';
import { ibanOf } from './iban';
import { isSeedPhrase, seedWords } from './seedPhrase';
import type { Field } from '../model/entry';
import type { Role } from '../model/roles';

const VISIBLE_CODES: Role[] = [
  'wifiName',
  'phone',
  'lostPhone',
  'bankCode',
  'walletAddress',
  'orderNumber',
  'version',
];

/** A card's `YYYY-MM` as it is printed on the card. Any other text is left as it is. */
export function printedMonth(date: string): string {
  return date.replace(/^20(\d\d)-(\d\d)$/, '$2/$1');
}

/** A value in the form that other apps take it. */
export function textToCopy(field: Field): string {
  const { kind, role, value } = field;
  const iban = ibanOf(field);
  if (iban) return iban;
  if (isSeedPhrase(field)) return seedWords(value).join(' ');
  if (role === 'cardNumber') return bareCardNumber(value);
  return kind === 'date' ? printedMonth(value) : value;
}

/** Prose follows its own direction. Everything else is a code, and is read left to right. */
export function isProse({ kind, hidden, role }: Pick<Field, 'kind' | 'hidden' | 'role'>): boolean {
  if (kind === 'multiline') return role !== 'recoveryCodes' && role !== 'seedPhrase';
  return kind === 'text' && !hidden && !VISIBLE_CODES.some((code) => code === role);
}

export function isNote(field: Pick<Field, 'kind' | 'hidden' | 'role'>): boolean {
  return field.kind === 'multiline' && field.role !== 'tags' && isProse(field);
}

/** Such as "08/29". A card is good to the end of its month, so any day is left out. */
export function monthOnCard(date: string): string {
  return printedMonth(date.slice(0, 'YYYY-MM'.length));
}
