import { base64 } from '@scure/base';
import dayjs from 'dayjs';
import * as v from 'valibot';

import { toJsonBytes } from '../lib/json';
import { forEachInSlices, pause, type OnProgress } from '../lib/slices';
import { decrypt, encrypt, NONCE_BYTES, type Sealed } from '../security/aes';
import {
  freshKdfParameters,
  KDF,
  MAX_ITERATIONS,
  SALT_BYTES,
  withPasswordKey,
  type KdfParameters,
} from '../security/passwordKey';
import type { Crypto } from '../services/crypto';
import { editsSchema, type Edits } from '../vault/merge/edits';
import { entrySchema, hasUniqueIds, timeSchema, type Entry } from '../vault/model/entry';
import { jsonByteLength } from '../vault/model/limits';

export const MAX_FILE_BYTES = 64 * 1024 * 1024;

/** Base64 writes three bytes as four, and a kibibyte covers all that surrounds the entries. */
const MAX_ENTRIES_BYTES = ((MAX_FILE_BYTES - 1024) * 3) / 4;

const FORMAT = 'vault-backup';
const VERSION = 1;
const TAG_BYTES = 16;

/** A multiple of three, so that only the last chunk is padded. */
const BASE64_CHUNK_BYTES = 3 * 16_384;

/** Writing and opening each report their progress in this many stages. */
const STAGES = 3;

export type BackupErrorReason = 'invalid' | 'wrongPassword' | 'tooLarge' | 'tooManyIterations';

/** Stands in for the parsers' own errors, which quote what they were reading. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason) {
    super(reason);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

/** A well-formed file that is still encrypted. */
export interface BackupFile extends KdfParameters, Sealed {}

export interface BackupContents {
  entries: Entry[];
  exportedAt: string;
  /** Each entry's version vector, by its ID. The first release wrote none. */
  edits?: Record<string, Edits | undefined>;
}

const fileSchema = v.object({
  format: v.literal(FORMAT),
  version: v.literal(VERSION),
  kdf: v.literal(KDF),
  iterations: v.pipe(v.number(), v.integer(), v.minValue(1)),
  salt: v.string(),
  nonce: v.string(),
  ciphertext: v.string(),
});

const contentsSchema = v.object({
  entries: v.array(v.unknown()),
  exportedAt: timeSchema,
  edits: v.optional(v.record(v.string(), editsSchema)),
});

/** Other apps and services see this name, so it says nothing about the vault or its owner. */
export function backupFileName(now: Date): string {
  return `innerpocket-${dayjs(now).format('YYYY-MM-DD')}.json`;
}

export async function fitsInBackup(entries: readonly Entry[]): Promise<boolean> {
  let bytes = 0;
  await forEachInSlices(liveEntries(entries), (entry) => {
    bytes += jsonByteLength(entry) + ','.length;
  });
  return bytes <= MAX_ENTRIES_BYTES;
}

/** The text of a backup of the live entries. Refuses what could not be read back. */
export async function writeBackup(
  crypto: Crypto,
  unchecked: BackupContents,
  password: string,
  onProgress?: OnProgress,
): Promise<string> {
  if (!(await fitsInBackup(unchecked.entries))) throw new BackupError('tooLarge');
  const contents = await checkedContents(unchecked);

  await finishStage(1, onProgress);
  const parameters = freshKdfParameters(crypto);
  const { nonce, ciphertext } = await withPasswordKey(crypto, password, parameters, (key) =>
    encrypt(crypto, key, toJsonBytes(contents)),
  );

  await finishStage(2, onProgress);
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    kdf: KDF,
    iterations: parameters.iterations,
    salt: base64.encode(parameters.salt),
    nonce: base64.encode(nonce),
    ciphertext: await encodeBase64InSlices(ciphertext),
  });
}

/** Checks all that can be checked without the password. */
export function parseBackup(bytes: Uint8Array): BackupFile {
  if (bytes.length > MAX_FILE_BYTES) throw new BackupError('tooLarge');
  const json = checked(fileSchema, decodeJson(bytes));
  if (json.iterations > MAX_ITERATIONS) throw new BackupError('tooManyIterations');

  const salt = decodeBase64(json.salt);
  const nonce = decodeBase64(json.nonce);
  if (salt.length !== SALT_BYTES || nonce.length !== NONCE_BYTES) throw new BackupError('invalid');
  const ciphertext = decodeBase64(json.ciphertext);
  if (ciphertext.length < TAG_BYTES) throw new BackupError('invalid');
  return { iterations: json.iterations, salt, nonce, ciphertext };
}

/** An altered ciphertext also reads as a wrong password: AES-GCM cannot tell the two apart. */
export async function openBackup(
  crypto: Crypto,
  file: BackupFile,
  password: string,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  const plaintext = await withPasswordKey(crypto, password, file, async (key) => {
    await finishStage(1, onProgress);
    return decrypt(key, file);
  });
  if (!plaintext) throw new BackupError('wrongPassword');

  await finishStage(2, onProgress);
  return checkedContents(decodeJson(plaintext));
}

/** Lets the screen draw, because AES-GCM and JSON each work in one call that cannot be sliced. */
function finishStage(stage: number, onProgress?: OnProgress): Promise<void> {
  onProgress?.(stage, STAGES);
  return pause();
}

async function checkedContents(value: unknown): Promise<BackupContents> {
  const { entries: unchecked, ...rest } = checked(contentsSchema, value);
  const entries: Entry[] = [];
  await forEachInSlices(unchecked, (entry) => entries.push(checked(entrySchema, entry)));
  if (!hasUniqueIds(entries)) throw new BackupError('invalid');
  return { entries: liveEntries(entries), ...rest };
}

function liveEntries(entries: readonly Entry[]): Entry[] {
  return entries.filter((entry) => !entry.deleted);
}

function checked<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new BackupError('invalid');
  return result.output;
}

/** The decoder drops a byte order mark. */
function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new BackupError('invalid');
  }
}

async function encodeBase64InSlices(bytes: Uint8Array): Promise<string> {
  const chunks: Uint8Array[] = [];
  for (let start = 0; start < bytes.length; start += BASE64_CHUNK_BYTES) {
    chunks.push(bytes.subarray(start, start + BASE64_CHUNK_BYTES));
  }
  const encoded: string[] = [];
  await forEachInSlices(chunks, (chunk) => encoded.push(base64.encode(chunk)));
  return encoded.join('');
}

function decodeBase64(text: string): Uint8Array {
  try {
    return base64.decode(text);
  } catch {
    throw new BackupError('invalid');
  }
}
