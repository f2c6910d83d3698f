import dayjs from 'dayjs';
import * as v from 'valibot';

import { decodeBase64 } from '../lib/base64';
import { toJsonBytes } from '../lib/json';
import { forEachInSlices, type OnProgress } from '../lib/slices';
import type { ZipErrorReason } from '../lib/zip/format';
import { decrypt, encrypt, NONCE_BYTES, TAG_BYTES, type Sealed } from '../security/aes';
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

export const MAX_IMPORT_BYTES = 64 * 1024 * 1024;

/** Base64 writes three bytes as four, and a kibibyte covers all that surrounds the contents. */
const MAX_CONTENTS_BYTES = ((MAX_IMPORT_BYTES - 1024) * 3) / 4;

/** In bytes. An entry's ID and the counts of three devices fit. */
const ROOM_FOR_EDITS = 128;

/** A vault with photos or files is exported as a ZIP. */
export const BACKUP_FORMATS = ['json', 'zip'] as const;

const FORMAT = 'vault-backup';
const VERSION = 1;

export type BackupErrorReason =
  'invalid' | 'noneInFolder' | 'wrongPassword' | 'tooLarge' | 'tooManyIterations' | ZipErrorReason;

/** Stands in for the parsers' own errors, which quote what they were reading. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason) {
    super(reason);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

export function isWrongPassword(error: unknown): boolean {
  return error instanceof BackupError && error.reason === 'wrongPassword';
}

/** A well-formed file that is still encrypted. */
export interface BackupFile extends KdfParameters, Sealed {}

/** A password's key, and how it was derived. */
export interface BackupKey extends KdfParameters {
  bytes: Uint8Array;
}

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
export function backupFileName(now: Date, format: (typeof BACKUP_FORMATS)[number]): string {
  return `innerpocket-${dayjs(now).format('YYYY-MM-DD')}.${format}`;
}

export async function fitsInBackup(entries: readonly Entry[]): Promise<boolean> {
  let bytes = 0;
  await forEachInSlices(liveEntries(entries), (entry) => {
    bytes += jsonByteLength(entry) + ROOM_FOR_EDITS;
  });
  return bytes <= MAX_CONTENTS_BYTES;
}

/** The text of a backup of the live entries. Refuses one that would be too large to read. */
export function writeBackup(
  crypto: Crypto,
  contents: BackupContents,
  password: string,
): Promise<string> {
  const parameters = freshKdfParameters(crypto);
  return withPasswordKey(crypto, password, parameters, (bytes) =>
    writeBackupWithKey(crypto, contents, { ...parameters, bytes }),
  );
}

export async function writeBackupWithKey(
  crypto: Crypto,
  contents: BackupContents,
  key: BackupKey,
): Promise<string> {
  const plaintext = toJsonBytes({ ...contents, entries: liveEntries(contents.entries) });
  if (plaintext.length > MAX_CONTENTS_BYTES) throw new BackupError('tooLarge');

  const { nonce, ciphertext } = await encrypt(crypto, key.bytes, plaintext);
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    kdf: KDF,
    iterations: key.iterations,
    salt: crypto.toBase64(key.salt),
    nonce: crypto.toBase64(nonce),
    ciphertext: crypto.toBase64(ciphertext),
  });
}

/** Checks all that can be checked without the password. */
export function parseBackup(crypto: Crypto, bytes: Uint8Array): BackupFile {
  if (bytes.length > MAX_IMPORT_BYTES) throw new BackupError('tooLarge');
  const json = checked(fileSchema, decodeJson(bytes));
  if (json.iterations > MAX_ITERATIONS) throw new BackupError('tooManyIterations');

  const salt = decodeBase64(crypto, json.salt);
  const nonce = decodeBase64(crypto, json.nonce);
  if (salt?.length !== SALT_BYTES || nonce?.length !== NONCE_BYTES)
    throw new BackupError('invalid');
  const ciphertext = decodeBase64(crypto, json.ciphertext);
  if (!ciphertext || ciphertext.length < TAG_BYTES) throw new BackupError('invalid');
  return { iterations: json.iterations, salt, nonce, ciphertext };
}

/** An altered ciphertext also reads as a wrong password: AES-GCM cannot tell the two apart. */
export function openBackup(
  crypto: Crypto,
  file: BackupFile,
  password: string,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  return withPasswordKey(crypto, password, file, (key) => openBackupWithKey(file, key, onProgress));
}

export async function openBackupWithKey(
  file: BackupFile,
  key: Uint8Array,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  const plaintext = await decrypt(key, file);
  if (!plaintext) throw new BackupError('wrongPassword');
  return checkedContents(decodeJson(plaintext), onProgress);
}

async function checkedContents(value: unknown, onProgress?: OnProgress): Promise<BackupContents> {
  const { entries: unchecked, ...rest } = checked(contentsSchema, value);
  const entries: Entry[] = [];
  await forEachInSlices(
    unchecked,
    (entry) => entries.push(checked(entrySchema, entry)),
    onProgress,
  );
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
