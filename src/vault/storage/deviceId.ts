import * as v from 'valibot';

import type { Database } from './database';
import { clearSlot, readSlot, writeSlot } from './slots';
import { randomId } from '../../security/randomId';
import type { Crypto } from '../../services/crypto';
import type { Sql } from '../../services/storage';

/** The name under which this device counts its edits. A fresh one is always safe. */
export interface DeviceId {
  current(): string;
  /** For a device that has lost a count. Counting from 1 again could hide the synced version. */
  renew(sql: Sql): Promise<void>;
}

/**
 * The ID is kept in both the settings and the database. When the two differ, the database came
 * from another phone, and that phone keeps the ID.
 */
export async function loadDeviceId(
  database: Database,
  inSettings: string | null,
  crypto: Crypto,
): Promise<DeviceId> {
  const stored = await database
    .read((sql) => readSlot(sql, 'deviceId', v.string()))
    .catch(() => null);
  let id = inSettings !== null && inSettings === stored ? inSettings : randomId(crypto);
  // One that cannot be stored still serves for this run.
  if (id !== stored) {
    await database.write((sql) => writeSlot(sql, 'deviceId', id)).catch(() => undefined);
  }

  return {
    current: () => id,
    renew(sql) {
      id = randomId(crypto);
      return clearSlot(sql, 'deviceId');
    },
  };
}
