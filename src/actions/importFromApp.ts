import type { App } from './app';
import { pickFile, type NamedBytes } from './pickFile';
import { fitsInBackup } from '../backup/backupFile';
import { applyPlan, planAdding } from '../backup/importPlan';
import { ImportError } from '../importers/importError';
import { newEntries } from '../importers/newEntries';
import { readImport, type ImportOptions, type ImportResult } from '../importers/readImport';
import { pause, type OnProgress } from '../lib/slices';
import type { Entry } from '../vault/model/entry';

/** The vault would no longer fit in a backup. */
export class VaultTooLargeError extends Error {
  override name = 'VaultTooLargeError';
}

export interface ImportPreview extends ImportResult {
  fileName: string;
  /** Those of the file's entries that the vault does not hold yet. */
  offered: Entry[];
}

/** Null when the user cancels. */
export function pickAppExport(app: App): Promise<NamedBytes | null> {
  return pickFile(app, new ImportError('tooLarge'));
}

/** A bad file or password throws an `ImportError`. */
export async function previewImport(
  { services: { clock, crypto }, t, vault }: App,
  { name, bytes }: NamedBytes,
  options?: Pick<ImportOptions, 'password' | 'onProgress'>,
): Promise<ImportPreview> {
  await pause();
  const result = await readImport(bytes, { ...options, crypto, now: clock.now(), t });
  const offered = newEntries(result.entries, await vault.whenLoaded());
  return { ...result, fileName: name, offered };
}

/** Tells how many were added. Throws `PlanLimitError` or `VaultTooLargeError`, adding none. */
export async function importFromApp(
  { diagnostics, vault }: App,
  preview: ImportPreview,
  ids: ReadonlySet<string>,
  onProgress?: OnProgress,
): Promise<number> {
  await pause();
  await vault.whenLoaded();
  const count = await vault.change(async (transaction) => {
    // Sync may have brought some of the offered entries since the preview.
    const held = vault.getState().entries;
    const added = newEntries(preview.entries, held).filter(({ id }) => ids.has(id));
    vault.requireRoomFor(added.length);
    if (!(await fitsInBackup(held.concat(added)))) throw new VaultTooLargeError();
    await applyPlan(transaction, planAdding(added), onProgress);
    return added.length;
  });
  diagnostics.record({ name: 'import' });
  return count;
}
