import { toBlob } from './blobs';
import type { SyncClient } from './client';
import type { PushOutcome } from './space';
import { markSynced, noteServerBlob, readUnsyncedRows, type UnsyncedRow } from './syncRows';
import { keepAncestor } from '../vault/merge/ancestors';
import { openEntry } from '../vault/storage/sealedEntry';
import type { VaultTransaction } from '../vault/storage/transaction';

const REQUESTS_AT_ONCE = 8;

/** Sends every unsynced row once, and gives the server's answer to each. */
export async function pushEntries(client: SyncClient): Promise<PushOutcome[]> {
  const outcomes: PushOutcome[] = [];
  let afterId = '';
  for (;;) {
    const rows = await client.read((sql) => readUnsyncedRows(sql, afterId, REQUESTS_AT_ONCE));
    const last = rows.at(-1);
    if (!last) return outcomes;
    const sound = await client.change((transaction) => prepareToSend(transaction, rows));
    outcomes.push(...(await send(client, sound)));
    afterId = last.id;
  }
}

/** Leaves out damaged rows. Other devices may build on the rest even if no answer reaches us. */
async function prepareToSend(
  { sql, vault }: VaultTransaction,
  rows: UnsyncedRow[],
): Promise<UnsyncedRow[]> {
  const sound: UnsyncedRow[] = [];
  for (const row of rows) {
    const version = await openEntry(vault.key, row);
    if (!version) continue;
    await keepAncestor(sql, vault.key, version);
    sound.push(row);
  }
  return sound;
}

async function send({ change, space }: SyncClient, rows: UnsyncedRow[]): Promise<PushOutcome[]> {
  const requests = rows.map((row) => space.put(toBlob(row), row.serverNonce));
  // No request outlives its run. If one fails, the next pull shows which of the others arrived.
  await Promise.allSettled(requests);
  const outcomes = await Promise.all(requests);

  const stored = rows.filter((_, index) => outcomes[index] === 'stored');
  await change(async ({ sql }) => {
    for (const row of stored) {
      await noteServerBlob(sql, toBlob(row));
      await markSynced(sql, row);
    }
  });
  return outcomes;
}
