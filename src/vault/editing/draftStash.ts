import type { Draft } from './draft';
import type { SqlTransaction } from '../storage/connect';
import type { Database } from '../storage/database';
import {
  clearSlot,
  openValue,
  readSealedSlot,
  sealValue,
  writeSealedSlot,
  type SealedValue,
} from '../storage/slots';
import type { OpenVault } from '../storage/transaction';

/** Where an unsaved edit waits, sealed, while the app is locked or not running. */
export interface DraftStash {
  put(vault: OpenVault, draft: Draft): Promise<void>;
  read(vault: OpenVault): Promise<Draft | null>;
  /** For the transaction that saves the draft. If that fails, the draft is still here. */
  clear(sql: SqlTransaction, saved: Draft): Promise<void>;
  discard(database: Database): Promise<void>;
}

export function createDraftStash(): DraftStash {
  /** On a full disk, this is what carries the edit across a lock. */
  let inMemory: { draftId: string; sealing: Promise<SealedValue> } | null = null;
  /** On a full or damaged disk, the discarded draft is still stored. */
  let isDiscarded = false;

  return {
    async put({ database, key }, draft) {
      const sealing = sealValue(key, 'draft', draft);
      isDiscarded = false;
      inMemory = { draftId: draft.id, sealing };
      await database
        .write(async (sql) => {
          // The draft's save may have been ahead of this in the queue.
          if (inMemory?.sealing === sealing) await writeSealedSlot(sql, await sealing);
        })
        .catch(() => undefined);
    },

    async read({ database, key }) {
      if (isDiscarded) return null;
      const draft = inMemory
        ? await openValue(key, await inMemory.sealing)
        : await database.read((sql) => readSealedSlot(sql, key, 'draft'));
      return draft as Draft | null;
    },

    clear(sql, saved) {
      sql.onCommit(() => {
        if (inMemory?.draftId === saved.id) inMemory = null;
      });
      return clearSlot(sql, 'draft');
    },

    async discard(database) {
      inMemory = null;
      isDiscarded = true;
      // At worst the discarded draft is offered once more after the next start.
      await database.write((sql) => clearSlot(sql, 'draft')).catch(() => undefined);
    },
  };
}
