import { TOTP, URI } from 'otpauth/slim';

import { KEEPASS_KEY_LABELS, keyWithSettings } from './keePassKey';
import { fitsQrCode } from '../../lib/qrModules';
import type { Entry, Field } from '../model/entry';
import { fieldWithRole } from '../model/roles';

export type OneTimeKey = TOTP;

/** `unsupported` is a real key whose codes follow other rules than RFC 6238's. */
export type KeyRefusal = 'unsupported' | 'unreadable';

/**
 * Version 1 imported a key with no role, under its own label in each language or under 1Password's.
 * These describe stored entries, so they must not follow changes to the language files.
 */
const VERSION_1_LABELS = [
  'One-time code key',
  'Schlüssel für Einmalcodes',
  'Clave de códigos de un solo uso',
  'Clé des codes à usage unique',
  'Chiave per codici monouso',
  'Klucz kodów jednorazowych',
  'Chave de códigos de uso único',
  'Κλειδί κωδικών μίας χρήσης',
  'Ключ одноразових кодів',
  'مفتاح الرمز لمرة واحدة',
  'ワンタイムコードのキー',
  'one-time password',
  'Totp',
];

const KEY_ADDRESS = /^(?:otpauth|steam):\/\/.*$/i;
/** The library ignores `encoder`, and would give digits where Steam wants letters. */
const OTHER_KIND = /^(?:steam|otpauth-migration):|^otpauth:\/\/(?!totp)|[?&]encoder=[^&]/i;
const BARE_KEY = /^[a-z2-7]{8,}=*$/i;
const SECRET_IN_ADDRESS = /^otpauth:.*[?&]secret=[a-z2-7]{8,}=*(?:&|$)/i;
const SETTING = /^(?:secret|algorithm|digits|period)=/i;
const NAMELESS_ADDRESS = /^otpauth:\/\/totp\/?\?/i;

export function isOneTimeKey({
  label,
  role,
  value,
}: Pick<Field, 'label' | 'role' | 'value'>): boolean {
  if (role !== undefined) return role === 'oneTimeKey';
  if (KEY_ADDRESS.test(value.trim()) || KEEPASS_KEY_LABELS.includes(label)) return true;
  return VERSION_1_LABELS.some((name) => label === name || label.endsWith(`: ${name}`));
}

/** Takes an `otpauth://` address, or the bare key that sites print beside its QR code. */
export function readOneTimeKey(text: string): OneTimeKey | KeyRefusal {
  const groups = text.replace(/\p{Cf}/gu, '').match(/[^\s-]+/g) ?? [];
  const secret = groups.join('');
  if (BARE_KEY.test(secret)) return areEven(groups) ? new TOTP({ secret }) : 'unreadable';

  // The library insists on a name, which some exports leave out.
  const address = text.trim().replace(NAMELESS_ADDRESS, `otpauth://totp/${TOTP.defaults.label}?`);
  if (OTHER_KIND.test(address)) return 'unsupported';
  const key = parseAddress(address) ?? parseAddress(withoutNames(address));
  return key ?? (SECRET_IN_ADDRESS.test(address) ? 'unsupported' : 'unreadable');
}

/** A key is printed in groups of one length. Words around it would give wrong codes. */
function areEven(groups: string[]): boolean {
  const [first = 0, ...others] = groups.map((group) => group.length);
  const last = others.pop() ?? 0;
  return last <= first && others.every((length) => length === first);
}

function parseAddress(address: string): OneTimeKey | null {
  try {
    const key = URI.parse(address);
    return key instanceof TOTP ? key : null;
  } catch {
    return null;
  }
}

/** The library refuses a name that was not encoded, such as "AT&T". No code depends on one. */
function withoutNames(address: string): string {
  if (!KEY_ADDRESS.test(address)) return address;
  const settings = address.split(/[?&]/).filter((part) => SETTING.test(part));
  return `otpauth://totp/${TOTP.defaults.label}?${settings.join('&').replaceAll('%20', '')}`;
}

/** Null unless the field holds a key whose codes can be worked out. */
export function oneTimeKeyOf(entry: Entry, field: Field): OneTimeKey | null {
  if (!isOneTimeKey(field)) return null;
  const key = readOneTimeKey(keyWithSettings(entry, field));
  return typeof key === 'string' ? null : key;
}

export function codeAt(key: OneTimeKey, now: Date): { code: string; secondsLeft: number } {
  const timestamp = now.getTime();
  return {
    code: key.generate({ timestamp }),
    secondsLeft: Math.ceil(key.remaining({ timestamp }) / 1000),
  };
}

/** The text of a QR code that sets up an authenticator. A nameless key is named after its entry. */
export function setUpCodeOf(entry: Entry, field: Field): string | null {
  const key = oneTimeKeyOf(entry, field);
  if (!key) return null;
  if (key.label === TOTP.defaults.label) {
    const account = fieldWithRole(entry, 'username') ?? fieldWithRole(entry, 'account');
    key.issuer ||= asName(entry.title);
    key.label = asName(account && !account.hidden ? account.value : entry.title);
  }
  const address = key.toString();
  return fitsQrCode(address) ? address : null;
}

/** A colon parts the issuer from the account, and half a surrogate pair cannot be encoded. */
function asName(text: string): string {
  return text.replace(/[:\ud800-\udfff]/gu, '');
}
