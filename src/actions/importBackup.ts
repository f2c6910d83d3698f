import type { App } from './app';
import { recordSameAsBackup } from './backupHealth';
import { pickFolder } from './pickFolder';
import { untilLock } from './untilLock';
import { BackupError } from '../backup/backupFile';
import { findBackups, readFoundBackup, type FoundBackup } from '../backup/backupFolder';
import { countParts } from '../backup/carriedFiles';
import { compareWithBackup, type Comparison } from '../backup/compare';
import {
  applyPlan,
  countChanges,
  planMerge,
  planReplace,
  type ImportPlan,
} from '../backup/importPlan';
import { openWithFiles, readBackup, type Backup, type OpenedBackup } from '../backup/readBackup';
import { restoreFiles, type RestoredFiles } from '../backup/restoreFiles';
import { twoStages } from '../lib/progress';
import { pause, type OnProgress } from '../lib/slices';
import { filesNamedBy } from '../vault/model/fileRef';

export interface PickedBackup extends Backup {
  name: string;
  /** Deletes the picker's copy, which a ZIP's files are read from. Never rejects. */
  discard(): Promise<void>;
  /** The backups of the folder that it was chosen from. */
  among?: FoundBackup[];
}

export interface ImportOutcome extends ImportPlan, RestoredFiles {}

/** Null when the user cancels. A bad file throws a `BackupError`. */
export async function pickBackup({ presence, services }: App): Promise<PickedBackup | null> {
  const picked = await presence.withSystemUi(() => services.files.pick());
  if (!picked) return null;
  // If it fails, the next lock or start does it.
  const discard = (): Promise<void> => picked.discard().catch(() => undefined);
  try {
    // Parsing is one long call, so the app first gets to draw itself again after the picker.
    await pause();
    const backup = await readBackup(services.crypto, picked);
    if (!backup.files) await discard();
    return { ...backup, name: picked.name, discard };
  } catch (error) {
    await discard();
    throw error;
  }
}

/** Newest first. Null when the user cancels. A folder with none throws a `BackupError`. */
export async function pickBackupFolder(app: App): Promise<FoundBackup[] | null> {
  const folder = await pickFolder(app);
  if (!folder) return null;
  const backups = await findBackups(folder);
  if (backups.length === 0) throw new BackupError('noneInFolder');
  return backups;
}

/** It is read where it lies, so there is no copy to discard. Rejects when it cannot be read. */
export async function chooseBackup(
  { services }: App,
  chosen: FoundBackup,
  among: FoundBackup[],
): Promise<PickedBackup> {
  await pause();
  const backup = await readFoundBackup(services.crypto, chosen);
  return { ...backup, name: chosen.file.name, among, discard: async () => undefined };
}

/** A wrong password throws a `BackupError`. */
export async function openBackupToImport(
  { services, session, vault }: App,
  backup: Backup,
  password: string,
  onProgress?: OnProgress,
): Promise<OpenedBackup> {
  const { key } = session.vault();
  // The preview that follows counts against the whole vault.
  await vault.whenLoaded();
  const contents = await openWithFiles(services.crypto, backup, password, onProgress);
  key.assertUnlocked();
  return contents;
}

/** Throws `PlanLimitError` when the free plan has no room for the new entries. */
export async function mergeBackup(
  app: App,
  contents: OpenedBackup,
  onProgress?: OnProgress,
): Promise<ImportOutcome> {
  const wasEmpty = (await app.vault.whenLoaded()).length === 0;
  const plan = await apply(
    app,
    contents,
    (comparison) => planWithinLimit(app, comparison),
    onProgress,
  );
  if (wasEmpty && plan.added.length > 0) await recordSameAsBackup(app, contents.exportedAt);
  return plan;
}

export async function replaceWithBackup(
  app: App,
  contents: OpenedBackup,
  onProgress?: OnProgress,
): Promise<ImportOutcome> {
  const plan = await apply(app, contents, planReplace, onProgress);
  if (countChanges(plan) > 0) await recordSameAsBackup(app, contents.exportedAt);
  return plan;
}

/** Files come first, so that no entry is ever without them. If the rest fails, they are swept up. */
async function apply(
  { diagnostics, files, session, vault }: App,
  backup: OpenedBackup,
  makePlan: (comparison: Comparison) => ImportPlan | Promise<ImportPlan>,
  onProgress?: OnProgress,
): Promise<ImportOutcome> {
  const nextLock = session.nextLock();
  const parts = countParts(backup.entries);
  const [onFiles, onEntries] = twoStages(onProgress, parts, backup.entries.length);
  const planNow = async (): Promise<ImportPlan> =>
    makePlan(compareWithBackup(vault.getState().entries, backup.entries));

  await pause();
  const inVault = filesNamedBy(await vault.whenLoaded());
  // The free plan's refusal should come before the wait for the files.
  if (parts > 0) await planNow();

  const outcome = await files.betweenSweeps(async () => {
    const restored = await untilLock(nextLock, onFiles, (report) =>
      restoreFiles(backup, { stored: files.stored, inVault }, report),
    );
    await vault.whenLoaded();
    return vault.change(async (transaction) => {
      // Sync may have changed the vault since the preview.
      const plan = await planNow();
      await applyPlan(transaction, plan, onEntries);
      return { ...plan, ...restored };
    });
  });
  diagnostics.record({ name: 'import' });
  return outcome;
}

async function planWithinLimit(
  { session, vault }: App,
  comparison: Comparison,
): Promise<ImportPlan> {
  const plan = await planMerge(comparison, session.vault().key);
  // Healing a damaged entry is not adding one.
  const damaged = new Set(vault.getState().damagedIds);
  const gained = [...plan.added, ...plan.copies].filter(({ id }) => !damaged.has(id));
  vault.requireRoomFor(gained.length);
  return plan;
}
