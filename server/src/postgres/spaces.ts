import type { Database, Query } from './database';
import { MAX_PAGE_BLOBS, type WireBlob } from '../../../src/sync/wire';
import {
  judgePut,
  type PutOutcome,
  type PutRequest,
  type SpaceState,
  type Usage,
} from '../putRules';
import type { PageRequest, SpaceKey, SpacePage } from '../store';

/** The driver gives a bigint as a string. */
interface BlobRow {
  id: string;
  position: string;
  revision: string;
  updated_at: string;
  deleted: boolean;
  nonce: Buffer;
  ciphertext: Buffer;
}

/** An empty page is one row without a blob. */
type PageRow = { epoch: string; erased: boolean; counter: string; checksum: string } & (
  BlobRow | { id: null }
);

/** One statement, so that the counter, the checksum and the blobs come from the same instant. */
const READ_PAGE = `
  WITH page AS (
    SELECT id, position, revision, updated_at, deleted, nonce, ciphertext,
           sum(octet_length(ciphertext)) OVER (ORDER BY position) AS bytes_so_far,
           row_number() OVER (ORDER BY position) = 1 AS is_first
    FROM blobs WHERE space = $1 AND position > $2
    ORDER BY position LIMIT $3
  )
  SELECT epoch.value AS epoch, coalesce(erased, false) AS erased, coalesce(counter, 0) AS counter,
         coalesce(checksum, 0::bit(96)) AS checksum, page.*
  FROM (SELECT value FROM epoch LIMIT 1) AS epoch
  LEFT JOIN spaces ON key = $1
  LEFT JOIN page ON is_first OR bytes_so_far <= $4
  ORDER BY position`;

/** Creates the space if need be. The update changes nothing, but locks the row until the commit. */
const LOCK_SPACE = `
  INSERT INTO spaces (key) VALUES ($1)
  ON CONFLICT (key) DO UPDATE SET counter = spaces.counter
  RETURNING erased, blob_count AS "blobCount", byte_count AS "byteCount",
            tombstone_count AS "tombstoneCount", tombstone_bytes AS "tombstoneBytes"`;

const READ_BLOB = 'SELECT * FROM blobs WHERE space = $1 AND id = $2';

/** The trigger `tally_blob` keeps up the checksum and the tombstones' share of the usage. */
const WRITE_BLOB = `
  WITH raised AS (
    UPDATE spaces SET counter = counter + 1, blob_count = $2, byte_count = $3
    WHERE key = $1 RETURNING counter
  )
  INSERT INTO blobs (space, position, id, revision, updated_at, deleted, nonce, ciphertext)
  SELECT $1, counter, $4, $5, $6, $7, $8, $9 FROM raised
  ON CONFLICT (space, id) DO UPDATE
  SET position = excluded.position, revision = $5, updated_at = $6, deleted = $7, nonce = $8,
      ciphertext = $9`;

const MARK_ERASED = `
  INSERT INTO spaces (key, erased) VALUES ($1, true)
  ON CONFLICT (key) DO UPDATE SET erased = true, counter = 0, blob_count = 0, byte_count = 0
  WHERE NOT spaces.erased
  RETURNING erased`;

export async function readPage(
  database: Database,
  space: SpaceKey,
  { afterPosition, maxCiphertextBytes }: PageRequest,
): Promise<SpacePage> {
  const values = [Buffer.from(space, 'hex'), afterPosition, MAX_PAGE_BLOBS, maxCiphertextBytes];
  const rows = await database.query<PageRow>(READ_PAGE, values);
  const [first] = rows;
  if (!first) throw new Error('The epoch table is empty.');
  return {
    epoch: first.epoch,
    erased: first.erased,
    counter: Number(first.counter),
    checksum: bitsToBase64(first.checksum),
    changes: rows
      .filter((row) => row.id !== null)
      .map((row) => ({ position: Number(row.position), blob: toBlob(row) })),
  };
}

/**
 * The counter is raised under the space's lock, so a space's writes commit in the order of their
 * positions. With a sequence or a timestamp, a reader could pass a write that commits late.
 */
export function putBlob(
  database: Database,
  space: SpaceKey,
  request: PutRequest,
): Promise<PutOutcome> {
  const key = Buffer.from(space, 'hex');
  return database.transaction(async (query) => {
    const [state] = await query<SpaceState>(LOCK_SPACE, [key]);
    if (!state) throw new Error('The space was not locked.');
    const [stored] = await query<BlobRow>(READ_BLOB, [key, request.blob.id]);
    const verdict = judgePut(state, stored && toBlob(stored), request);
    if (verdict.outcome === 'written') await writeBlob(query, key, verdict.usage, request.blob);
    return verdict.outcome;
  });
}

export function eraseSpace(database: Database, space: SpaceKey): Promise<boolean> {
  const key = Buffer.from(space, 'hex');
  return database.transaction(async (query) => {
    const marked = await query(MARK_ERASED, [key]);
    await query('DELETE FROM blobs WHERE space = $1', [key]);
    return marked.length > 0;
  });
}

async function writeBlob(query: Query, key: Buffer, usage: Usage, blob: WireBlob): Promise<void> {
  await query(WRITE_BLOB, [
    key,
    usage.blobCount,
    usage.byteCount,
    blob.id,
    blob.revision,
    blob.updatedAt,
    blob.deleted,
    Buffer.from(blob.nonce, 'base64'),
    Buffer.from(blob.ciphertext, 'base64'),
  ]);
}

function toBlob(row: BlobRow): WireBlob {
  return {
    id: row.id,
    revision: Number(row.revision),
    updatedAt: row.updated_at,
    deleted: row.deleted,
    nonce: row.nonce.toString('base64'),
    ciphertext: row.ciphertext.toString('base64'),
  };
}

/** The driver gives a bit string as text of ones and zeros. */
function bitsToBase64(bits: string): string {
  const bytes = Array.from(bits.matchAll(/.{8}/g), ([byte]) => parseInt(byte, 2));
  return Buffer.from(bytes).toString('base64');
}
