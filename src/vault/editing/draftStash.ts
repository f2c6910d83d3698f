import type { Draft } from './draft';
import type { SqlTransaction } from '../storage/connect';
import type { Database } from '../storage/database';
import { clearSlot } from '../storage/slots';
import { createStash } from '../storage/stash';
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
  const stash = createStash('draft');
  let stashedId: string | null = null;

  return {
    put(vault, draft) {
      stashedId = draft.id;
      return stash.put(vault, draft);
    },

    read: (vault) => stash.read(vault) as Promise<Draft | null>,

    clear(sql, saved) {
      sql.onCommit(() => {
        if (stashedId === saved.id) stash.noteCleared();
      });
      return clearSlot(sql, 'draft');
    },

    discard: stash.discard,
  };
}
