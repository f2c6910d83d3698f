import type { Database } from './database';
import {
  clearSlot,
  openValue,
  readSealedSlot,
  sealValue,
  writeSealedSlot,
  type SealedValue,
} from './slots';
import type { OpenVault } from './transaction';

/** Where a value waits, sealed, while the app is locked or not running. */
export interface Stash {
  /** Seals at once, so a lock may follow straight away. Never rejects. */
  put(vault: OpenVault, value: unknown): Promise<void>;
  /** Null when there is none, or it is damaged. */
  read(vault: OpenVault): Promise<unknown>;
  /** For a caller that has cleared the slot in a transaction of its own. */
  noteCleared(): void;
  /** Needs no key, and never rejects. */
  discard(database: Database): Promise<void>;
}

export function createStash(slot: SealedValue['name']): Stash {
  /** On a full disk, this is what carries the value across a lock. */
  let inMemory: Promise<SealedValue> | null = null;
  /** On a full or damaged disk, the discarded value is still stored. */
  let isDiscarded = false;

  return {
    async put({ database, key }, value) {
      const sealing = sealValue(key, slot, value);
      isDiscarded = false;
      inMemory = sealing;
      await database
        .write(async (sql) => {
          // What cleared the slot may have been ahead of this in the queue.
          if (inMemory === sealing) await writeSealedSlot(sql, await sealing);
        })
        .catch(() => undefined);
    },

    async read({ database, key }) {
      if (isDiscarded) return null;
      if (inMemory) return openValue(key, await inMemory);
      return database.read((sql) => readSealedSlot(sql, key, slot));
    },

    noteCleared() {
      inMemory = null;
    },

    async discard(database) {
      inMemory = null;
      isDiscarded = true;
      // At worst the discarded value comes back once more after the next start.
      await database.write((sql) => clearSlot(sql, slot)).catch(() => undefined);
    },
  };
}
