import type { Database, Query } from './database';
import { keyBytes } from '../keys';
import { deleteBatchOfParts } from './partBatches';
import { lockSpace, markUsed } from './spaces';
import type { WireFile } from '../../../src/sync/wire';
import { hasRoomForPart } from '../fileQuota';
import type { PartOutcome, PartPlace, Visit } from '../store';

const READ_SPACE = 'SELECT erased, used_on < $2 AS "isFirstUseToday" FROM spaces WHERE key = $1';

const LIST_FILES = `
  SELECT file AS id, count(*)::integer AS parts, sum(octet_length(sealed))::integer AS bytes
  FROM file_parts WHERE space = $1 GROUP BY file`;

const READ_PART = 'SELECT sealed FROM file_parts WHERE space = $1 AND file = $2 AND index = $3';

const READ_PART_SIZE = `
  SELECT octet_length(sealed) AS bytes
  FROM file_parts WHERE space = $1 AND file = $2 AND index = $3`;

/** The trigger `tally_part` keeps up the space's usage. */
const WRITE_PART = `
  INSERT INTO file_parts (space, file, index, sealed) VALUES ($1, $2, $3, $4)
  ON CONFLICT (space, file, index) DO UPDATE SET sealed = excluded.sealed`;

const LOCK_ERASED_SPACE = `
  SELECT key FROM spaces
  WHERE erased AND part_count > 0 AND EXISTS (SELECT FROM file_parts WHERE space = key)
  LIMIT 1 FOR UPDATE SKIP LOCKED`;

export function putPart(
  database: Database,
  visit: Visit,
  { id, index }: PartPlace,
  sealed: Buffer,
): Promise<PartOutcome> {
  const place = [keyBytes(visit.space), id, index];
  return database.transaction(async (query) => {
    const space = await lockSpace(query, visit);
    if (space.erased) return 'erased';
    const [stored] = await query<{ bytes: number }>(READ_PART_SIZE, place);
    if (!hasRoomForPart(space, stored?.bytes, sealed.length)) return 'full';
    await query(WRITE_PART, [...place, sealed]);
    return 'written';
  });
}

export function readPart(
  database: Database,
  visit: Visit,
  { id, index }: PartPlace,
): Promise<Buffer | null | 'erased'> {
  return unlessErased(database, visit, async (query, key) => {
    const [part] = await query<{ sealed: Buffer }>(READ_PART, [key, id, index]);
    return part?.sealed ?? null;
  });
}

export function listFiles(database: Database, visit: Visit): Promise<WireFile[] | 'erased'> {
  return unlessErased(database, visit, (query, key) => query<WireFile>(LIST_FILES, [key]));
}

export async function deleteFile(
  database: Database,
  visit: Visit,
  id: string,
): Promise<'deleted' | 'erased'> {
  for (;;) {
    const outcome = await unlessErased(database, visit, async (query, key) => {
      // A PUT locks the space before the part. The other order could deadlock with it.
      await query('SELECT FROM spaces WHERE key = $1 FOR UPDATE', [key]);
      return deleteBatchOfParts(query, key, id);
    });
    if (outcome !== 'unfinished') return outcome;
  }
}

/** Finishes what erasing a space began, whichever release or operator erased it. */
export async function deletePartsOfErasedSpaces(database: Database): Promise<void> {
  let foundOne: boolean;
  do {
    foundOne = await database.transaction(async (query) => {
      const [space] = await query<{ key: Buffer }>(LOCK_ERASED_SPACE);
      if (space) await deleteBatchOfParts(query, space.key);
      return space !== undefined;
    });
  } while (foundOne);
}

/** Notes the use of the space, but does not make one. */
function unlessErased<Result>(
  database: Database,
  { space, day }: Visit,
  work: (query: Query, key: Buffer) => Promise<Result>,
): Promise<Result | 'erased'> {
  const key = keyBytes(space);
  return database.transaction(async (query) => {
    const [row] = await query<{ erased: boolean; isFirstUseToday: boolean }>(READ_SPACE, [
      key,
      day,
    ]);
    if (row?.erased) return 'erased';
    if (row?.isFirstUseToday) await markUsed(query, key, day);
    return work(query, key);
  });
}
