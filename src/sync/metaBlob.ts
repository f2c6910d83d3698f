import { toBlob } from './blobs';
import type { SyncClient } from './client';
import { SyncUnavailableError } from './connection';
import { noteServerBlobs, readServerBlob, type BlobProblem } from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { VAULT_META_BLOB_ID, type WireBlob } from './wire';
import { parseJsonBytes, toJsonBytes } from '../lib/json';
import type { Sealed } from '../security/aes';
import type { VaultKey } from '../security/vaultKey';
import { newestMeta, vaultMetaSchema, type VaultMeta } from '../security/vaultMeta';
import type { Crypto } from '../services/crypto';
import type { VaultTransaction } from '../vault/storage/transaction';

const ASSOCIATED_DATA = 'meta|1';

/** Only remembers it. This device's password stays until the user has typed the new one. */
export async function receiveMeta(
  { sql, vault }: VaultTransaction,
  sealed: Sealed,
): Promise<BlobProblem | null> {
  const plaintext = await vault.key.open(sealed, ASSOCIATED_DATA);
  const meta = plaintext && parseJsonBytes(vaultMetaSchema, plaintext);
  if (!meta) return plaintext ? 'unreadable' : 'damaged';

  const { pulledMeta } = await readSyncState(sql);
  await updateSyncState(sql, {
    pulledMeta: newestMeta(meta, pulledMeta),
    serverMetaSalt: meta.salt,
  });
  return null;
}

/** Sends the newest VaultMeta that this device knows, unless the server has it. */
export async function pushMeta(
  { change, crypto, key, read, space }: SyncClient,
  ownMeta: VaultMeta,
): Promise<void> {
  const state = await read(readSyncState);
  const seen = await read((sql) => readServerBlob(sql, VAULT_META_BLOB_ID));
  const meta = newestMeta(ownMeta, state.pulledMeta);
  const serverHasIt = seen !== null && !seen.problem && state.serverMetaSalt === meta.salt;
  if (serverHasIt || seen?.problem === 'unreadable') return;

  const blob = await sealMeta(crypto, key, meta);
  if ((await space.put(blob, seen?.nonce ?? null)) !== 'stored') throw new SyncUnavailableError();
  await change(async ({ sql }) => {
    await noteServerBlobs(sql, [blob]);
    await updateSyncState(sql, { serverMetaSalt: meta.salt });
  });
}

async function sealMeta(crypto: Crypto, key: VaultKey, meta: VaultMeta): Promise<WireBlob> {
  return toBlob(crypto, {
    id: VAULT_META_BLOB_ID,
    revision: meta.passwordChanges,
    updatedAt: meta.passwordChangedAt,
    deleted: false,
    ...(await key.seal(toJsonBytes(meta), ASSOCIATED_DATA)),
  });
}
