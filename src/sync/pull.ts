import { fromBlob } from './blobs';
import type { SyncClient } from './client';
import { receiveMeta } from './metaBlob';
import { receiveEntry, receiveUndisputed } from './receiveEntry';
import { OutOfStepError, SpaceErasedError, type Page, type Space } from './space';
import {
  forgetServerBlobs,
  markUnsyncedWhatServerLacks,
  matchesServer,
  noteServerBlobs,
  type ServerBlob,
} from './syncRows';
import { readSyncState, updateSyncState, type SyncState } from './syncState';
import { withTries } from './tries';
import { VAULT_META_BLOB_ID, type WireBlob } from './wire';
import { forEachInSlices } from '../lib/slices';
import type { Sql } from '../services/storage';
import { forEachBatch } from '../vault/storage/batches';
import type { VaultTransaction } from '../vault/storage/transaction';

/** `changes` goes on from the stored cursor. `all` starts over, and finds what the server lacks. */
export type Extent = 'changes' | 'all';

/** Hears how many entries have arrived so far. */
export type OnReceived = (count: number) => void;

/**
 * Each page is stored together with its cursor, so a pull can be cut off anywhere. Throws
 * `OutOfStepError` when this device still differs from the server afterwards.
 */
export async function pull(client: SyncClient, extent: Extent): Promise<{ hasChanged: boolean }> {
  const state = await client.read(readSyncState);
  let cursor = extent === 'all' ? null : state.cursor;
  const isFromStart = cursor === null;

  for (;;) {
    const page = await client.space.readPage(cursor);
    if (isFromStart || state.isPullingAll || page.cursor !== cursor) {
      await client.change((transaction) => storePage(transaction, page));
    }
    cursor = page.cursor;
    if (!page.hasMore) {
      await compareWithServer(client, page.checksum, { ...state, isFromStart });
      return { hasChanged: cursor !== state.cursor };
    }
  }
}

/** A difference that pulling everything did not mend is noted, so that it is not pulled in a loop. */
async function compareWithServer(
  client: SyncClient,
  checksum: string | undefined,
  before: SyncState & { isFromStart: boolean },
): Promise<void> {
  const isInStep = await client.read((sql) => matchesServer(sql, checksum));
  const unmatchedChecksum = isInStep ? null : (checksum ?? '');
  if (unmatchedChecksum === before.unmatchedChecksum) return;
  if (!isInStep && !before.isFromStart) throw new OutOfStepError();
  await client.change(({ sql }) => updateSyncState(sql, { unmatchedChecksum }));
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
export async function readWholeSpace(space: Space, onReceived?: OnReceived): Promise<Page> {
  const blobs: WireBlob[] = [];
  let cursor: string | null = null;
  for (;;) {
    const page = await readPagePatiently(space, cursor);
    blobs.push(...page.blobs);
    onReceived?.(blobs.filter(({ id, deleted }) => !deleted && id !== VAULT_META_BLOB_ID).length);
    if (!page.hasMore) return { ...page, blobs, isFirst: true };
    cursor = page.cursor;
  }
}

/** At the first page there is nothing to waste, so a failure is reported at once. */
function readPagePatiently(space: Space, cursor: string | null): Promise<Page> {
  const isFirstPage = (): boolean => cursor === null;
  return withTries(() => space.readPage(cursor), isFirstPage);
}

export async function storePage(transaction: VaultTransaction, page: Page): Promise<void> {
  if (page.isFirst) await startPullingAll(transaction.sql);
  const seen: ServerBlob[] = [];
  await forEachBatch(page.blobs, async (batch) =>
    seen.push(...(await receive(transaction, batch))),
  );
  await noteServerBlobs(transaction.sql, seen);
  await updateSyncState(transaction.sql, { cursor: page.cursor });
  if (!page.hasMore) await finishPulling(transaction.sql);
}

async function receive(transaction: VaultTransaction, blobs: WireBlob[]): Promise<ServerBlob[]> {
  const pulled = blobs.map((blob) => ({ blob, sealed: fromBlob(transaction.vault.crypto, blob) }));
  const entries = pulled.map(({ sealed }) => sealed).filter(({ id }) => id !== VAULT_META_BLOB_ID);
  const received = await receiveUndisputed(transaction, entries);

  const seen: ServerBlob[] = [];
  await forEachInSlices(pulled, async ({ blob: { id, nonce }, sealed }) => {
    const receiveOne = id === VAULT_META_BLOB_ID ? receiveMeta : receiveEntry;
    const problem = received.includes(sealed) ? null : await receiveOne(transaction, sealed);
    seen.push({ id, nonce, problem });
  });
  return seen;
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
