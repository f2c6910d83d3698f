import type { Database, Query } from './database';
import { deleteBatchOfParts } from './partBatches';
import type { Day } from '../day';

/** Keeps a run short, so that a backlog does not pile runs up. */
const MAX_SPACES_A_RUN = 500;

/** A space that is locked is in use, or is being removed by another process. */
const LOCK_IDLE_SPACE = `
  SELECT key FROM spaces WHERE used_on < $1 AND NOT erased
  ORDER BY used_on LIMIT 1 FOR UPDATE SKIP LOCKED`;

const REMOVE_SPACE = `
  WITH removed AS (DELETE FROM spaces WHERE key = $1 RETURNING counter)
  UPDATE new_spaces SET start_position = greatest(start_position, counter + 1) FROM removed`;

export async function removeSpacesUnusedSince(database: Database, day: Day): Promise<void> {
  for (let count = 0; count < MAX_SPACES_A_RUN; count++) {
    const foundOne = await database.transaction((query) => removeOne(query, day));
    if (!foundOne) return;
  }
}

/** False when no space is due. */
async function removeOne(query: Query, day: Day): Promise<boolean> {
  const [space] = await query<{ key: Buffer }>(LOCK_IDLE_SPACE, [day]);
  if (!space) return false;
  // A space with many parts takes several turns.
  if ((await deleteBatchOfParts(query, space.key)) === 'unfinished') return true;
  await query('DELETE FROM blobs WHERE space = $1', [space.key]);
  await query(REMOVE_SPACE, [space.key]);
  return true;
}
