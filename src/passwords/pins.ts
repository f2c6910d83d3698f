import { pinWeakness } from './pinWeakness';
import { randomItems } from './randomItems';
import type { Crypto } from '../services/crypto';

export const PIN_LENGTHS = { min: 4, max: 12 };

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
