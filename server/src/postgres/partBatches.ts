import type { Query } from './database';

/** 32 MiB. A full space's parts could not be deleted within one statement's time. */
export const PARTS_A_BATCH = 256;

const DELETE_BATCH = `
  DELETE FROM file_parts WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM file_parts WHERE space = $1 AND ($2::text IS NULL OR file = $2) LIMIT $3
  )) RETURNING 1`;

/** Deletes some parts of a locked space, or of one file in it. */
export async function deleteBatchOfParts(
  query: Query,
  key: Buffer,
  fileId: string | null = null,
): Promise<'deleted' | 'unfinished'> {
  const deleted = await query(DELETE_BATCH, [key, fileId, PARTS_A_BATCH]);
  return deleted.length < PARTS_A_BATCH ? 'deleted' : 'unfinished';
}
