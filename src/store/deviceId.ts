import type { SettingsStore } from './settingsStore';
import { randomId } from '../security/randomId';
import type { Crypto } from '../services/crypto';
import type { Database } from '../vault/storage/database';
import { readSlot, writeSlot } from '../vault/storage/slots';

/**
 * The name under which this device counts its edits. It is kept in both the settings and the
 * database. When the two differ, the database came from another phone, and that phone keeps the ID.
 */
export async function resolveDeviceId(
  database: Database,
  settings: SettingsStore,
  crypto: Crypto,
): Promise<string> {
  const { deviceId } = settings.getState();
  const stored = await database.read((sql) => readSlot(sql, 'deviceId')).catch(() => null);
  if (deviceId !== null && deviceId === stored) return deviceId;

  // A fresh ID is always safe, so one that cannot be stored still serves for this run.
  const fresh = randomId(crypto);
  await database.write((sql) => writeSlot(sql, 'deviceId', fresh)).catch(() => undefined);
  await settings.record({ deviceId: fresh });
  return fresh;
}
