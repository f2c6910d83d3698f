import { countrySpecs, electronicFormatIBAN, friendlyFormatIBAN, isValidIBAN } from 'ibantools';

import { toAsciiDigits } from './digits';
import type { Field } from '../model/entry';

export type IbanDoubt = { kind: 'short'; typed: number; total: number } | { kind: 'checkDigits' };

/** Anything shorter may well be a plain account number that starts with two letters. */
const IBAN_SHAPE = /^[A-Z]{2}\d{2}[A-Z\d]{8,}$/;

/** The field's IBAN without spaces. A field for anything at all counts only with a valid one. */
export function ibanOf({
  kind,
  role,
  value,
}: Pick<Field, 'kind' | 'role' | 'value'>): string | null {
  if (role === 'accountNumber') return bareIban(value);
  if (kind !== 'text' || (role !== undefined && role !== 'secret')) return null;
  const iban = bareIban(value);
  return iban !== null && isValidIBAN(iban) ? iban : null;
}

export function groupIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}

/** Null for a valid IBAN, and for a plain account number. */
export function ibanDoubt(text: string): IbanDoubt | null {
  const iban = bareIban(text);
  if (iban === null || isValidIBAN(iban)) return null;
  const total = lengthInCountryOf(iban) ?? 0;
  return iban.length < total
    ? { kind: 'short', typed: iban.length, total }
    : { kind: 'checkDigits' };
}

function bareIban(text: string): string | null {
  const unspaced = toAsciiDigits(text).replace(/[\s\p{Cf}]/gu, '');
  const iban = electronicFormatIBAN(unspaced.replace(/^IBAN:?/i, '')) ?? '';
  const length = lengthInCountryOf(iban);
  if (!length || !IBAN_SHAPE.test(iban)) return null;
  const isFollowedByWords = /[A-Z]/.test(iban.slice(length));
  return isFollowedByWords ? null : iban;
}

function lengthInCountryOf(iban: string): number | undefined {
  return countrySpecs[iban.slice(0, 2)]?.chars;
}
