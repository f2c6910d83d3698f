import { subjectOf, type Finding, type PinFlaw, type Subject } from './findings';
import { groupBy } from '../lib/groupBy';
import { isGuessablePin } from '../passwords/pins';
import type { Entry } from '../vault/model/entry';
import { fieldWithRole } from '../vault/model/roles';
import { bareCardNumber } from '../vault/values/cards';
import { chosenPinOf } from '../vault/values/chosenPin';

export interface Pin {
  subject: Subject;
  digits: string;
  isGuessable: boolean;
  /** The number of the card that it is for, if the entry has one. */
  cardNumber?: string;
}

export function pinsIn(entry: Entry): Pin[] {
  return entry.fields.flatMap((field) => {
    const digits = chosenPinOf(field);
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

/** Being easy to guess and being used elsewhere are two findings, so each is dismissed alone. */
export function pinFindings(pins: Pin[], birthDatePins: ReadonlySet<string>): Finding[] {
  const byDigits = groupBy(pins, ({ digits }) => digits);

  function weaknessOf({ digits, isGuessable, cardNumber }: Pin): PinFlaw | null {
    if (birthDatePins.has(digits)) return { problem: 'pins', reason: 'birthDate' };
    if (isGuessable) return { problem: 'pins', reason: 'guessable' };
    if (cardNumber?.includes(digits)) return { problem: 'pins', reason: 'cardNumber' };
    return null;
  }

  function reuseOf(pin: Pin): PinFlaw | null {
    if (pin.subject.category !== 'card') return null;
    const other = byDigits.get(pin.digits)?.find((same) => same !== pin && !isCopyOf(pin, same));
    if (!other) return null;
    return { problem: 'pins', reason: 'usedElsewhere', otherTitle: other.subject.title };
  }

  return pins.flatMap((pin) => {
    const flaws = [weaknessOf(pin), reuseOf(pin)].filter((flaw) => flaw !== null);
    return flaws.map((flaw) => ({ ...flaw, subject: pin.subject }));
  });
}

/** A card that is stored twice, as after a conflict or a renewal, still has one use for its PIN. */
function isCopyOf(pin: Pin, other: Pin): boolean {
  const isSameCard = pin.cardNumber !== undefined && pin.cardNumber === other.cardNumber;
  return isSameCard && pin.subject.entryId !== other.subject.entryId;
}
