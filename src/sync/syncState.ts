import * as v from 'valibot';

import { SpaceErasedError } from './space';
import { forgetServerBlobs } from './syncRows';
import type { VaultKey } from '../security/vaultKey';
import { vaultMetaSchema } from '../security/vaultMeta';
import type { Sql } from '../services/storage';
import {
  clearSlot,
  readSealedSlot,
  readSlot,
  sealValue,
  writeSealedSlot,
  writeSlot,
} from '../vault/storage/slots';
import type { VaultTransaction } from '../vault/storage/transaction';

/** What this device remembers of its space from one run to the next. */
const syncStateSchema = v.object({
  cursor: v.nullish(v.string(), null),
  /** A pull from the start has begun, and has not reached its last page. */
  isPullingAll: v.optional(v.boolean(), false),
  /** The server's checksum, while even a pull of everything has not matched it. */
  unmatchedChecksum: v.nullish(v.string(), null),
  /** The VaultMeta with the newest password that was ever pulled. */
  pulledMeta: v.nullish(vaultMetaSchema, null),
  /** Tells which VaultMeta the server holds now. */
  serverMetaSalt: v.nullish(v.string(), null),
  /** The named files that the space was last seen to hold whole. */
  sentFileIds: v.optional(v.array(v.string()), []),
  /** So that the last file is still deleted from the space, when no entry names any. */
  mayHoldFiles: v.optional(v.boolean(), false),
  /** Conflict copies whose notice the user has not dismissed. */
  copyIds: v.optional(v.array(v.string()), []),
  /** Another device erased the space, and the user has not dismissed that notice. */
  wasUnlinked: v.optional(v.boolean(), false),
  /** A link or a cut-off is committed, but the setting that turns sync on may not be stored yet. */
  isNewSpace: v.optional(v.boolean(), false),
  /** The user has said that they kept this space's rescue code. */
  isRescueCodeKept: v.optional(v.boolean(), false),
  /** After a rescue, or a cut-off that did not get to its commit, until the user has answered. */
  suggestedCutOff: v.nullish(v.picklist(['plain', 'withNewPassword']), null),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;

const FRESH_STATE = v.parse(syncStateSchema, {});

/** A damaged state counts as a fresh one, which only costs a pull from the start. */
export async function readSyncState(sql: Sql): Promise<SyncState> {
  return (await readSlot(sql, 'syncState', syncStateSchema)) ?? FRESH_STATE;
}

export async function updateSyncState(sql: Sql, changes: Partial<SyncState>): Promise<void> {
  await writeSlot(sql, 'syncState', { ...(await readSyncState(sql)), ...changes });
}

/** Null when this device has no space. */
export async function readVaultId(sql: Sql, key: VaultKey): Promise<string | null> {
  return (await readSealedSlot(sql, key, 'vaultId')) as string | null;
}

export async function requireVaultId(sql: Sql, key: VaultKey): Promise<string> {
  const vaultId = await readVaultId(sql, key);
  if (vaultId === null) throw new SpaceErasedError();
  return vaultId;
}

export async function enterSpace({ sql, vault }: VaultTransaction, vaultId: string): Promise<void> {
  await leaveSpace(sql);
  await writeSealedSlot(sql, await sealValue(vault.key, 'vaultId', vaultId));
}

export async function leaveSpace(sql: Sql, { wasUnlinked = false } = {}): Promise<void> {
  const { copyIds } = await readSyncState(sql);
  await writeSlot(sql, 'syncState', { ...FRESH_STATE, copyIds, wasUnlinked });
  await clearSlot(sql, 'vaultId');
  await forgetServerBlobs(sql);
}
