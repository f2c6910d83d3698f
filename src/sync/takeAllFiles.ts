import { namedFiles, type FileClient } from './fileClient';
import { download, partCounter, type Transfer } from './fileTransfers';
import { SpaceErasedError } from './space';
import type { OnProgress } from '../lib/slices';

export class DownloadCancelledError extends Error {
  override name = 'DownloadCancelledError';
}

/** Downloads what this device lacks and the space still holds, before that is given up. */
export async function takeAllFiles(
  client: FileClient,
  onProgress: OnProgress = () => undefined,
): Promise<void> {
  const transfers: Transfer[] = [];
  for (const file of namedFiles(client)) {
    const lacking = await client.stored.lackingParts(file);
    if (lacking.length > 0) transfers.push(download(client, file, lacking));
  }
  if (transfers.length === 0) return;

  onProgress(0, 1);
  const onPart = partCounter(transfers, onProgress);
  try {
    for (const transfer of transfers) await transfer.run(onPart);
  } catch (error) {
    if (!(error instanceof SpaceErasedError)) throw error;
  }
}
