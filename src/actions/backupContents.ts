import type { App } from './app';
import type { BackupContents } from '../backup/backupFile';
import type { Entry } from '../vault/model/entry';

/** The vault's entries with their version vectors, as a backup holds them. */
export function contentsOf({ vault }: App, entries: Entry[]): Omit<BackupContents, 'exportedAt'> {
  return { entries, edits: Object.fromEntries(entries.map(({ id }) => [id, vault.editsOf(id)])) };
}
