import { toAsciiDigits } from './digits';
import type { Field } from '../model/entry';
import { isPhoneRole } from '../model/roles';

export interface Link {
  kind: 'phone' | 'web';
  url: string;
}

type Value = Pick<Field, 'kind' | 'role' | 'value'>;

/** Japanese keyboards give a long-vowel mark or a minus sign for a dash. */
const PHONE_PUNCTUATION = /[ .\p{Pd}\p{Cf}\u30fc\u2212]/gu;
/** Such as "(24h)". */
const CLOSING_REMARK = /\(\d*\p{L}[^()]*\)$/u;
/** The 0 in "+44 (0)20" is dialled only without the country's code. */
const ZERO_AFTER_COUNTRY = /^(\(?(?:\+|00)\d{1,3}\)?)\(0\)/;
/** As in "030/1234567". Any other slash may part two numbers, or two endings of one. */
const SLASH_AFTER_AREA = /^(0\d{1,5}|(?:\+|00)\d{2,7})\/(?=\d{5})/;
const WEB_SCHEME = /^https?:\/\//i;
/** A host, a port and a path. No `user@` may come first, since it can disguise the host. */
const ADDRESS = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}.-]*)(?::\d+)?(?:[/?#][^\s\p{Cc}\p{Cf}]*)?$/u;

/** What another app may be asked to open for this value. Only `tel:`, `http:` and `https:`. */
export function linkOf(field: Value): Link | null {
  if (field.kind !== 'text' && field.kind !== 'number') return null;
  return phoneLinkOf(field) ?? webLinkOf(field);
}

function phoneLinkOf({ role, value }: Value): Link | null {
  const number = dialledFormOf(value);
  if (number === null) return null;
  // In any other field, only the + tells a phone number from an account's.
  const shape = isPhoneRole(role) ? /^\+?\d{3,15}$/ : /^\+\d{7,15}$/;
  return shape.test(number) ? { kind: 'phone', url: `tel:${number}` } : null;
}

function dialledFormOf(value: string): string | null {
  const number = toAsciiDigits(value.trim().normalize('NFKC'))
    .replace(PHONE_PUNCTUATION, '')
    .replace(CLOSING_REMARK, '')
    .replace(ZERO_AFTER_COUNTRY, '$1');
  // After any other digits, nothing says whether that 0 is dialled.
  if (number.lastIndexOf('(0)') > 0) return null;
  return number.replace(/[()]/g, '').replace(SLASH_AFTER_AREA, '$1');
}

function webLinkOf({ role, value }: Value): Link | null {
  const typed = value.trim();
  const scheme = WEB_SCHEME.exec(typed)?.[0].toLowerCase();
  const address = typed.replace(WEB_SCHEME, '');
  const host = ADDRESS.exec(address)?.[1];
  if (!host) return null;
  if (scheme) return { kind: 'web', url: scheme + address };

  const isBareSite = role === 'website' && /\.[^.]/.test(host);
  return isBareSite ? { kind: 'web', url: `https://${address}` } : null;
}
