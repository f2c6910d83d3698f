import dayjs, { type Dayjs } from 'dayjs';

import { chunk } from '../../lib/chunk';
import { pause } from '../../lib/slices';
import { JSON_LIST } from '../storage/batches';
import type { Database } from '../storage/database';
import {
  KEPT_DAYS_AFTER_DELETE,
  openKeptRows,
  readKeptRows,
  type KeptHeader,
  type KeptVersion,
} from '../storage/keptVersions';
import { loadInPages, type Page } from '../storage/load';
import type { OpenVault } from '../storage/transaction';

/** Few enough that a save never waits long behind one batch. */
const BATCH = 100;
/** In hours, so that neither summer time nor travel moves the end. */
const KEPT_HOURS = KEPT_DAYS_AFTER_DELETE * 24;

/**
 * A deletion is the newest kept version of an entry that is now a tombstone. Its `replacedAt` is
 * when this device saw the entry go.
 */
const DELETIONS = `
  SELECT kept.number, entries.id, kept.replacedAt
  FROM entries JOIN keptVersions AS kept
    ON kept.number = (SELECT MAX(number) FROM keptVersions WHERE id = entries.id)
  WHERE entries.deleted = 1`;

export function keptUntil({ replacedAt }: KeptHeader): Dayjs {
  return dayjs(replacedAt).add(KEPT_HOURS, 'hour');
}

/** A day that has begun counts as a whole one. */
export function daysLeft(deletion: KeptHeader, now: Date): number {
  return Math.max(0, Math.ceil(keptUntil(deletion).diff(now, 'hour', true) / 24));
}

/** The deletions that can still be undone, newest first. */
export function listRecentDeletions(database: Database): Promise<KeptHeader[]> {
  return database.read((sql) => sql.all(`${DELETIONS} ORDER BY replacedAt DESC, number DESC`));
}

/**
 * Erases the deletions whose time is up. The date can be wrong, so that time must also have passed
 * by uptime, of which `elapsed` milliseconds have since the last sweep.
 */
export async function sweepDeletions(
  database: Database,
  now: Date,
  elapsed: number,
): Promise<void> {
  const any = await database.read((sql) => sql.all(`${DELETIONS} LIMIT 1`));
  if (any.length === 0) return;

  const expired = await database.write(async (sql) => {
    await sql.run(
      `UPDATE keptVersions SET keptMilliseconds = keptMilliseconds + ?
       WHERE number IN (SELECT number FROM (${DELETIONS}))`,
      [Math.round(elapsed)],
    );
    const query = `${DELETIONS} AND replacedAt <= ? AND keptMilliseconds >= ?`;
    return sql.all<KeptHeader>(query, [expiryLine(now), KEPT_HOURS * 60 * 60 * 1000]);
  });
  await eraseDeletions(database, expired);
}

/** Erases every version of these entries, but spares any that came back after it was listed. */
export async function eraseDeletions(database: Database, deletions: KeptHeader[]): Promise<void> {
  const statement = `
    DELETE FROM keptVersions WHERE id IN (
      SELECT id FROM (${DELETIONS})
      WHERE id IN ${JSON_LIST} AND number IN ${JSON_LIST})`;
  for (const batch of chunk(deletions, BATCH)) {
    const ids = JSON.stringify(batch.map(({ id }) => id));
    const numbers = JSON.stringify(batch.map(({ number }) => number));
    await database.write((sql) => sql.run(statement, [ids, numbers]));
    await pause();
  }
}

/** Decrypts the deleted entries, one screenful first. */
export function openDeletions(
  { database, key }: OpenVault,
  deletions: KeptHeader[],
  deliver: (versions: KeptVersion[]) => void,
  signal: AbortSignal,
): Promise<void> {
  const left = deletions.map(({ number }) => number);

  async function nextPage(limit: number): Promise<Page<KeptVersion>> {
    const numbers = left.splice(0, limit);
    const rows = await database.read((sql) => readKeptRows(sql, numbers));
    return { items: await openKeptRows(key, rows), isLast: left.length === 0 || signal.aborted };
  }

  return loadInPages(nextPage, deliver);
}

function expiryLine(now: Date): string {
  return dayjs(now).subtract(KEPT_HOURS, 'hour').toISOString();
}
