import { namesIssuedCode, namesPin } from './labels';
import { pinDigits } from '../../passwords/pinWeakness';
import type { Field } from '../model/entry';
import type { Role } from '../model/roles';

const CHOSEN_ROLES: Field['role'][] = ['pin', 'pin2', 'doorCode'] satisfies Role[];
const ISSUED_ROLES: Field['role'][] = ['securityCode', 'puk', 'puk2'] satisfies Role[];

const KEYPAD_SIGNS = /[#*\s]/g;
const LETTER_AT_AN_END = /^\p{L}|\p{L}$/gu;

/**
 * The digits of a PIN or door code that somebody chose, or null for any other field. The keys that
 * start or end a code, as in "C1234" and "1234#", make it no harder to guess and are left out.
 */
export function chosenPinOf(field: Field): string | null {
  if (!holdsChosenPin(field)) return null;
  const keys = field.value.normalize('NFKC');
  return pinDigits(keys.replace(KEYPAD_SIGNS, '').replace(LETTER_AT_AN_END, ''));
}

function holdsChosenPin({ kind, role, label }: Field): boolean {
  // A password field is checked as a password, whatever it is called.
  if (kind === 'password' || ISSUED_ROLES.includes(role)) return false;
  const isFreeForm = role === undefined || role === 'secret';
  const isPin = kind === 'pin' || CHOSEN_ROLES.includes(role) || (isFreeForm && namesPin(label));
  return isPin && !namesIssuedCode(label);
}
