import { hasSameContent } from '../vault/model/content';
import { type Entry } from '../vault/model/entry';

/** The two versions of an entry that both the vault and the backup hold. */
export interface Pair {
  inVault: Entry;
  inBackup: Entry;
}

export interface Comparison {
  onlyInBackup: Entry[];
  onlyInVault: Entry[];
  /** The same content. Their stars and ticked codes may still differ. */
  same: Pair[];
  different: Pair[];
}

/** Matches the vault's live entries with a backup's, by ID. */
export function compareWithBackup(vault: readonly Entry[], backup: readonly Entry[]): Comparison {
  const unmatched = new Map(vault.map((entry) => [entry.id, entry]));
  const onlyInBackup: Entry[] = [];
  const same: Pair[] = [];
  const different: Pair[] = [];

  for (const inBackup of backup) {
    const inVault = unmatched.get(inBackup.id);
    unmatched.delete(inBackup.id);
    if (!inVault) onlyInBackup.push(inBackup);
    else if (hasSameContent(inVault, inBackup)) same.push({ inVault, inBackup });
    else different.push({ inVault, inBackup });
  }
  return { onlyInBackup, onlyInVault: [...unmatched.values()], same, different };
}
