import { bytesToHex } from '@noble/ciphers/utils.js';
import dayjs from 'dayjs';

import type { Crypto } from '../../services/crypto';

export const SUBFOLDER_PREFIX = 'innerpocket-backups-';

const DATED_NAME = /^innerpocket-(\d{4}-\d\d-\d\d)(T\d\d-\d\d-\d\dZ)?/;

export function newSubfolderName(crypto: Crypto): string {
  return SUBFOLDER_PREFIX + bytesToHex(crypto.randomBytes(4));
}

/** In UTC, so that travel does not reorder backups. A taken name moves on by a second. */
export function datedName(time: string, taken: ReadonlySet<string>): string {
  const name = `innerpocket-${time.slice(0, 19).replaceAll(':', '-')}Z.json`;
  return taken.has(name) ? datedName(dayjs(time).add(1, 'second').toISOString(), taken) : name;
}

/** An automatic backup's ISO time, or an export's `YYYY-MM-DD`. Null for any other name. */
export function dateInName(name: string): string | null {
  const [, day, time = ''] = DATED_NAME.exec(name) ?? [];
  if (!day) return null;
  const date = day + time.replaceAll('-', ':');
  return dayjs(date).isValid() ? date : null;
}
