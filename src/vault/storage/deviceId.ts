import type { Database } from './database';
import { readSlot, writeSlot } from './slots';
import { randomId } from '../../security/randomId';
import type { Crypto } from '../../services/crypto';

/**
 * The name under which this device counts its edits. It is kept in both the settings and the
 * database. When the two differ, the database came from another phone, and that phone keeps the ID.
 */
export async function resolveDeviceId(
  database: Database,
  inSettings: string | null,
  crypto: Crypto,
): Promise<string> {
  const stored = await database.read((sql) => readSlot(sql, 'deviceId')).catch(() => null);
  if (inSettings !== null && inSettings === stored) return inSettings;

  // A fresh ID is always safe, so one that cannot be stored still serves for this run.
  const fresh = randomId(crypto);
  await database.write((sql) => writeSlot(sql, 'deviceId', fresh)).catch(() => undefined);
  return fresh;
}
