import * as v from 'valibot';

import type { Database } from '../storage/database';
import { readSlot, writeSlot } from '../storage/slots';

const idsSchema = v.array(v.string());

/**
 * Which of the files that nothing names may belong to a database that was set aside. The one that
 * follows it starts without a record, so its first sweep spares them all. A file leaves the record
 * once its entry is back, and from then on goes with its last reference.
 */
export async function spareForSetAside(database: Database, unnamed: string[]): Promise<string[]> {
  const recorded = await database.read((sql) => readSlot(sql, 'sparedFiles', idsSchema));
  const spared = recorded?.filter((id) => unnamed.includes(id)) ?? unnamed;
  if (spared.length !== recorded?.length) {
    // On a full disk the sweep must still make room. The next one records again.
    await database.write((sql) => writeSlot(sql, 'sparedFiles', spared)).catch(() => undefined);
  }
  return spared;
}
