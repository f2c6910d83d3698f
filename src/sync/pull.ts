import { fromBlob } from './blobs';
import type { SyncClient } from './client';
import { receiveMeta } from './metaBlob';
import { receiveEntry } from './receiveEntry';
import type { Page, Space } from './space';
import { forgetServerBlobs, markUnsyncedWhatServerLacks, noteServerBlob } from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { VAULT_META_BLOB_ID, type WireBlob } from './wire';
import { forEachInSlices } from '../lib/slices';
import type { Sql } from '../services/storage';
import type { VaultTransaction } from '../vault/storage/transaction';

/** `changes` goes on from the stored cursor. `all` starts over, and finds what the server lacks. */
export type Extent = 'changes' | 'all';

/** Hears how many entries have arrived so far. */
export type OnReceived = (count: number) => void;

/** Each page is stored together with its cursor, so a pull can be cut off anywhere. */
export async function pull(client: SyncClient, extent: Extent): Promise<void> {
  const { change, read, space } = client;
  const state = await read(readSyncState);
  let cursor = extent === 'all' ? null : state.cursor;
  const isPullingAll = cursor === null || state.isPullingAll;
  let hasMore = true;

  while (hasMore) {
    const page = await space.readPage(cursor);
    if (page.cursor === cursor && !isPullingAll) return;
    await change((transaction) => storePage(transaction, page));
    ({ cursor, hasMore } = page);
  }
}

/** The whole space as one page, for a device that stores all of it or nothing. */
export async function download(space: Space, onReceived?: OnReceived): Promise<Page> {
  const blobs: WireBlob[] = [];
  let cursor: string | null = null;
  for (;;) {
    const page: Page = await space.readPage(cursor);
    blobs.push(...page.blobs);
    onReceived?.(blobs.filter(({ id, deleted }) => !deleted && id !== VAULT_META_BLOB_ID).length);
    if (!page.hasMore) return { ...page, blobs, isFirst: true };
    cursor = page.cursor;
  }
}

export async function storePage(transaction: VaultTransaction, page: Page): Promise<void> {
  if (page.isFirst) await startPullingAll(transaction.sql);
  await forEachInSlices(page.blobs, (blob) => receive(transaction, blob));
  await updateSyncState(transaction.sql, { cursor: page.cursor });
  if (!page.hasMore) await finishPulling(transaction.sql);
}

async function receive(transaction: VaultTransaction, blob: WireBlob): Promise<void> {
  const problem =
    blob.id === VAULT_META_BLOB_ID
      ? await receiveMeta(transaction, fromBlob(blob))
      : await receiveEntry(transaction, fromBlob(blob));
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
