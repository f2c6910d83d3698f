import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import * as v from 'valibot';

import { fromJsonBytes, parseJsonBytes, toJsonBytes } from '../../lib/json';
import { joinSealed, splitSealed } from '../../security/aes';
import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';

/** The single values that the database holds beside the entries. */
type PlainSlot = 'meta' | 'deviceId' | 'syncState' | 'hasNewKeys' | 'sparedFiles';
const SEALED_SLOTS = [
  'draft',
  'vaultId',
  'oldVaultIds',
  'place',
  'dismissedFindings',
  'autoBackup',
] as const;
type SealedSlot = (typeof SEALED_SLOTS)[number];
/** Its items are sealed one by one, so that one that was sealed before a lock can be added after it. */
type SealedList = 'waitingFiles';

const itemsSchema = v.array(v.pipe(v.string(), v.regex(/^(?:[\da-f]{2})+$/)));

/** Null when the slot is empty or damaged. */
export async function readSlot<Value>(
  sql: Sql,
  name: PlainSlot,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const bytes = await readBytes(sql, name);
  return bytes && parseJsonBytes(schema, bytes);
}

export function writeSlot(sql: Sql, name: PlainSlot, value: unknown): Promise<void> {
  return writeBytes(sql, name, toJsonBytes(value));
}

export interface SealedValue<Name extends SealedSlot | SealedList = SealedSlot> {
  name: Name;
  bytes: Uint8Array;
}

/** Sealing is apart from writing, so that a value sealed just before a lock is still written. */
export async function sealValue<Name extends SealedSlot | SealedList>(
  key: VaultKey,
  name: Name,
  value: unknown,
): Promise<SealedValue<Name>> {
  return { name, bytes: joinSealed(await key.seal(toJsonBytes(value), `${name}|1`)) };
}

/** Null when it is damaged. */
export async function openValue(
  key: VaultKey,
  { name, bytes }: SealedValue<SealedSlot | SealedList>,
): Promise<unknown> {
  const plaintext = await key.open(splitSealed(bytes), `${name}|1`);
  return plaintext && fromJsonBytes(plaintext);
}

/** Null when the slot is empty or damaged. */
export async function readSealedSlot(sql: Sql, key: VaultKey, name: SealedSlot): Promise<unknown> {
  const bytes = await readBytes(sql, name);
  return bytes && openValue(key, { name, bytes });
}

export async function writeSealedSlot(sql: Sql, { name, bytes }: SealedValue): Promise<void> {
  await writeBytes(sql, name, bytes);
  if (name === 'vaultId')
    await sql.run('INSERT OR REPLACE INTO spareSlots VALUES (?, ?)', [name, bytes]);
}

/** Leaves out the items that are damaged. */
export async function readSealedList(
  sql: Sql,
  key: VaultKey,
  name: SealedList,
): Promise<unknown[]> {
  const items = await readItems(sql, name);
  const values = await Promise.all(
    items.map((hex) => openValue(key, { name, bytes: hexToBytes(hex) })),
  );
  return values.filter((value) => value !== null);
}

export async function addToSealedList(
  sql: Sql,
  { name, bytes }: SealedValue<SealedList>,
): Promise<void> {
  await writeBytes(sql, name, toJsonBytes([...(await readItems(sql, name)), bytesToHex(bytes)]));
}

export async function writeSealedList(
  sql: Sql,
  key: VaultKey,
  name: SealedList,
  values: unknown[],
): Promise<void> {
  await clearSlot(sql, name);
  for (const value of values) await addToSealedList(sql, await sealValue(key, name, value));
}

/** Copies the sealed slots that open, under a key that may be another. */
export async function copySealedSlots(
  from: Sql,
  to: Sql,
  key: VaultKey,
  newKey = key,
): Promise<void> {
  for (const name of SEALED_SLOTS) {
    const value = await readSealedSlot(from, key, name);
    if (value !== null) await writeSealedSlot(to, await sealValue(newKey, name, value));
  }
  const waiting = await readSealedList(from, key, 'waitingFiles');
  if (waiting.length > 0) await writeSealedList(to, newKey, 'waitingFiles', waiting);
}

export async function clearSlot(
  sql: Sql,
  name: PlainSlot | SealedSlot | SealedList,
): Promise<void> {
  await sql.run('DELETE FROM slots WHERE name = ?', [name]);
  if (name === 'vaultId') await sql.run('DELETE FROM spareSlots WHERE name = ?', [name]);
}

async function readItems(sql: Sql, name: string): Promise<string[]> {
  const bytes = await readBytes(sql, name);
  return (bytes && parseJsonBytes(itemsSchema, bytes)) ?? [];
}

async function readBytes(sql: Sql, name: string): Promise<Uint8Array | null> {
  const query = 'SELECT value FROM slots WHERE name = ?';
  const [row] = await sql.all<{ value: Uint8Array }>(query, [name]);
  return row?.value ?? null;
}

function writeBytes(sql: Sql, name: string, value: Uint8Array): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO slots (name, value) VALUES (?, ?)', [name, value]);
}
