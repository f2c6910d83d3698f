import * as v from 'valibot';

import { fromJsonBytes, toJsonBytes } from '../../lib/json';
import { joinSealed, splitSealed } from '../../security/aes';
import type { Sql } from '../../services/storage';
import { draftOf, withFieldsAdded, type DraftField } from '../editing/draft';
import { saveDraft } from '../editing/saveDraft';
import type { Database } from '../storage/database';
import { clearSlot, readSlot, writeSlot } from '../storage/slots';
import type { OpenVault, VaultTransaction } from '../storage/transaction';

const ASSOCIATED_DATA = 'waitingFiles|1';

/** Files that were stored for an entry, but that a lock kept from being added to it. */
interface WaitingFiles {
  entryId: string;
  fields: DraftField[];
}

/** For sealing before the files are stored, while there still is a key. */
export async function sealWaitingFiles(
  { crypto, key }: OpenVault,
  waiting: WaitingFiles,
): Promise<string> {
  return crypto.toBase64(joinSealed(await key.seal(toJsonBytes(waiting), ASSOCIATED_DATA)));
}

/** Needs no key. */
export function leaveWaiting(database: Database, sealed: string): Promise<void> {
  return database.write(async (sql) =>
    writeSlot(sql, 'waitingFiles', [...(await readSealed(sql)), sealed]),
  );
}

export async function hasWaitingFiles(database: Database): Promise<boolean> {
  return (await database.read(readSealed)).length > 0;
}

/** Adds each to its entry, unless that was deleted meanwhile. */
export async function addWaitingFiles(transaction: VaultTransaction): Promise<void> {
  const { sql, vault } = transaction;
  for (const sealed of await readSealed(sql)) {
    const bytes = splitSealed(vault.crypto.fromBase64(sealed));
    const plaintext = await vault.key.open(bytes, ASSOCIATED_DATA);
    if (!plaintext) continue;

    const { entryId, fields } = fromJsonBytes(plaintext) as WaitingFiles;
    const entry = (await transaction.read(entryId))?.entry;
    if (!entry || entry.deleted) continue;
    await saveDraft(transaction, withFieldsAdded(draftOf(entry), fields));
  }
  await clearSlot(sql, 'waitingFiles');
}

async function readSealed(sql: Sql): Promise<string[]> {
  return (await readSlot(sql, 'waitingFiles', v.array(v.pipe(v.string(), v.base64())))) ?? [];
}
