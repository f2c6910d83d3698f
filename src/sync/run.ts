import type { SyncClient } from './client';
import { pushMeta } from './metaBlob';
import { pull, type Extent } from './pull';
import { pushEntries, pushWhatFoundNoRoom } from './push';
import { OutOfStepError, StalePushError } from './space';
import { countServerBlobs, forgetRefusals } from './syncRows';
import type { VaultMeta } from '../security/vaultMeta';

export interface RunReport {
  /** How many entries the server took. */
  stored: number;
  /** How many blobs the server had damaged. */
  damaged: number;
  hasPulledAll: boolean;
}

export const EMPTY_REPORT: RunReport = { stored: 0, damaged: 0, hasPulledAll: false };

/** One sync: pull, then push. With `all`, it also sends what the server has refused before. */
export async function runSync(
  client: SyncClient,
  meta: VaultMeta,
  extent: Extent,
): Promise<RunReport> {
  if (extent === 'all') await client.change(({ sql }) => forgetRefusals(sql));
  const report = await untilInStep(client, meta, extent);
  // What was pushed comes back in the next pull. Taking it now keeps the next edit's sync small.
  if (report.stored > 1) await untilInStep(client, meta, 'changes');
  return report;
}

/** A stale push is met with a pull of the changes, and anything more with one pull of everything. */
async function untilInStep(client: SyncClient, meta: VaultMeta, first: Extent): Promise<RunReport> {
  let extent = first;
  let hasPulledAll = false;
  let wasStale = false;
  for (;;) {
    hasPulledAll ||= extent === 'all';
    try {
      return { ...(await pullAndPush(client, meta, extent)), hasPulledAll };
    } catch (error) {
      if (error instanceof StalePushError && !wasStale) extent = 'changes';
      else if (error instanceof OutOfStepError && !hasPulledAll) extent = 'all';
      else throw error;
      wasStale ||= error instanceof StalePushError;
    }
  }
}

async function pullAndPush(
  client: SyncClient,
  meta: VaultMeta,
  extent: Extent,
): Promise<Pick<RunReport, 'stored' | 'damaged'>> {
  const { hasChanged } = await pull(client, extent);
  const damaged = await client.read((sql) => countServerBlobs(sql, 'damaged'));
  const stored = await pushEntries(client);
  // Only a change to the space can have made room in it.
  if (hasChanged || stored > 0) await pushWhatFoundNoRoom(client);
  await pushMeta(client, meta);
  return { stored, damaged };
}
