import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, base64urlnopad } from '@scure/base';
import * as v from 'valibot';

import { decodeSealed, encodeSealed } from './blobs';
import { isRefusal, requireStored, SyncUnavailableError } from './connection';
import { bytesOfLinkCode, newLinkCode, parseLinkCode } from './linkCode';
import { pairingSchema, vaultIdSchema } from './wire';
import { parseJsonBytes, toJsonBytes } from '../lib/json';
import { decrypt, encrypt, KEY_BYTES } from '../security/aes';
import type { VaultKey } from '../security/vaultKey';
import { vaultMetaSchema, type VaultKeys } from '../security/vaultMeta';
import type { Api } from '../services/api';
import type { Crypto } from '../services/crypto';
import { openValue, sealValue } from '../vault/storage/slots';

const ASSOCIATED_DATA = 'pairing|1';

const invitationSchema = v.object({
  meta: vaultMetaSchema,
  sealedVaultId: v.pipe(v.string(), v.base64()),
});

/** What a link code fetches. Without the master password it opens nothing. */
export type Invitation = v.InferOutput<typeof invitationSchema>;

export type CodeProblem = 'malformed' | 'gone' | 'unreadable';

export async function invitationTo({ key, meta }: VaultKeys, vaultId: string): Promise<Invitation> {
  const { bytes } = await sealValue(key, 'vaultId', vaultId);
  return { meta, sealedVaultId: base64.encode(bytes) };
}

export async function vaultIdIn({ sealedVaultId }: Invitation, key: VaultKey): Promise<string> {
  const vaultId = await openValue(key, { name: 'vaultId', bytes: base64.decode(sealedVaultId) });
  if (!v.is(vaultIdSchema, vaultId)) throw new Error('The invitation holds no vault ID');
  return vaultId;
}

/** Leaves the invitation on the server, and gives the one-time code that fetches it. */
export async function postInvitation(
  api: Api,
  crypto: Crypto,
  invitation: Invitation,
): Promise<string> {
  const code = newLinkCode(crypto);
  const { path, key } = pairingOf(code);
  const body = encodeSealed(await encrypt(crypto, key, toJsonBytes(invitation), ASSOCIATED_DATA));
  requireStored(await api.send({ method: 'PUT', path, body }));
  return code;
}

/** Uses up the code that was typed or scanned. */
export async function claimInvitation(api: Api, text: string): Promise<Invitation | CodeProblem> {
  const code = parseLinkCode(text);
  if (!code) return 'malformed';

  const { path, key } = pairingOf(code);
  const response = await api.send({ method: 'DELETE', path });
  if (isRefusal(response, 404)) return 'gone';
  if (!v.is(pairingSchema, response.body)) throw new SyncUnavailableError();

  const plaintext = await decrypt(key, decodeSealed(response.body), ASSOCIATED_DATA);
  if (!plaintext) throw new SyncUnavailableError();
  return parseJsonBytes(invitationSchema, plaintext) ?? 'unreadable';
}

/** The server sees the ID in the path, and cannot work out the key from it. */
function pairingOf(code: string): { path: string; key: Uint8Array } {
  const derive = (info: string): Uint8Array =>
    hkdf(sha256, bytesOfLinkCode(code), undefined, utf8ToBytes(info), KEY_BYTES);
  const id = base64urlnopad.encode(derive('pairingId|1'));
  return { path: `/pairings/${id}`, key: derive('pairingKey|1') };
}
