import type { Ledger, WrittenBackup } from './ledger';
import { dateInName } from './names';
import { forEachInSlices } from '../../lib/slices';
import { findNamed, type Folder, type FolderFile } from '../../services/folders';
import { FILES_FOLDER } from '../layout';

/** Removes all that the ledger lists and the kept backups do not need. Gives what then stands. */
export async function prune(
  subfolder: Folder,
  ledger: Ledger,
  kept: WrittenBackup[],
): Promise<Ledger> {
  const ours = [...ledger.backups.map(({ name }) => name), ...ledger.fileIds, ...ledger.begun];
  const needed = new Set(kept.flatMap(({ name, fileIds }) => [name, ...fileIds]));
  const spare = new Set(ours.filter((name) => !needed.has(name)));
  if (spare.size === 0) return ledger;

  const { files, folders } = await subfolder.list();
  const newest = kept.at(-1);
  if (!newest || !findNamed(files, newest.name)) return ledger;
  await removeNamed(files, spare);

  // A backup that this device did not write may need any of the files.
  if (files.some(({ name }) => dateInName(name) && !ours.includes(name))) {
    return { ...ledger, backups: kept };
  }
  const filesFolder = findNamed(folders, FILES_FOLDER);
  if (filesFolder) await removeNamed((await filesFolder.list()).files, spare);
  return {
    ...ledger,
    backups: kept,
    fileIds: ledger.fileIds.filter((id) => needed.has(id)),
    begun: ledger.begun.filter((name) => needed.has(name)),
  };
}

function removeNamed(files: FolderFile[], names: Set<string>): Promise<void> {
  const named = files.filter(({ name }) => names.has(name));
  return forEachInSlices(named, (file) => file.remove());
}
