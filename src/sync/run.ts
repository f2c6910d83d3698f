import type { SyncClient } from './client';
import { pushMeta } from './metaBlob';
import { pull, type Extent } from './pull';
import { pushEntries } from './push';
import { OutOfStepError, type PushOutcome } from './space';
import { countServerBlobs } from './syncRows';
import type { VaultMeta } from '../security/vaultMeta';

/** How many pushes ended each way, and how many blobs the server had damaged. */
export type RunReport = Record<PushOutcome | 'damaged', number>;

export const EMPTY_REPORT: RunReport = { stored: 0, tooLarge: 0, noRoom: 0, damaged: 0 };

/** One sync: pull, then push. It pulls from the start at most once. */
export async function runSync(
  client: SyncClient,
  meta: VaultMeta,
  extent: Extent,
): Promise<RunReport> {
  const report = await pullAndPush(client, meta, extent).catch((error: unknown) => {
    if (!(error instanceof OutOfStepError)) throw error;
    return pullAndPush(client, meta, extent === 'all' ? 'changes' : 'all');
  });
  if (report.stored <= 1) return report;

  // What was pushed comes back in the next pull. Taking it now keeps the next edit's sync small.
  const { tooLarge, noRoom } = await pullAndPush(client, meta, 'changes');
  return { ...report, tooLarge, noRoom };
}

async function pullAndPush(
  client: SyncClient,
  meta: VaultMeta,
  extent: Extent,
): Promise<RunReport> {
  await pull(client, extent);
  const damaged = await client.read((sql) => countServerBlobs(sql, 'damaged'));

  const report = { ...EMPTY_REPORT, damaged };
  const metaOutcome = await pushMeta(client, meta);
  if (metaOutcome) report[metaOutcome] += 1;
  for (const outcome of await pushEntries(client)) report[outcome] += 1;
  return report;
}
