import { toBlob } from './blobs';
import type { SyncClient } from './client';
import {
  markRefused,
  markSynced,
  noteServerBlobs,
  readRowsWithNoRoom,
  readUnsyncedRows,
  type UnsyncedRow,
} from './syncRows';
import type { WireBlob } from './wire';
import { keepAncestors } from '../vault/merge/ancestors';
import { openEntry } from '../vault/storage/sealedEntry';
import type { VaultTransaction } from '../vault/storage/transaction';

const REQUESTS_AT_ONCE = 8;
/** Requests share the line, so a large entry goes alone. */
const BYTES_AT_ONCE = 48 * 1024;

/** Sends each unsynced row that the server has not refused before. Tells how many it stored. */
export async function pushEntries(client: SyncClient): Promise<number> {
  let stored = 0;
  let afterId = '';
  for (;;) {
    const rows = oneBatchOf(
      await client.read((sql) => readUnsyncedRows(sql, afterId, REQUESTS_AT_ONCE)),
    );
    const last = rows.at(-1);
    if (!last) return stored;
    stored += await send(client, rows);
    afterId = last.id;
  }
}

/** Tries the rows that found no room again, for as long as any of them get in. */
export async function pushWhatFoundNoRoom(client: SyncClient): Promise<void> {
  for (;;) {
    const rows = oneBatchOf(await client.read((sql) => readRowsWithNoRoom(sql, REQUESTS_AT_ONCE)));
    if (rows.length === 0 || (await send(client, rows)) === 0) return;
  }
}

function oneBatchOf(rows: UnsyncedRow[]): UnsyncedRow[] {
  let bytes = 0;
  return rows.filter(({ ciphertext }, index) => {
    bytes += ciphertext.length;
    return index === 0 || bytes <= BYTES_AT_ONCE;
  });
}

interface Outgoing {
  row: UnsyncedRow;
  blob: WireBlob;
}

/** Leaves out damaged rows. Other devices may build on the rest even if no answer reaches us. */
async function prepareToSend(
  { sql, vault }: VaultTransaction,
  rows: UnsyncedRow[],
): Promise<Outgoing[]> {
  const versions = await Promise.all(rows.map((row) => openEntry(vault.key, row)));
  const sound = versions.filter((version) => version !== null);
  await keepAncestors(sql, vault.key, sound);
  return rows
    .filter((_, index) => versions[index])
    .map((row) => ({ row, blob: toBlob(vault.crypto, row) }));
}

async function send({ change, space }: SyncClient, batch: UnsyncedRow[]): Promise<number> {
  const outgoing = await change((transaction) => prepareToSend(transaction, batch));
  const requests = outgoing.map(async ({ row, blob }) => ({
    row,
    blob,
    outcome: await space.put(blob, row.serverNonce),
  }));
  // No request outlives its run. If one fails, the next pull shows which of the others arrived.
  await Promise.allSettled(requests);
  const answers = await Promise.all(requests);

  const stored = answers.filter(({ outcome }) => outcome === 'stored');
  const storedBlobs = stored.map(({ blob }) => blob);
  const storedRows = stored.map(({ row }) => row);
  await change(async ({ sql }) => {
    await noteServerBlobs(sql, storedBlobs);
    await markSynced(sql, storedRows);
    for (const { row, outcome } of answers) {
      if (outcome !== 'stored') await markRefused(sql, row, outcome);
    }
  });
  return stored.length;
}
