import type { SqlTransaction } from './connect';
import type { Database } from './database';
import type { DeviceId } from './deviceId';
import { readEntryRow, writeEntryRow } from './entryRows';
import { keepStoredVersion } from './keptVersions';
import { resealVault } from './reseal';
import { openEntry, sealEntry, type EntryVersion, type SealedEntry } from './sealedEntry';
import type { VaultKey } from '../../security/vaultKey';
import type { Crypto } from '../../services/crypto';
import { forgetServerBlob, isRowSynced, readServerBlob } from '../../sync/syncRows';
import { keepAncestor } from '../merge/ancestors';
import { countEdit } from '../merge/edits';
import { differsAtMostInTags, onlyTidiesOrAddsFiles } from '../model/content';
import { tombstoneOf, type Entry } from '../model/entry';

export interface OpenVault {
  crypto: Crypto;
  database: Database;
  deviceId: DeviceId;
  key: VaultKey;
}

/** The entries, as seen inside one SQL transaction. Every change to an entry goes through here. */
export class VaultTransaction {
  /** What this transaction wrote, by ID, tombstones included. */
  readonly written = new Map<string, EntryVersion>();
  /** Spares decrypting a row again when it is read and then replaced. */
  private readonly opened = new Map<string, EntryVersion | null>();
  private readonly damagedIds = new Set<string>();

  constructor(
    readonly sql: SqlTransaction,
    public vault: OpenVault,
    readonly now: Date,
  ) {}

  /** The stored version, which may be a tombstone. Null when there is none or it is damaged. */
  async read(id: string): Promise<EntryVersion | null> {
    if (this.opened.has(id)) return this.opened.get(id) ?? null;
    return this.open(id, await readEntryRow(this.sql, id));
  }

  /** Like `read`, for a caller that has just read the row. */
  async open(id: string, row: SealedEntry | null): Promise<EntryVersion | null> {
    const version = row && (await openEntry(this.vault.key, row));
    if (row && !version) this.damagedIds.add(id);
    this.opened.set(id, version);
    return version;
  }

  /**
   * Stores a version just as it is, and keeps the content that it replaces, even if damaged. One
   * that comes with its blob from the server counts as synced.
   */
  async put(version: EntryVersion, fromServer?: SealedEntry): Promise<void> {
    const { entry } = version;
    const replaced = (await this.read(entry.id))?.entry;
    // Tidying up tags or scanning pages must not push an old PIN out of the kept versions.
    const losesContent = replaced
      ? !replaced.deleted && !onlyTidiesOrAddsFiles(replaced, entry)
      : this.damagedIds.has(entry.id);
    if (losesContent) await keepStoredVersion(this.sql, entry, this.now);
    if (fromServer) await writeEntryRow(this.sql, fromServer, { isSynced: true });
    else await writeEntryRow(this.sql, await sealEntry(this.vault.key, version));
    this.opened.set(entry.id, version);
    this.written.set(entry.id, version);
  }

  /** Stores a change made on this device. An edit raises the revision, and a mark or a tag does not. */
  async save(entry: Entry): Promise<void> {
    const stored = await this.read(entry.id);
    const isEdit = !stored || !differsAtMostInTags(stored.entry, entry);
    const revision = Math.max(entry.revision, (stored?.entry.revision ?? 0) + (isEdit ? 1 : 0));
    await this.putCounted({ edits: {}, ...stored, entry: { ...entry, revision } });
  }

  /** Stores a version with one more change by this device in its `edits`. */
  async putCounted(version: EntryVersion): Promise<void> {
    const { sql, vault } = this;
    const { id } = version.entry;
    const stored = await this.read(id);
    if (stored && (await isRowSynced(sql, id))) await keepAncestor(sql, vault.key, stored);
    const wasLost = !stored && (this.damagedIds.has(id) || (await readServerBlob(sql, id)));
    if (wasLost) {
      await vault.deviceId.renew(sql);
      // The synced copy of a lost row must be pulled again before a push may replace it.
      await forgetServerBlob(sql, id);
    }
    await this.put({ ...version, edits: countEdit(version.edits, vault.deviceId.current()) });
  }

  /** Leaves a tombstone, so that the deletion reaches linked devices. */
  async remove(id: string): Promise<void> {
    const entry = (await this.read(id))?.entry;
    if (!entry || entry.deleted) return;
    await this.save({ ...tombstoneOf(entry), updatedAt: this.now.toISOString() });
  }

  /** Seals all that is stored under another key, and goes on with that one. */
  async reseal(key: VaultKey): Promise<void> {
    await resealVault(this.sql, this.vault.key, key);
    this.vault.key.assertUnlocked();
    this.vault = { ...this.vault, key };
  }
}
