import { fromBlob } from './blobs';
import type { SyncClient } from './client';
import { receiveMeta } from './metaBlob';
import { receiveEntry } from './receiveEntry';
import { forgetServerBlobs, markUnsyncedWhatServerLacks, noteServerBlob } from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { VAULT_META_BLOB_ID, type WireBlob } from './wire';
import { forEachInSlices } from '../lib/slices';
import type { Crypto } from '../services/crypto';
import type { Sql } from '../services/storage';
import type { VaultTransaction } from '../vault/storage/transaction';

/** `changes` goes on from the stored cursor. `all` starts over, and finds what the server lacks. */
export type Extent = 'changes' | 'all';

/** Each page is stored together with its cursor, so a pull can be cut off anywhere. */
export async function pull({ change, crypto, space }: SyncClient, extent: Extent): Promise<void> {
  const state = await change(({ sql }) => readSyncState(sql));
  let cursor = extent === 'all' ? null : state.cursor;
  let hasMore = true;

  while (hasMore) {
    const page = await space.readPage(cursor);
    await change(async (transaction) => {
      if (cursor === null) await startPullingAll(transaction.sql);
      await forEachInSlices(page.blobs, (blob) => receive(transaction, blob, crypto));
      if (page.cursor !== cursor) await updateSyncState(transaction.sql, { cursor: page.cursor });
      if (!page.hasMore) await finishPulling(transaction.sql);
    });
    ({ cursor, hasMore } = page);
  }
}

async function receive(
  transaction: VaultTransaction,
  blob: WireBlob,
  crypto: Crypto,
): Promise<void> {
  const problem =
    blob.id === VAULT_META_BLOB_ID
      ? await receiveMeta(transaction, fromBlob(blob))
      : await receiveEntry(transaction, fromBlob(blob), crypto);
  await noteServerBlob(transaction.sql, { id: blob.id, nonce: blob.nonce, problem });
}

async function startPullingAll(sql: Sql): Promise<void> {
  await forgetServerBlobs(sql);
  await updateSyncState(sql, { isPullingAll: true });
}

async function finishPulling(sql: Sql): Promise<void> {
  if (!(await readSyncState(sql)).isPullingAll) return;
  await markUnsyncedWhatServerLacks(sql);
  await updateSyncState(sql, { isPullingAll: false });
}
