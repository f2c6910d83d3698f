import type { App } from './app';
import type { OnProgress } from '../lib/slices';
import { randomId } from '../security/randomId';
import {
  changedTags,
  renamedTags,
  retagged,
  type Renaming,
  type TagChanges,
} from '../vault/list/retag';
import type { Entry } from '../vault/model/entry';
import { forEachBatch } from '../vault/storage/batches';
import type { VaultTransaction } from '../vault/storage/transaction';
import { findTag, tagsOf, tagUses } from '../vault/tags';

export function starEntries({ vault }: App, entries: Entry[], favorite: boolean): Promise<void> {
  const ids = entries.map(({ id }) => id);
  const starred = (entry: Entry): Entry =>
    Boolean(entry.favorite) === favorite ? entry : { ...entry, favorite };
  return vault.change((transaction) => changeEach(transaction, ids, starred));
}

/** If one entry has no room, it rejects with `EntryFullError` and none is changed. */
export function tagEntries(
  app: App,
  entries: Entry[],
  changes: TagChanges,
  onProgress?: OnProgress,
): Promise<void> {
  const ids = entries.map(({ id }) => id);
  const tagged = retagging(app, (tags) => changedTags(tags, changes));
  return app.vault.change((transaction) => changeEach(transaction, ids, tagged, onProgress));
}

/** In every entry or, like `tagEntries`, in none. */
export async function renameTag(
  app: App,
  renaming: Renaming,
  onProgress?: OnProgress,
): Promise<void> {
  const { place, vault } = app;
  const renamed = retagging(app, (tags) => renamedTags(tags, renaming));
  await vault.whenLoaded();
  await vault.change((transaction) => {
    const ids = findTag(tagUses(vault.getState().entries), renaming.from)?.ids ?? [];
    transaction.sql.onCommit(() => place.followRenaming(renaming));
    return changeEach(transaction, [...ids], renamed, onProgress);
  });
}

function retagging(
  { services, t }: App,
  newTags: (tags: string[]) => string[],
): (entry: Entry) => Entry {
  const { clock, crypto } = services;
  const label = t('roles.tags');
  return (entry) =>
    retagged(entry, newTags(tagsOf(entry)), clock.now(), () => ({ id: randomId(crypto), label }));
}

/** Works on the stored entries, since sync may have changed or deleted those on screen. */
function changeEach(
  transaction: VaultTransaction,
  ids: string[],
  change: (entry: Entry) => Entry,
  onProgress?: OnProgress,
): Promise<void> {
  return forEachBatch(ids, (batch) => transaction.changeBatch(batch, change), onProgress);
}
