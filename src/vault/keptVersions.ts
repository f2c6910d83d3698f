import { SEALED_COLUMNS } from './entryRows';
import type { Sql } from '../services/storage';

export const KEPT_VERSIONS = 10;
export const KEPT_DAYS_AFTER_DELETE = 30;

/** Sets the entry's stored version aside, still sealed, before something replaces it. */
export async function keepStoredVersion(sql: Sql, id: string, now: Date): Promise<void> {
  await sql.run(
    `INSERT INTO keptVersions (replacedAt, ${SEALED_COLUMNS})
     SELECT ?, ${SEALED_COLUMNS} FROM entries WHERE id = ?`,
    [now.toISOString(), id],
  );
  await sql.run(
    `DELETE FROM keptVersions WHERE id = ?1 AND number NOT IN
       (SELECT number FROM keptVersions WHERE id = ?1 ORDER BY number DESC LIMIT ?2)`,
    [id, KEPT_VERSIONS],
  );
}
