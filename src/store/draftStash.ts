import type { Sql } from '../services/storage';
import type { Draft } from '../vault/editing/draft';
import {
  clearSlot,
  openValue,
  readSealedSlot,
  sealValue,
  writeSealedSlot,
  type SealedValue,
} from '../vault/storage/slots';
import type { OpenVault } from '../vault/storage/transaction';

/** Where an unsaved edit waits, sealed, while the app is locked or not running. */
export interface DraftStash {
  put(vault: OpenVault, draft: Draft): Promise<void>;
  read(vault: OpenVault): Promise<Draft | null>;
  clear(sql: Sql): Promise<void>;
}

export function createDraftStash(): DraftStash {
  /** On a full disk, this is what carries the edit across a lock. */
  let inMemory: SealedValue | null = null;

  return {
    async put({ database, key }, draft) {
      const sealed = sealValue(key, 'draft', draft);
      inMemory = sealed;
      await database.write((sql) => writeSealedSlot(sql, sealed)).catch(() => undefined);
    },

    async read({ database, key }) {
      const draft = inMemory
        ? openValue(key, inMemory)
        : await database.read((sql) => readSealedSlot(sql, key, 'draft'));
      return draft as Draft | null;
    },

    clear(sql) {
      inMemory = null;
      return clearSlot(sql, 'draft');
    },
  };
}
