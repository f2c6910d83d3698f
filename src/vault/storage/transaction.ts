import type { SqlTransaction } from './connect';
import type { Database } from './database';
import type { DeviceId } from './deviceId';
import { listIdsOnServer, listSyncedIds, readEntryRows, writeEntryRows } from './entryRows';
import { keepStoredVersions } from './keptVersions';
import { resealVault } from './reseal';
import { openEntry, sealEntry, type EntryVersion, type SealedEntry } from './sealedEntry';
import type { VaultKey } from '../../security/vaultKey';
import type { Crypto } from '../../services/crypto';
import { forgetServerBlob } from '../../sync/syncRows';
import { keepAncestors } from '../merge/ancestors';
import { countEdit } from '../merge/edits';
import { differsAtMostInTags, onlyTidiesOrAddsFiles } from '../model/content';
import { tombstoneOf, type Entry } from '../model/entry';

export interface OpenVault {
  crypto: Crypto;
  database: Database;
  deviceId: DeviceId;
  key: VaultKey;
}

/**
 * The entries, as seen inside one SQL transaction. Every change to an entry goes through here. A
 * batch comes from `forEachBatch`, and names each entry only once.
 */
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
    const [version = null] = await this.readBatch([id]);
    return version;
  }

  async readBatch(ids: string[]): Promise<(EntryVersion | null)[]> {
    const unopened = ids.filter((id) => !this.opened.has(id));
    const rows = await readEntryRows(this.sql, unopened);
    await Promise.all(unopened.map((id) => this.open(id, rows.get(id) ?? null)));
    return ids.map((id) => this.opened.get(id) ?? null);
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
  put(version: EntryVersion, fromServer?: SealedEntry): Promise<void> {
    return this.putBatch([version], fromServer && [fromServer]);
  }

  async putBatch(versions: EntryVersion[], fromServer?: SealedEntry[]): Promise<void> {
    const { sql, vault } = this;
    const entries = versions.map(({ entry }) => entry);
    await this.readBatch(idsOf(entries));
    const overwriting = entries.filter((entry) => this.wouldLoseContent(entry));
    await keepStoredVersions(sql, overwriting, this.now);

    const rows =
      fromServer ?? (await Promise.all(versions.map((one) => sealEntry(vault.key, one))));
    await writeEntryRows(sql, rows, { isSynced: fromServer !== undefined });
    for (const version of versions) {
      this.opened.set(version.entry.id, version);
      this.written.set(version.entry.id, version);
    }
  }

  /** Stores a change made on this device. An edit raises the revision, and a mark or a tag does not. */
  save(entry: Entry): Promise<void> {
    return this.saveBatch([entry]);
  }

  async saveBatch(entries: Entry[]): Promise<void> {
    const stored = await this.readBatch(idsOf(entries));
    await this.putCountedBatch(entries.map((entry, index) => nextVersion(stored[index], entry)));
  }

  /** Saves what `change` makes of each live entry. One that it gives back as it is stays unwritten. */
  async changeBatch(ids: string[], change: (entry: Entry) => Entry): Promise<void> {
    const changed = (await this.readBatch(ids)).flatMap((stored) => {
      if (!stored || stored.entry.deleted) return [];
      const entry = change(stored.entry);
      return entry === stored.entry ? [] : entry;
    });
    await this.saveBatch(changed);
  }

  /** Leaves a tombstone, so that the deletion reaches linked devices. */
  remove(id: string): Promise<void> {
    return this.removeBatch([id]);
  }

  removeBatch(ids: string[]): Promise<void> {
    const updatedAt = this.now.toISOString();
    return this.changeBatch(ids, (entry) => ({ ...tombstoneOf(entry), updatedAt }));
  }

  /** Stores a version with one more change by this device in its `edits`. */
  putCounted(version: EntryVersion): Promise<void> {
    return this.putCountedBatch([version]);
  }

  /** Seals all that is stored under another key, and goes on with that one. */
  async reseal(key: VaultKey): Promise<void> {
    await resealVault(this.sql, this.vault.key, key);
    this.vault.key.assertUnlocked();
    this.vault = { ...this.vault, key };
  }

  private async putCountedBatch(versions: EntryVersion[]): Promise<void> {
    const ids = versions.map(({ entry }) => entry.id);
    const stored = await this.readBatch(ids);
    await this.keepSyncedAsAncestors(stored.filter((version) => version !== null));
    await this.startOverIfLost(ids.filter((_, index) => !stored[index]));

    const deviceId = this.vault.deviceId.current();
    await this.putBatch(
      versions.map((version) => ({ ...version, edits: countEdit(version.edits, deviceId) })),
    );
  }

  /** Another device may be building on a version that is synced. */
  private async keepSyncedAsAncestors(stored: EntryVersion[]): Promise<void> {
    const ids = stored.map(({ entry }) => entry.id);
    const syncedIds = await listSyncedIds(this.sql, ids);
    const synced = stored.filter(({ entry }) => syncedIds.includes(entry.id));
    await keepAncestors(this.sql, this.vault.key, synced);
  }

  /** An entry with no readable row is new, unless it is damaged or the server has it. */
  private async startOverIfLost(ids: string[]): Promise<void> {
    const onServer = await listIdsOnServer(this.sql, ids);
    for (const id of ids.filter((one) => this.damagedIds.has(one) || onServer.includes(one))) {
      await this.vault.deviceId.renew(this.sql);
      // The synced copy of a lost row must be pulled again before a push may replace it.
      await forgetServerBlob(this.sql, id);
    }
  }

  /** Tidying up tags or scanning pages must not push an old PIN out of the kept versions. */
  private wouldLoseContent(entry: Entry): boolean {
    const replaced = this.opened.get(entry.id)?.entry;
    if (!replaced) return this.damagedIds.has(entry.id);
    return !replaced.deleted && !onlyTidiesOrAddsFiles(replaced, entry);
  }
}

function nextVersion(stored: EntryVersion | null | undefined, entry: Entry): EntryVersion {
  const isEdit = !stored || !differsAtMostInTags(stored.entry, entry);
  const revision = Math.max(entry.revision, (stored?.entry.revision ?? 0) + (isEdit ? 1 : 0));
  return { edits: {}, ...stored, entry: { ...entry, revision } };
}

function idsOf(entries: Entry[]): string[] {
  return entries.map(({ id }) => id);
}
