import { dictionary } from '@zxcvbn-ts/language-common';

import { toAsciiDigits } from '../vault/values/digits';

/** Digits, alphabets and keyboards, each read forwards and backwards. */
const SEQUENCES = [
  '0123456789',
  '!@#$%^&*()',
  'abcdefghijklmnopqrstuvwxyz',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'абвгґдеєжзиіїйклмнопрстуфхцчшщьюя',
  'абвгдеёжзийклмнопрстуфхцчшщъыьэюя',
  'ابتثجحخدذرزسشصضطظعغفقكلمنهوي',
  'qwertyuiopasdfghjklzxcvbnm',
  'qwertzuiopasdfghjklyxcvbnm',
  'azertyuiopqsdfghjklmwxcvbn',
  'йцукенгшщзхїфівапролджєячсмитьбю',
  'ضصثقفغعهخحجشسيبلاتنمك',
].flatMap((sequence) => [sequence, Array.from(sequence).reverse().join('')]);

let listed: Set<string> | undefined;

/** True for a well-known password, one repeated character or a plain run, in any case. */
export function isCommonPassword(value: string): boolean {
  const text = toAsciiDigits(value.toLowerCase());
  // The list is first touched here, so that inline requires keep it out of the app's start.
  listed ??= new Set(dictionary['passwords-common']);
  return listed.has(text) || isRepeated(text) || SEQUENCES.some((run) => follows(text, run));
}

function isRepeated(text: string): boolean {
  const [first] = text;
  return first !== undefined && text === first.repeat(text.length / first.length);
}

/** A run may start anywhere in its sequence and wrap around, as 1234567890 does. */
function follows(text: string, sequence: string): boolean {
  const start = sequence.indexOf(text.charAt(0));
  if (text === '' || start === -1) return false;
  for (let index = 1; index < text.length; index++) {
    if (text[index] !== sequence[(start + index) % sequence.length]) return false;
  }
  return true;
}
