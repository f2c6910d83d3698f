import type { Database, Query } from './database';
import { keyBytes } from '../keys';
import { deleteBatchOfParts } from './partBatches';
import type { Day } from '../day';
import type { FileUsage } from '../fileQuota';
import type { SpaceState } from '../putRules';
import type { Visit } from '../store';

type LockedSpace = SpaceState & FileUsage & { isFirstUseToday: boolean };

const LOCK_SPACE = `
  SELECT erased, blob_count AS "blobCount", byte_count AS "byteCount",
         tombstone_count AS "tombstoneCount", tombstone_bytes AS "tombstoneBytes",
         part_count AS "partCount", part_bytes AS "partBytes",
         used_on < $2 AS "isFirstUseToday"
  FROM spaces WHERE key = $1 FOR UPDATE`;

/** A statement of its own, so that it sees the start position of a removal that the lock waited for. */
const CREATE_SPACE = `
  INSERT INTO spaces (key, used_on, start_position, counter)
  SELECT $1, $2, start_position, start_position FROM new_spaces
  ON CONFLICT (key) DO NOTHING
  RETURNING key`;

const MARK_ERASED = `
  UPDATE spaces
  SET erased = true, start_position = 0, counter = 0, checksum = DEFAULT,
      blob_count = 0, byte_count = 0, tombstone_count = 0, tombstone_bytes = 0
  WHERE key = $1`;

/** Makes the space if need be, notes its use, and locks its row until the commit. */
export async function lockSpace(query: Query, visit: Visit): Promise<SpaceState & FileUsage> {
  const key = keyBytes(visit.space);
  let [space] = await query<LockedSpace>(LOCK_SPACE, [key, visit.day]);
  if (!space) {
    const created = await query(CREATE_SPACE, [key, visit.day]);
    // Of several requests that race to make a space, only one does.
    if (created.length > 0) visit.admitNewSpace();
    [space] = await query<LockedSpace>(LOCK_SPACE, [key, visit.day]);
  }
  if (!space) throw new Error('The space was not made.');
  if (space.isFirstUseToday) await markUsed(query, key, visit.day);
  return space;
}

/** Changes the row at most once a day. */
export async function markUsed(query: Query, key: Buffer, day: Day): Promise<void> {
  const statement = 'UPDATE spaces SET used_on = $2 WHERE key = $1 AND used_on < $2 AND NOT erased';
  await query(statement, [key, day]);
}

export function eraseSpace(database: Database, visit: Visit): Promise<boolean> {
  const key = keyBytes(visit.space);
  return database.transaction(async (query) => {
    const { erased } = await lockSpace(query, visit);
    if (erased) return false;
    await query(MARK_ERASED, [key]);
    await query('DELETE FROM blobs WHERE space = $1', [key]);
    // Any further parts can no longer be read, and `deletePartsOfErasedSpaces` deletes them.
    await deleteBatchOfParts(query, key);
    return true;
  });
}
