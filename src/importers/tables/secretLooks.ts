import { namesSecret } from './columnNames';
import { ROLES, type Role } from '../../vault/model/roles';
import { parseDate } from '../../vault/values/dates';
import { toAsciiDigits } from '../../vault/values/digits';

const LONGEST_NAME = 300;
const WORDS_IN_A_SEED_PHRASE = 12;

const EMAIL_ADDRESS = /^[\w.+-]+@(?:[a-z\d-]+\.)+[a-z]{2,}$/;
const HOST = /^(?:https?:\/\/)?[A-Z]?(?:[a-z\d-]+\.)+[a-z]{2,}\/?$/;
const LONG_NUMBER = /\d(?:[ .-]?\d){5}/;
const DIGITS_OR_ASSIGNMENT = /\p{Nd}(?:[^\p{L}\p{Nd}]*\p{Nd}){2}|[:：=]./u;

/** Each leaves out the names that come close to it, such as N26, 1Password, AT&T and PayPal. */
const PASSWORD_SHAPES = {
  lettersAndDigits: /^(?=.{6})(?=.*[\p{Lu}\p{Ll}]).+\d/u,
  digitsAmongLetters: /\d[a-z]+\d|[a-z]\d+[a-z]{2}|^\d[a-z]{5}/,
  symbols: /^(?=.{7}).*(?:[!#$%^*=~|\\<>{}[\]?@;]|[&+].)/,
  changingCase: /\p{Ll}\p{Lu}.*\p{Ll}\p{Lu}/u,
  joinedWords: /\p{L}{3}[-_.]\p{L}{3,}[-_.]\p{L}{3}/u,
  noVowels: /^[b-df-hj-np-tv-xz]{6,32}$/i,
};

const DATE = /^(?:\d\d?[./-]){1,2}\d{4}$|^\d{4}(?:[./-]\d\d?){1,2}$|^\d\d?(?: ?[./] ?\d\d){1,2}$/;
const MONTH_AND_YEAR = /^(?:\p{L}{3,9}|0\d|1[0-2])[/-](?:20)?\d\d$/u;
const USERNAME = /^[a-z][a-z._-]*\d{0,4}$/;
const PHONE_NUMBER = /^[+(0][\d ()/-]{8,17}$/;

/** What would pass for a secret anywhere else, but is usual in this field. */
const USUAL_VALUES: Partial<Record<Role, RegExp>> = {
  account: USERNAME,
  bankCode: /^[A-Z]{6}[A-Z\d]{2,5}$|^\d\d-\d\d-\d\d$/,
  lostPhone: PHONE_NUMBER,
  phone: PHONE_NUMBER,
  username: USERNAME,
  website: /^[a-z]+:\/\/|^[a-z\d.-]+\.[a-z]{2,}[/:]|^\d{1,3}(?:\.\d{1,3}){3}\b/,
};

export function wordsOf(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function isHost(text: string): boolean {
  return text.length <= LONGEST_NAME && HOST.test(text);
}

/** A password that is one plain word cannot be told from a name, except by its column. */
export function looksLikeSecret(cell: string): boolean {
  if (cell.length > LONGEST_NAME) return true;
  const text = toAsciiDigits(cell.trim());
  if (!/\p{L}/u.test(text)) return /\d/.test(text);
  if (LONG_NUMBER.test(text) || /[:=,;\t] ?\d{3}/.test(text)) return true;
  if (DIGITS_OR_ASSIGNMENT.test(text) && namesSecret(text) && !isHost(text)) return true;
  const words = wordsOf(text);
  return words.length >= WORDS_IN_A_SEED_PHRASE || words.some(looksLikePassword);
}

/** "Wi-Fi password" only names a value. "Gate 4821" and "Wi-Fi password heron" state one. */
export function statesValue(line: string): boolean {
  if (looksLikeSecret(line) || DIGITS_OR_ASSIGNMENT.test(line)) return true;
  return wordsOf(line).slice(0, -1).some(namesSecret);
}

function looksLikePassword(word: string): boolean {
  // Words joined by dots are a host only with a scheme or a short ending.
  const isAddress = EMAIL_ADDRESS.test(word) || (isHost(word) && /^http|\.\w{2,3}$/.test(word));
  return !isAddress && Object.values(PASSWORD_SHAPES).some((shape) => shape.test(word));
}

/** Whether the field would show a value that seems to have slipped in from another column. */
export function wouldExpose(role: Role, cell: string): boolean {
  const { hidden, kind } = ROLES[role];
  if (hidden || !looksLikeSecret(cell)) return false;
  const text = toAsciiDigits(cell.trim());
  if (kind === 'date') return !looksLikeDate(text);
  return !USUAL_VALUES[role]?.test(text);
}

function looksLikeDate(text: string): boolean {
  // 0829 may be August 2029, but it may as well be a PIN.
  if (text.length > LONGEST_NAME || /^\d{4}$/.test(text)) return false;
  return DATE.test(text) || MONTH_AND_YEAR.test(text) || parseDate(text) !== null;
}
