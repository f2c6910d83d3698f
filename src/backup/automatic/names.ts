import { bytesToHex } from '@noble/ciphers/utils.js';
import dayjs from 'dayjs';

import type { Crypto } from '../../services/crypto';

export const SUBFOLDER_PREFIX = 'innerpocket-backups-';

const DATED_NAME = /^innerpocket-(\d{4}-\d\d-\d\d)(T\d\d-\d\d-\d\dZ)?/;
const NUMBERED_NAME = /^innerpocket-[\dT-]+Z-(\d+)/;

export function newSubfolderName(crypto: Crypto): string {
  return SUBFOLDER_PREFIX + bytesToHex(crypto.randomBytes(4));
}

/** In UTC, so that travel does not reorder backups. */
export function timedName(time: string, ending: string): string {
  return `innerpocket-${time.slice(0, 19).replaceAll(':', '-')}Z${ending}`;
}

/** Its number follows those of the earlier names, and so tells the order when the clock is wrong. */
export function nextName(time: string, earlierNames: readonly string[]): string {
  const number = Math.max(0, ...earlierNames.map(numberInName)) + 1;
  return timedName(time, `-${number}.json`);
}

/** Zero for a name that has none. */
export function numberInName(name: string): number {
  return Number(NUMBERED_NAME.exec(name)?.[1] ?? 0);
}

/** An ISO time, or a plain export's `YYYY-MM-DD`. Null for any other name. */
export function dateInName(name: string): string | null {
  const [, day, time = ''] = DATED_NAME.exec(name) ?? [];
  if (!day) return null;
  const date = day + time.replaceAll('-', ':');
  return dayjs(date).isValid() ? date : null;
}
