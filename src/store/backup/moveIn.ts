import { pickFile, type NamedBytes } from './pickFile';
import { fitsInBackup } from '../../backup/backupFile';
import { applyPlan, planAdding } from '../../backup/importPlan';
import { ImportError } from '../../importers/importError';
import { newEntries } from '../../importers/newEntries';
import { readImport, type ImportOptions, type ImportResult } from '../../importers/readImport';
import { pause, type OnProgress } from '../../lib/slices';
import type { Services } from '../../services/services';
import type { Entry } from '../../vault/model/entry';
import type { CoreStores } from '../coreStores';

/** The vault would no longer fit in a backup. */
export class VaultTooLargeError extends Error {
  override name = 'VaultTooLargeError';
}

export interface MoveInPreview extends ImportResult {
  fileName: string;
  /** Those of the file's entries that the vault does not hold yet. */
  offered: Entry[];
}

type ReadOptions = Pick<ImportOptions, 'password' | 'onProgress'>;

/** Adds the items of another app's export. A bad file or password throws an `ImportError`. */
export interface MoveIn {
  /** Null when the user cancels. */
  pick(): Promise<NamedBytes | null>;
  read(file: NamedBytes, options?: ReadOptions): Promise<MoveInPreview>;
  /** Tells how many were added. Throws `PlanLimitError` or `VaultTooLargeError`, adding none. */
  add(preview: MoveInPreview, ids: ReadonlySet<string>, onProgress?: OnProgress): Promise<number>;
}

export function createMoveIn(
  { clock, crypto, files }: Pick<Services, 'clock' | 'crypto' | 'files'>,
  { diagnostics, presence, t, vault }: CoreStores,
): MoveIn {
  async function read({ name, bytes }: NamedBytes, options?: ReadOptions): Promise<MoveInPreview> {
    await pause();
    const result = await readImport(bytes, { ...options, crypto, now: clock.now(), t });
    const offered = newEntries(result.entries, await vault.whenLoaded());
    return { ...result, fileName: name, offered };
  }

  async function add(
    preview: MoveInPreview,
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

  return { pick: () => pickFile(files, presence, new ImportError('tooLarge')), read, add };
}
