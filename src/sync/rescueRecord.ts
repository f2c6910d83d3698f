import type { SyncClient } from './client';
import { keysOfCode, rescueCodeOf } from './codes';
import { claimInvitation, invitationTo, sealInvitation } from './invitation';
import { readSyncState } from './syncState';
import { hasNewerPassword, newestMeta, type VaultMeta } from '../security/vaultMeta';

/** Replaces a record that is missing or has an older password. False when no rescue can work. */
export async function keepRescueRecord(client: SyncClient, ownMeta: VaultMeta): Promise<boolean> {
  const { connection, crypto, key, space, vaultId } = client;
  const meta = newestMeta(ownMeta, (await client.read(readSyncState)).pulledMeta);
  const code = rescueCodeOf(key, vaultId);
  const stored = await claimInvitation(connection, code);
  // An unreadable one is from a later release, and is not written over.
  if (stored === 'unreadable') return true;
  if (typeof stored === 'object' && !hasNewerPassword(meta, stored.meta)) return true;
  // With a lapsed plan nothing refills an expired space, and a rescue would bring an empty vault.
  if (typeof stored === 'string' && (await space.readPage(null)).blobs.length === 0) return false;

  const sealed = await sealInvitation(crypto, code, await invitationTo({ key, meta }, vaultId));
  return space.putRescue({ id: keysOfCode(code).id, ...sealed });
}
