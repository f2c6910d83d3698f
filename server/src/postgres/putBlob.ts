import { type BlobRow, toBlob } from './blobRow';
import type { Database, Query } from './database';
import { keyBytes } from '../keys';
import { lockSpace } from './spaces';
import type { WireBlob } from '../../../src/sync/wire';
import { judgePut, type PutOutcome, type PutRequest } from '../putRules';
import type { Usage } from '../quota';
import type { Visit } from '../store';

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

/**
 * The counter is raised under the space's lock, so a space's writes commit in the order of their
 * positions. With a sequence or a timestamp, a reader could pass a write that commits late.
 */
export function putBlob(
  database: Database,
  visit: Visit,
  request: PutRequest,
): Promise<PutOutcome> {
  const key = keyBytes(visit.space);
  return database.transaction(async (query) => {
    const state = await lockSpace(query, visit);
    const [stored] = await query<BlobRow>(READ_BLOB, [key, request.blob.id]);
    const verdict = judgePut(state, stored && toBlob(stored), request);
    if (verdict.outcome === 'written') await writeBlob(query, key, verdict.usage, request.blob);
    return verdict.outcome;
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
