import type { App } from './app';
import { recordSameAsBackup } from './backupHealth';
import { pickFile } from './pickFile';
import {
  BackupError,
  openBackup,
  parseBackup,
  type BackupContents,
  type BackupFile,
} from '../backup/backupFile';
import { compareWithBackup, type Comparison } from '../backup/compare';
import {
  applyPlan,
  countChanges,
  planMerge,
  planReplace,
  type ImportPlan,
} from '../backup/importPlan';
import { pause, type OnProgress } from '../lib/slices';

export interface PickedBackup extends BackupFile {
  name: string;
}

/** Null when the user cancels. A bad file throws a `BackupError`. */
export async function pickBackup(app: App): Promise<PickedBackup | null> {
  const picked = await pickFile(app, new BackupError('tooLarge'));
  return picked && { ...parseBackup(app.services.crypto, picked.bytes), name: picked.name };
}

/** A wrong password throws a `BackupError`. */
export async function openBackupToImport(
  { services, session, vault }: App,
  file: BackupFile,
  password: string,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  const { key } = session.vault();
  // The preview that follows counts against the whole vault.
  await vault.whenLoaded();
  const contents = await openBackup(services.crypto, file, password, onProgress);
  key.assertUnlocked();
  return contents;
}

/** Throws `PlanLimitError` when the free plan has no room for the new entries. */
export async function mergeBackup(
  app: App,
  contents: BackupContents,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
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
  contents: BackupContents,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const plan = await apply(app, contents, planReplace, onProgress);
  if (countChanges(plan) > 0) await recordSameAsBackup(app, contents.exportedAt);
  return plan;
}

/** Compares inside the transaction, because sync may have changed the vault since the preview. */
async function apply(
  { diagnostics, vault }: App,
  { entries }: BackupContents,
  makePlan: (comparison: Comparison) => ImportPlan | Promise<ImportPlan>,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  await pause();
  await vault.whenLoaded();
  const applied = await vault.change(async (transaction) => {
    const plan = await makePlan(compareWithBackup(vault.getState().entries, entries));
    await applyPlan(transaction, plan, onProgress);
    return plan;
  });
  diagnostics.record({ name: 'import' });
  return applied;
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
