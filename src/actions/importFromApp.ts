import type { App } from './app';
import { pickFile, type NamedBytes } from './pickFile';
import { fitsInBackup } from '../backup/backupFile';
import { countParts } from '../backup/carriedFiles';
import type { Attachments } from '../importers/attachments';
import { ImportError } from '../importers/importError';
import { newEntries, offerOf, type Offer } from '../importers/newEntries';
import {
  readImport,
  withTables,
  type ImportOptions,
  type ImportResult,
} from '../importers/readImport';
import type { TablePlan } from '../importers/tables/tablePlan';
import { twoStages } from '../lib/progress';
import { forEachInSlices, pause, type OnProgress } from '../lib/slices';
import { requireRoomInVault } from '../vault/files/room';
import type { Entry } from '../vault/model/entry';
import { filesNamedBy, totalBytes, type FileRef } from '../vault/model/fileRef';
import { forEachBatch } from '../vault/storage/batches';

/** The vault would no longer fit in a backup. */
export class VaultTooLargeError extends Error {
  override name = 'VaultTooLargeError';
}

export interface ImportPreview extends ImportResult, Offer {
  fileName: string;
}

/** Null when the user cancels. */
export function pickAppExport(app: App): Promise<NamedBytes | null> {
  return pickFile(app, new ImportError('tooLarge'));
}

/** A bad file or password throws an `ImportError`. */
export async function previewImport(
  app: App,
  { name, bytes }: NamedBytes,
  options?: Pick<ImportOptions, 'password' | 'keyFile' | 'onProgress'>,
): Promise<ImportPreview> {
  await pause();
  const result = await readImport(bytes, { ...options, ...readingWith(app), fileName: name });
  return toPreview(app, result, name);
}

/** The same file once more, with its tables read as the user has chosen. */
export async function previewWithTables(
  app: App,
  preview: ImportPreview,
  tables: TablePlan[],
  onProgress?: OnProgress,
): Promise<ImportPreview> {
  const result = await withTables(preview, tables, { ...readingWith(app), onProgress });
  return toPreview(app, result, preview.fileName);
}

function readingWith({ services: { clock, crypto }, t }: App): ImportOptions {
  return { crypto, now: clock.now(), t };
}

async function toPreview(app: App, result: ImportResult, fileName: string): Promise<ImportPreview> {
  const offer = offerOf(allEntries(result), await app.vault.whenLoaded());
  return { ...result, ...offer, fileName };
}

function allEntries({ entries, doubtful }: ImportResult): Entry[] {
  return entries.concat(doubtful);
}

/** Of the offered entries, only the sure ones start ticked. */
export function splitOffer(
  preview: ImportPreview,
): Record<'sure' | 'doubtful' | 'lookAlikes', Entry[]> {
  const doubtful = new Set(preview.doubtful);
  const lookAlikes = new Set(preview.lookAlikes);
  const others = preview.offered.filter((entry) => !lookAlikes.has(entry));
  return {
    sure: others.filter((entry) => !doubtful.has(entry)),
    doubtful: others.filter((entry) => doubtful.has(entry)),
    lookAlikes: preview.lookAlikes,
  };
}

/** Tells how many were added. Past any limit, it throws that limit's error and adds none. */
export async function importFromApp(
  app: App,
  preview: ImportPreview,
  ids: ReadonlySet<string>,
  onProgress?: OnProgress,
): Promise<number> {
  const { diagnostics, files, vault } = app;
  await pause();
  await vault.whenLoaded();
  const chosen = allEntries(preview).filter(({ id }) => ids.has(id));
  const [onFiles, onEntries] = twoStages(onProgress, countParts(chosen), chosen.length);

  const count = await files.betweenSweeps(async () => {
    await storeAttachments(app, chosen, preview.attachments, onFiles);
    return vault.change(async (transaction) => {
      // Sync may have brought some of the offered entries since the preview.
      const held = vault.getState().entries;
      const stillNew = new Set(newEntries(allEntries(preview), held));
      const added = chosen.filter((entry) => stillNew.has(entry));
      vault.requireRoomFor(added.length);
      if (!(await fitsInBackup(held.concat(added)))) throw new VaultTooLargeError();
      await forEachBatch(added, (batch) => transaction.saveBatch(batch), onEntries);
      return added.length;
    });
  });
  diagnostics.record({ name: 'import' });
  return count;
}

/** True when the vault now holds all that the export does, so that deleting it loses nothing. */
export function hasArrivedWhole({ offered, skipped }: ImportPreview, added: number): boolean {
  return added === offered.length && skipped.every(({ reason }) => reason === 'empty');
}

async function storeAttachments(
  { files, session, vault }: App,
  entries: Entry[],
  attachments: Attachments,
  onProgress?: OnProgress,
): Promise<void> {
  const { key } = session.vault();
  const wanted = filesNamedBy(entries);
  if (wanted.length === 0) return;
  requireRoomInVault(totalBytes(wanted), vault.getState().entries);

  async function store(file: FileRef): Promise<void> {
    key.assertUnlocked();
    const bytes = attachments.get(file.id);
    if (!bytes) throw new Error('The preview lacks an attachment');
    await files.stored.addAs(file, bytes);
  }
  await forEachInSlices(wanted, store, onProgress);
}
