import { namedFiles, type FileClient } from './fileClient';
import { download, FileNotSavedError, partCounter, type Transfer } from './fileTransfers';
import { SpaceErasedError } from './space';
import type { OnProgress } from '../lib/slices';
import type { FileRef } from '../vault/model/fileRef';

export class DownloadCancelledError extends Error {
  override name = 'DownloadCancelledError';
}

/** Takes what this device lacks from its space, and from any that a cut-off has yet to erase. */
export async function takeAllFiles(
  client: FileClient,
  { checksFirst }: { checksFirst: boolean },
  onProgress: OnProgress,
): Promise<FileRef[]> {
  if (checksFirst) await checkStoredFiles(client, onProgress);
  const unsaved: FileRef[] = [];
  for (const fileSpace of [client.fileSpace, ...(await client.oldFileSpaces())]) {
    unsaved.push(...(await takeFiles({ ...client, fileSpace }, namedFiles(client), onProgress)));
  }
  return unsaved;
}

/** From then on, a damaged part counts as lacking. */
async function checkStoredFiles(client: FileClient, onProgress: OnProgress): Promise<void> {
  const named = namedFiles(client);
  for (const [index, file] of named.entries()) {
    onProgress(index, named.length);
    await client.stored.checkParts(file);
  }
}

/**
 * Downloads what this device lacks of these files and the space still holds, before that is given
 * up. Gives the files that this device could not save.
 */
export async function takeFiles(
  client: FileClient,
  files: FileRef[],
  onProgress: OnProgress = () => undefined,
): Promise<FileRef[]> {
  const transfers: Transfer[] = [];
  for (const file of files) {
    const lacking = await client.stored.lackingParts(file);
    if (lacking.length > 0) transfers.push(download(client, file, lacking));
  }
  if (transfers.length === 0) return [];

  onProgress(0, 1);
  const onPart = partCounter(transfers, onProgress);
  const unsaved: FileRef[] = [];
  for (const transfer of transfers) {
    try {
      await transfer.run(onPart);
    } catch (error) {
      if (error instanceof SpaceErasedError) break;
      if (!(error instanceof FileNotSavedError)) throw error;
      unsaved.push(transfer.file);
    }
  }
  return unsaved;
}
