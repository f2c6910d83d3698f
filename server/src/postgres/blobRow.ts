import type { WireBlob } from '../../../src/sync/wire';

/** The driver gives a bigint as a string. */
export interface BlobRow {
  id: string;
  position: string;
  revision: string;
  updated_at: string;
  deleted: boolean;
  nonce: Buffer;
  ciphertext: Buffer;
}

export function toBlob(row: BlobRow): WireBlob {
  return {
    id: row.id,
    revision: Number(row.revision),
    updatedAt: row.updated_at,
    deleted: row.deleted,
    nonce: row.nonce.toString('base64'),
    ciphertext: row.ciphertext.toString('base64'),
  };
}
