import type { Database } from './database';
import { deletePartsOfErasedSpaces } from './files';
import { removeSpacesUnusedSince } from './idleSpaces';
import { REPORT_KEPT_DAYS } from '../../../src/diagnostics/report';
import { daysBefore } from '../day';

/** A whole day of reports expires at once, which one statement might not finish in time. */
const BATCH_ROWS = 5000;

/**
 * Removes expired pairings, old diagnostics, erased spaces' files and idle spaces. Processes may
 * run it at once.
 */
export async function removeExpired(
  database: Database,
  now: Date,
  idleSpaceDays: number,
): Promise<void> {
  await database.query('DELETE FROM pairings WHERE expires_at <= $1', [now]);

  let removed: unknown[];
  do {
    removed = await database.query(
      `DELETE FROM diagnostics WHERE ctid = ANY (ARRAY(
         SELECT ctid FROM diagnostics
         WHERE day < ($1::timestamptz AT TIME ZONE 'UTC')::date - $2::integer
         LIMIT $3 FOR UPDATE SKIP LOCKED
       )) RETURNING 1`,
      [now, REPORT_KEPT_DAYS, BATCH_ROWS],
    );
  } while (removed.length === BATCH_ROWS);

  await deletePartsOfErasedSpaces(database);
  await removeSpacesUnusedSince(database, daysBefore(now, idleSpaceDays));
}
