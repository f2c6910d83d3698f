import type { SyncClient } from './client';
import { openSpace } from './space';
import { countUnsyncedRows } from './syncRows';
import type { VaultKey } from '../security/vaultKey';
import type { Sql } from '../services/storage';
import { clearSlot, readSealedSlot, sealValue, writeSealedSlot } from '../vault/storage/slots';
import type { VaultTransaction } from '../vault/storage/transaction';

/** The spaces that a cut-off has left, and that are not erased yet. */
export async function readOldVaultIds(sql: Sql, key: VaultKey): Promise<string[]> {
  return ((await readSealedSlot(sql, key, 'oldVaultIds')) as string[] | null) ?? [];
}

export async function addOldVaultId({ sql, vault }: VaultTransaction, id: string): Promise<void> {
  const ids = [...(await readOldVaultIds(sql, vault.key)), id];
  await writeSealedSlot(sql, await sealValue(vault.key, 'oldVaultIds', ids));
}

/** Call it once the new space holds the files, and can be rescued from. */
export async function finishCutOff(client: SyncClient): Promise<void> {
  const holdsEveryEntry = !(await client.read(countUnsyncedRows))?.noRoom;
  if (holdsEveryEntry) await eraseOldSpaces(client);
}

export async function eraseOldSpaces(client: SyncClient): Promise<void> {
  const { change, connection, key, read, vaultId } = client;
  const ids = await read((sql) => readOldVaultIds(sql, key));
  if (ids.length === 0) return;
  for (const id of ids) {
    // This device may have been linked back into one of them.
    if (id !== vaultId) await openSpace(connection, id).erase();
  }
  await change(({ sql }) => clearSlot(sql, 'oldVaultIds'));
}
