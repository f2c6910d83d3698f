import type { BackupHealth } from './backupHealth';
import { pickFile } from './pickFile';
import {
  BackupError,
  openBackup,
  parseBackup,
  type BackupContents,
  type BackupFile,
} from '../../backup/backupFile';
import { compareWithBackup, type Comparison } from '../../backup/compare';
import {
  applyPlan,
  countChanges,
  planMerge,
  planReplace,
  type ImportPlan,
} from '../../backup/importPlan';
import { pause, type OnProgress } from '../../lib/slices';
import { randomId } from '../../security/randomId';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';

export interface PickedBackup extends BackupFile {
  name: string;
}

/** Brings a backup into the vault. A bad file or password throws a `BackupError`. */
export interface BackupImport {
  /** Null when the user cancels. */
  pick(): Promise<PickedBackup | null>;
  open(file: BackupFile, password: string, onProgress?: OnProgress): Promise<BackupContents>;
  /** Throws `PlanLimitError` when the free plan has no room for the new entries. */
  merge(contents: BackupContents, onProgress?: OnProgress): Promise<ImportPlan>;
  replace(contents: BackupContents, onProgress?: OnProgress): Promise<ImportPlan>;
}

interface Dependencies extends CoreStores {
  backupHealth: BackupHealth;
}

export function createBackupImport(
  { crypto, files }: Pick<Services, 'crypto' | 'files'>,
  { backupHealth, diagnostics, presence, session, vault }: Dependencies,
): BackupImport {
  async function pick(): Promise<PickedBackup | null> {
    const picked = await pickFile(files, presence, new BackupError('tooLarge'));
    return picked && { ...parseBackup(picked.bytes), name: picked.name };
  }

  async function open(
    file: BackupFile,
    password: string,
    onProgress?: OnProgress,
  ): Promise<BackupContents> {
    const { key } = session.vault();
    // The preview that follows counts against the whole vault.
    await vault.whenLoaded();
    const contents = await openBackup(crypto, file, password, onProgress);
    key.assertUnlocked();
    return contents;
  }

  /** Compares inside the transaction, because sync may have changed the vault since the preview. */
  async function apply(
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

  function planMergeWithinLimit(comparison: Comparison): Promise<ImportPlan> {
    // Healing a damaged entry is not adding one.
    const damaged = new Set(vault.getState().damagedIds);
    vault.requireRoomFor(comparison.onlyInBackup.filter(({ id }) => !damaged.has(id)).length);
    return planMerge(comparison, () => randomId(crypto));
  }

  async function merge(contents: BackupContents, onProgress?: OnProgress): Promise<ImportPlan> {
    const wasEmpty = (await vault.whenLoaded()).length === 0;
    const plan = await apply(contents, planMergeWithinLimit, onProgress);
    if (wasEmpty && plan.added.length > 0) await backupHealth.recordRestored(contents.exportedAt);
    return plan;
  }

  async function replace(contents: BackupContents, onProgress?: OnProgress): Promise<ImportPlan> {
    const plan = await apply(contents, planReplace, onProgress);
    if (countChanges(plan) > 0) await backupHealth.recordRestored(contents.exportedAt);
    return plan;
  }

  return { pick, open, merge, replace };
}
