import * as v from 'valibot';

import { timeSchema } from '../vault/model/entry';
import { idSchema } from '../vault/model/idSchema';

/** Sizes count the bytes of ciphertext, tag included, and not its base64. */
export const MAX_BLOB_BYTES = 256 * 1024;
export const MAX_PAIRING_BYTES = 4 * 1024;
export const MAX_RESCUE_BYTES = MAX_PAIRING_BYTES;

/** Tombstones count toward neither. */
export const MAX_SPACE_BYTES = 64 * 1024 * 1024;
export const MAX_SPACE_BLOBS = 50_000;

/** A sealed part of a file is a nonce, up to 128 KiB of ciphertext, and a tag. */
export const MIN_PART_BYTES = 28;
export const MAX_PART_BYTES = 131_100;

export const MAX_SPACE_FILE_BYTES = 512 * 1024 * 1024;
/** Tiny parts would otherwise make millions of rows. */
export const MAX_SPACE_PARTS = 100_000;

/** 1 MiB once it is base64. */
export const MAX_PAGE_BYTES = 768 * 1024;
export const MAX_PAGE_BLOBS = 200;

export const PAIRING_LIFETIME_MS = 10 * 60 * 1000;

/** The server removes a space that nobody has read or written for this long, unless set otherwise. */
export const DEFAULT_IDLE_SPACE_DAYS = 730;

/** The one blob that holds the sealed VaultMeta and not an entry. */
export const VAULT_META_BLOB_ID = 'vault-meta-0000000000';

/** In lower case, as `Api` and Node report them. */
export const HEADERS = {
  authorization: 'authorization',
  ifMatch: 'if-match',
  ifNoneMatch: 'if-none-match',
  cursor: 'x-cursor',
  more: 'x-more',
  checksum: 'x-checksum',
  retryAfter: 'retry-after',
} as const;

/** Each is 32 bytes as unpadded base64url. */
export const vaultIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{43}$/));
export const pairingIdSchema = vaultIdSchema;
export const rescueIdSchema = vaultIdSchema;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const NONCE_BYTES = 12;
const nonceSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{16}$/));

/** The bits left over before the padding must be zero, so that the same bytes have one spelling. */
const ciphertextSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9+/]+([AQgw]==|[AEIMQUYcgkosw048]=)?$/),
  v.check((text) => text.length % 4 === 0),
);

/** The body of `PUT /pairings/{id}`. A pairing is the sealed invitation that a link code fetches. */
export const pairingSchema = v.strictObject({ nonce: nonceSchema, ciphertext: ciphertextSchema });
export type WirePairing = v.InferOutput<typeof pairingSchema>;

/** The body of `GET /pairings/{id}`. */
export const pairingStateSchema = v.object({ isWaiting: v.boolean() });

/** The body of `GET /rescues/{id}`. A reader passes over keys that a later server may add. */
export const rescueRecordSchema = v.object(pairingSchema.entries);
export type WireRescueRecord = v.InferOutput<typeof rescueRecordSchema>;

/** The body of `PUT /rescue`. */
export const rescueSchema = v.strictObject({ id: rescueIdSchema, ...rescueRecordSchema.entries });
export type WireRescue = v.InferOutput<typeof rescueSchema>;

export const blobSchema = v.strictObject({
  id: idSchema,
  revision: countSchema,
  /** Part of the associated data, so it travels and is stored as text, never as a date. */
  updatedAt: timeSchema,
  deleted: v.boolean(),
  nonce: nonceSchema,
  ciphertext: ciphertextSchema,
});
export type WireBlob = v.InferOutput<typeof blobSchema>;

/** The body of `GET /blobs`. A reader passes over keys that a later server may add. */
export const blobPageSchema = v.array(v.object(blobSchema.entries));

/** The body of `GET /files`. It counts what is stored, which may be only some of a file. */
export const fileListSchema = v.array(
  v.object({ id: idSchema, parts: countSchema, bytes: countSchema }),
);
export type WireFile = v.InferOutput<typeof fileListSchema>[number];

/** The size that the limits count. */
export function ciphertextBytes({ ciphertext }: { ciphertext: string }): number {
  const digits = ciphertext.endsWith('=') ? ciphertext.indexOf('=') : ciphertext.length;
  return Math.floor((digits * 3) / 4);
}

/** `X-Checksum`: the XOR of a space's nonces. They and the result are base64. */
export function checksumOf(nonces: string[]): string {
  const bytes = atob(nonces.join(''));
  const checksum = new Uint8Array(NONCE_BYTES).map((_, offset) => {
    let byte = 0;
    for (let at = offset; at < bytes.length; at += NONCE_BYTES) byte ^= bytes.charCodeAt(at);
    return byte;
  });
  return btoa(String.fromCharCode(...checksum));
}
