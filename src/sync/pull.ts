import { fromBlob } from './blobs';
import type { SyncClient } from './client';
import { receiveMeta } from './metaBlob';
import { receiveEntry } from './receiveEntry';
import { OutOfStepError, SpaceErasedError, type Page, type Space } from './space';
import {
  forgetServerBlobs,
  markUnsyncedWhatServerLacks,
  matchesServer,
  noteServerBlob,
} from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { VAULT_META_BLOB_ID, type WireBlob } from './wire';
import { forEachInSlices } from '../lib/slices';
import type { Sql } from '../services/storage';
import type { VaultTransaction } from '../vault/storage/transaction';

const MAX_FAILED_CHECKS = 3;

/** `changes` goes on from the stored cursor. `all` starts over, and finds what the server lacks. */
export type Extent = 'changes' | 'all';

/** Hears how many entries have arrived so far. */
export type OnReceived = (count: number) => void;

/**
 * Each page is stored together with its cursor, so a pull can be cut off anywhere. Tells whether
 * the space has changed. Throws `OutOfStepError` when this device still differs from it afterwards.
 */
export async function pull(client: SyncClient, extent: Extent): Promise<boolean> {
  const state = await client.read(readSyncState);
  let cursor = extent === 'all' ? null : state.cursor;
  const isPullingAll = cursor === null || state.isPullingAll;

  for (;;) {
    const page = await client.space.readPage(cursor);
    if (isPullingAll || page.cursor !== cursor) {
      await client.change((transaction) => storePage(transaction, page));
    }
    cursor = page.cursor;
    if (!page.hasMore) {
      await requireInStep(client, page, state.failedChecks);
      return cursor !== state.cursor;
    }
  }
}

async function requireInStep(
  client: SyncClient,
  lastPage: Page,
  failedBefore: number,
): Promise<void> {
  const isInStep = await client.read((sql) => matchesServer(sql, lastPage.checksum));
  // A server whose checksum is simply wrong must not have everything pulled again and again.
  if (!isInStep && failedBefore >= MAX_FAILED_CHECKS) return;
  const failedChecks = isInStep ? 0 : failedBefore + 1;
  if (failedChecks !== failedBefore) {
    await client.change(({ sql }) => updateSyncState(sql, { failedChecks }));
  }
  if (!isInStep) throw new OutOfStepError();
}

/** Takes all that the space still holds, before it is given up. */
export async function pullAllThatIsLeft(client: SyncClient): Promise<void> {
  try {
    await pull(client, 'all');
  } catch (error) {
    if (!(error instanceof SpaceErasedError)) throw error;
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
