import type { App } from './app';
import { SyncUnavailableError } from '../sync/connection';
import { invitationTo, postInvitation } from '../sync/invitation';
import { requireVaultId } from '../sync/syncState';
import { PAIRING_LIFETIME_MS } from '../sync/wire';

export interface LinkOffer {
  code: string;
  expiresAt: Date;
}

/** Makes the one-time code with which another device links to this vault. */
export async function offerLink({ connection, services, session, sync }: App): Promise<LinkOffer> {
  // The other device's first pull must find every entry. Files can follow.
  await sync.request();
  if (sync.getState().lastResult === 'failed') throw new SyncUnavailableError();

  const { database, key } = session.vault();
  const vaultId = await database.read((sql) => requireVaultId(sql, key));
  const invitation = await invitationTo({ key, meta: session.meta() }, vaultId);
  const expiresAt = new Date(services.clock.now().getTime() + PAIRING_LIFETIME_MS);
  return { code: await postInvitation(connection, services.crypto, invitation), expiresAt };
}
