import { type BlobRow, toBlob } from './blobRow';
import type { Database } from './database';
import { keyBytes } from '../keys';
import { markUsed } from './spaces';
import { MAX_PAGE_BLOBS } from '../../../src/sync/wire';
import type { PageRequest, SpacePage, Visit } from '../store';

interface SpaceColumns {
  epoch: string;
  erased: boolean;
  start_position: string;
  counter: string;
  checksum: string;
  is_first_use_today: boolean;
}

/** An empty page is one row without a blob. */
type PageRow = SpaceColumns & (BlobRow | { id: null });

/** One statement, so that the counter, the checksum and the blobs come from the same instant. */
const READ_PAGE = `
  WITH page AS (
    SELECT id, position, revision, updated_at, deleted, nonce, ciphertext,
           sum(octet_length(ciphertext)) OVER (ORDER BY position) AS bytes_so_far,
           row_number() OVER (ORDER BY position) AS blobs_so_far
    FROM blobs WHERE space = $1 AND position > $2
    ORDER BY position LIMIT $3
  )
  SELECT epoch.value AS epoch,
         coalesce(erased, false) AS erased,
         coalesce(spaces.start_position, new_spaces.start_position) AS start_position,
         coalesce(counter, new_spaces.start_position) AS counter,
         coalesce(checksum, 0::bit(96)) AS checksum,
         coalesce(used_on < $5, false) AS is_first_use_today,
         page.*
  FROM (SELECT value FROM epoch LIMIT 1) AS epoch
  CROSS JOIN (SELECT start_position FROM new_spaces LIMIT 1) AS new_spaces
  LEFT JOIN spaces ON key = $1
  LEFT JOIN page ON blobs_so_far = 1 OR bytes_so_far <= $4
  ORDER BY position`;

export function readPage(
  database: Database,
  { space, day }: Visit,
  { afterPosition, maxCiphertextBytes }: PageRequest,
): Promise<SpacePage> {
  const key = keyBytes(space);
  return database.transaction(async (query) => {
    const values = [key, afterPosition, MAX_PAGE_BLOBS, maxCiphertextBytes, day];
    const rows = await query<PageRow>(READ_PAGE, values);
    if (rows[0]?.is_first_use_today) await markUsed(query, key, day);
    return toPage(rows);
  });
}

function toPage(rows: PageRow[]): SpacePage {
  const [first] = rows;
  if (!first) throw new Error('The table epoch or new_spaces is empty.');
  return {
    epoch: first.epoch,
    erased: first.erased,
    startPosition: Number(first.start_position),
    counter: Number(first.counter),
    checksum: bitsToBase64(first.checksum),
    changes: rows
      .filter((row) => row.id !== null)
      .map((row) => ({ position: Number(row.position), blob: toBlob(row) })),
  };
}

/** The driver gives a bit string as text of ones and zeros. */
function bitsToBase64(bits: string): string {
  const bytes = Array.from(bits.matchAll(/.{8}/g), ([byte]) => parseInt(byte, 2));
  return Buffer.from(bytes).toString('base64');
}
