import { pinWeakness } from './pinWeakness';
import { randomItems } from './randomItems';
import type { Crypto } from '../services/crypto';

export const PIN_LENGTHS = { min: 4, max: 12 };

/**
 * True for a PIN that a thief would try without knowing its owner. A bare day and month does not
 * count: one PIN in twenty is nothing worse, and it helps only a thief who knows the day.
 */
export function isGuessablePin(pin: string): boolean {
  const weakness = pinWeakness(pin);
  return weakness !== null && weakness !== 'dayAndMonth';
}

/** Every PIN that has no weakness is equally likely. */
export function generatePin(crypto: Crypto, length: number): string {
  const { min, max } = PIN_LENGTHS;
  if (!Number.isInteger(length) || length < min || length > max) {
    throw new RangeError(`A PIN has ${min} to ${max} digits`);
  }
  let pin: string;
  do {
    pin = randomItems(crypto, [...'0123456789'], length).join('');
  } while (pinWeakness(pin));
  return pin;
}
