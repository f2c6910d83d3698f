import { toAsciiDigits } from './digits';
import type { Field } from '../model/entry';
import { isPhoneRole } from '../model/roles';

export interface Link {
  kind: 'phone' | 'web';
  url: string;
}

type Value = Pick<Field, 'kind' | 'role' | 'value'>;

/** A slash between two digits ends an area code. With spaces around it, it parts two numbers. */
const PHONE_PUNCTUATION = /[ ().\p{Pd}\p{Cf}]|\b\/\b/gu;
const WEB_SCHEME = /^https?:\/\//i;
/** A host, a port and a path. No `user@` may come first, since it can disguise the host. */
const ADDRESS = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}.-]*)(?::\d+)?(?:[/?#][^\s\p{Cc}\p{Cf}]*)?$/u;

/** What another app may be asked to open for this value. Only `tel:`, `http:` and `https:`. */
export function linkOf(field: Value): Link | null {
  if (field.kind !== 'text' && field.kind !== 'number') return null;
  return phoneLinkOf(field) ?? webLinkOf(field);
}

function phoneLinkOf({ role, value }: Value): Link | null {
  const typed = toAsciiDigits(value.trim().normalize('NFKC'));
  // The 0 in "+44 (0)20" is dialled only without the country's code.
  const dialled = typed.includes('+') ? typed.replace('(0)', '') : typed;
  const number = dialled.replace(PHONE_PUNCTUATION, '');
  // In any other field, only the + tells a phone number from an account's.
  const shape = isPhoneRole(role) ? /^\+?\d{3,15}$/ : /^\+\d{7,15}$/;
  return shape.test(number) ? { kind: 'phone', url: `tel:${number}` } : null;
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
