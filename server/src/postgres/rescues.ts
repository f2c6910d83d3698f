import { DatabaseError } from 'pg';

import type { Database } from './database';
import { keyBytes } from '../keys';
import { lockSpace, markUsed } from './spaces';
import type { WireRescueRecord } from '../../../src/sync/wire';
import type { Day } from '../day';
import type { RescueKey, RescueOutcome, Visit } from '../store';

const WRITE_RESCUE = `
  INSERT INTO rescues (space, key, body) VALUES ($1, $2, $3)
  ON CONFLICT (space) DO UPDATE SET key = $2, body = $3`;

export async function putRescue(
  database: Database,
  visit: Visit,
  key: RescueKey,
  record: WireRescueRecord,
): Promise<RescueOutcome> {
  try {
    return await database.transaction(async (query) => {
      const { erased } = await lockSpace(query, visit);
      if (erased) return 'erased';
      await query(WRITE_RESCUE, [keyBytes(visit.space), keyBytes(key), record]);
      return 'written';
    });
  } catch (error) {
    if (error instanceof DatabaseError && error.constraint === 'rescue_key_is_unique') {
      return 'taken';
    }
    throw error;
  }
}

export function readRescue(
  database: Database,
  key: RescueKey,
  day: Day,
): Promise<WireRescueRecord | null> {
  return database.transaction(async (query) => {
    const [row] = await query<{ space: Buffer; body: WireRescueRecord }>(
      'SELECT space, body FROM rescues WHERE key = $1',
      [keyBytes(key)],
    );
    if (!row) return null;
    await markUsed(query, row.space, day);
    return row.body;
  });
}
