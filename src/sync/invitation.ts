import { base64 } from '@scure/base';
import * as v from 'valibot';

import { isRescueCode, keysOfCode, newLinkCode, parseCode } from './codes';
import { isRefusal, requireStored, SyncUnavailableError } from './connection';
import { pairingStateSchema, rescueRecordSchema, vaultIdSchema, type WirePairing } from './wire';
import { parseJsonBytes, toJsonBytes } from '../lib/json';
import { decrypt, encrypt } from '../security/aes';
import type { VaultKey } from '../security/vaultKey';
import { vaultMetaSchema, type VaultKeys } from '../security/vaultMeta';
import type { Api } from '../services/api';
import type { Crypto } from '../services/crypto';
import { openValue, sealValue } from '../vault/storage/slots';

const invitationSchema = v.object({
  meta: vaultMetaSchema,
  sealedVaultId: v.pipe(v.string(), v.base64()),
});

/** What a link code or a rescue code fetches. Without the master password it opens nothing. */
export type Invitation = v.InferOutput<typeof invitationSchema>;

/** An invitation, and the code that fetched it. */
export interface Claim extends Invitation {
  code: string;
  isRescue: boolean;
}

export type CodeProblem = 'malformed' | 'gone' | 'unknownRescueCode' | 'unreadable';

export async function invitationTo({ key, meta }: VaultKeys, vaultId: string): Promise<Invitation> {
  const { bytes } = await sealValue(key, 'vaultId', vaultId);
  return { meta, sealedVaultId: base64.encode(bytes) };
}

export async function vaultIdIn({ sealedVaultId }: Invitation, key: VaultKey): Promise<string> {
  const vaultId = await openValue(key, { name: 'vaultId', bytes: base64.decode(sealedVaultId) });
  if (!v.is(vaultIdSchema, vaultId)) throw new Error('The invitation holds no vault ID');
  return vaultId;
}

export async function sealInvitation(
  crypto: Crypto,
  code: string,
  invitation: Invitation,
): Promise<WirePairing> {
  const { key, associatedData } = keysOfCode(code);
  const { nonce, ciphertext } = await encrypt(crypto, key, toJsonBytes(invitation), associatedData);
  return { nonce: base64.encode(nonce), ciphertext: base64.encode(ciphertext) };
}

/** Leaves the invitation on the server, and gives the link code that fetches it. */
export async function postInvitation(
  api: Api,
  crypto: Crypto,
  invitation: Invitation,
): Promise<string> {
  const code = newLinkCode(crypto);
  const body = await sealInvitation(crypto, code, invitation);
  requireStored(await api.send({ method: 'PUT', path: pathOf(code), body }));
  return code;
}

/** True once the link code has been used or has expired. */
export async function isLinkCodeSpent(api: Api, code: string): Promise<boolean> {
  const { body } = await api.send({ method: 'GET', path: pathOf(code) });
  return v.is(pairingStateSchema, body) && !body.isWaiting;
}

/** Fetches what the typed or scanned code stands for. That uses up a link code. */
export async function claimInvitation(api: Api, text: string): Promise<Claim | CodeProblem> {
  const code = parseCode(text);
  if (!code) return 'malformed';

  const isRescue = isRescueCode(code);
  const response = await api.send({ method: isRescue ? 'GET' : 'DELETE', path: pathOf(code) });
  if (isRefusal(response, 404)) return isRescue ? 'unknownRescueCode' : 'gone';
  if (!v.is(rescueRecordSchema, response.body)) throw new SyncUnavailableError();

  const { key, associatedData } = keysOfCode(code);
  const { nonce, ciphertext } = response.body;
  const sealed = { nonce: base64.decode(nonce), ciphertext: base64.decode(ciphertext) };
  const plaintext = await decrypt(key, sealed, associatedData);
  if (!plaintext && isRescue) return 'unknownRescueCode';
  if (!plaintext) throw new SyncUnavailableError();
  const invitation = parseJsonBytes(invitationSchema, plaintext);
  return invitation ? { ...invitation, code, isRescue } : 'unreadable';
}

function pathOf(code: string): string {
  return `/${isRescueCode(code) ? 'rescues' : 'pairings'}/${keysOfCode(code).id}`;
}
