import { subjectOf, type Finding, type PinFlaw, type Subject } from './findings';
import { namesIssuedCode, namesPin } from './labels';
import { groupBy } from '../lib/groupBy';
import { isGuessablePin } from '../passwords/pins';
import { pinDigits } from '../passwords/pinWeakness';
import type { Entry, Field } from '../vault/model/entry';
import { fieldWithRole, type Role } from '../vault/model/roles';
import { bareCardNumber } from '../vault/values/cards';

const CHOSEN_ROLES: Field['role'][] = ['pin', 'pin2', 'doorCode'] satisfies Role[];
const ISSUED_ROLES: Field['role'][] = ['securityCode', 'puk', 'puk2'] satisfies Role[];

export interface Pin {
  subject: Subject;
  digits: string;
  isGuessable: boolean;
  /** The number of the card that it is for, if the entry has one. */
  cardNumber?: string;
}

export function pinsIn(entry: Entry): Pin[] {
  return entry.fields.filter(holdsChosenPin).flatMap((field) => {
    const digits = pinDigits(field.value);
    if (digits === null) return [];
    const card = fieldWithRole(entry, 'cardNumber');
    return {
      subject: subjectOf(entry, field),
      digits,
      isGuessable: isGuessablePin(digits),
      cardNumber: card && bareCardNumber(card.value),
    };
  });
}

function holdsChosenPin({ kind, role, label }: Field): boolean {
  // A password field is checked as a password, whatever it is called.
  if (kind === 'password' || ISSUED_ROLES.includes(role)) return false;
  const isFreeForm = role === undefined || role === 'secret';
  const isPin = kind === 'pin' || CHOSEN_ROLES.includes(role) || (isFreeForm && namesPin(label));
  return isPin && !namesIssuedCode(label);
}

/** One finding at most for each PIN, since every flaw has the same cure. */
export function pinFindings(pins: Pin[], birthDatePins: ReadonlySet<string>): Finding[] {
  const byDigits = groupBy(pins, ({ digits }) => digits);

  function flawOf(pin: Pin): PinFlaw | null {
    const { subject, digits, isGuessable, cardNumber } = pin;
    if (birthDatePins.has(digits)) return { problem: 'pins', reason: 'birthDate' };
    if (isGuessable) return { problem: 'pins', reason: 'guessable' };
    if (cardNumber?.includes(digits)) return { problem: 'pins', reason: 'cardNumber' };
    if (subject.category !== 'card') return null;

    const other = byDigits.get(digits)?.find((same) => same !== pin && !isCopyOf(pin, same));
    if (!other) return null;
    return { problem: 'pins', reason: 'usedElsewhere', otherTitle: other.subject.title };
  }

  return pins.flatMap((pin) => {
    const flaw = flawOf(pin);
    return flaw ? { ...flaw, subject: pin.subject } : [];
  });
}

/** A card that is stored twice, as after a conflict or a renewal, still has one use for its PIN. */
function isCopyOf(pin: Pin, other: Pin): boolean {
  const isSameCard = pin.cardNumber !== undefined && pin.cardNumber === other.cardNumber;
  return isSameCard && pin.subject.entryId !== other.subject.entryId;
}
