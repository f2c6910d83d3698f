import { beats } from '../vault/merge/merge';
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

export const DIFFERENCES = [
  'newerInVault',
  'onlyInVault',
  'newerInBackup',
  'onlyInBackup',
] as const;

export type DifferingTitles = Record<(typeof DIFFERENCES)[number], string[]>;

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

/** An entry that both hold goes by its title in the vault. */
export function differingTitles({
  different,
  onlyInBackup,
  onlyInVault,
}: Comparison): DifferingTitles {
  const titles: DifferingTitles = {
    newerInVault: [],
    newerInBackup: [],
    onlyInVault: onlyInVault.map(({ title }) => title),
    onlyInBackup: onlyInBackup.map(({ title }) => title),
  };
  for (const { inVault, inBackup } of different) {
    titles[beats(inBackup, inVault) ? 'newerInBackup' : 'newerInVault'].push(inVault.title);
  }
  return titles;
}
