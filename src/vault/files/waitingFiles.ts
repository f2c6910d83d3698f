import type { VaultKey } from '../../security/vaultKey';
import type { Sql } from '../../services/storage';
import { draftOf, withFieldsAdded, type DraftField } from '../editing/draft';
import { saveDraft } from '../editing/saveDraft';
import type { Database } from '../storage/database';
import {
  addToSealedList,
  readSealedList,
  sealValue,
  writeSealedList,
  type SealedValue,
} from '../storage/slots';
import type { VaultTransaction } from '../storage/transaction';

/** Files that were stored for an entry, but that a lock kept from being added to it. */
export interface WaitingFiles {
  entryId: string;
  fields: DraftField[];
}

/** For sealing before the files are stored, while there still is a key. */
export function sealWaitingFiles(
  key: VaultKey,
  waiting: WaitingFiles,
): Promise<SealedValue<'waitingFiles'>> {
  return sealValue(key, 'waitingFiles', waiting);
}

/** Needs no key. */
export function leaveWaiting(
  database: Database,
  sealed: SealedValue<'waitingFiles'>,
): Promise<void> {
  return database.write((sql) => addToSealedList(sql, sealed));
}

export async function readWaitingFiles(sql: Sql, key: VaultKey): Promise<WaitingFiles[]> {
  return (await readSealedList(sql, key, 'waitingFiles')) as WaitingFiles[];
}

/** Adds each to its entry, unless that was deleted. Those of a damaged entry wait for it to heal. */
export async function addWaitingFiles(transaction: VaultTransaction): Promise<void> {
  const { sql, vault } = transaction;
  const stillWaiting: WaitingFiles[] = [];
  for (const waiting of await readWaitingFiles(sql, vault.key)) {
    const entry = (await transaction.read(waiting.entryId))?.entry;
    if (!entry) stillWaiting.push(waiting);
    else if (!entry.deleted)
      await saveDraft(transaction, withFieldsAdded(draftOf(entry), waiting.fields));
  }
  await writeSealedList(sql, vault.key, 'waitingFiles', stillWaiting);
}
