import { codesOf } from './codeSplits';
import { isSeedPhrase } from './seedPhrase';
import type { Field } from '../model/entry';

const FEW_CODES = 2;

export interface CodeSupply {
  status: 'enough' | 'runningOut' | 'allUsed';
  remaining: number;
  total: number;
}

/** True when a checklist of the codes would not show all of the text. */
export function holdsMoreThan(codes: string[], text: string): boolean {
  return codes.join('').replace(/\s/g, '') !== text.replace(/\s/g, '');
}

/** The words of a seed phrase are not to be used up one at a time. */
export function hasCodes(field: Field): boolean {
  return field.role === 'recoveryCodes' && !isSeedPhrase(field) && codesOf(field).length > 0;
}

export function remainingCodes(field: Field): string[] {
  const codes = codesOf(field);
  const ticks = ticksOn(codes, field);
  return codes.filter((code) => !ticks.some((tick) => isTickOf(code, tick)));
}

/** Codes run out only by being used. A single key, or an untouched pair, is all that there ever was. */
export function codeSupplyOf(field: Field): CodeSupply {
  const total = codesOf(field).length;
  const remaining = remainingCodes(field).length;
  if (remaining === total || remaining > FEW_CODES) return { status: 'enough', remaining, total };
  return { status: remaining === 0 ? 'allUsed' : 'runningOut', remaining, total };
}

export function withCodeUsed(field: Field, code: string, used: boolean): Field {
  const others = ticksOn(codesOf(field), field).filter((tick) => !isTickOf(code, tick));
  return { ...field, usedCodes: used ? [...others, code] : others };
}

/** A tick made before the text was split more finely stands for each code within it. */
function ticksOn(codes: string[], { usedCodes = [] }: Field): string[] {
  const ticks = usedCodes.flatMap((tick) => {
    if (codes.includes(tick)) return tick;
    const within = codes.filter((code) => spaced(tick).includes(spaced(code)));
    return within.length > 0 ? within : tick;
  });
  return [...new Set(ticks)];
}

/** A tick made while the text was split more finely counts for the code around it. */
function isTickOf(code: string, tick: string): boolean {
  return code.includes(tick) && spaced(code).includes(spaced(tick));
}

function spaced(code: string): string {
  return ` ${code.replace(/[\s,;|"]+/g, ' ')} `;
}
