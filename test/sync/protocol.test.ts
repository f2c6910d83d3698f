import { base32crockford } from '@scure/base';
import { createDecipheriv, hkdfSync, pbkdf2Sync } from 'node:crypto';

import { offerLink } from '../../src/actions/offerLink';
import { syncedPhone } from '../devices';
import { pinEntry } from '../entries';
import { nodeCrypto } from '../phone/crypto';
import { PASSWORD } from '../stores';

// A second client, written from docs/sync-protocol.md with none of the app's code.

const bytesOf = (base64) => Buffer.from(base64, 'base64');

function open(key, joined, associatedData) {
  const decipher = createDecipheriv('aes-256-gcm', key, joined.subarray(0, 12));
  decipher.setAAD(Buffer.from(associatedData)).setAuthTag(joined.subarray(-16));
  return Buffer.concat([decipher.update(joined.subarray(12, -16)), decipher.final()]);
}

function openJson(key, { nonce, ciphertext }, associatedData) {
  return JSON.parse(
    open(key, Buffer.concat([bytesOf(nonce), bytesOf(ciphertext)]), associatedData),
  );
}

async function linkAndPull(api, code, { method, name }) {
  const derive = (info) =>
    Buffer.from(hkdfSync('sha256', base32crockford.decode(code), '', info, 32));
  const path = `/${name}s/${derive(`${name}Id|1`).toString('base64url')}`;
  const { body } = await api.send({ method, path });
  const { meta, sealedVaultId } = openJson(derive(`${name}Key|1`), body, `${name}|1`);

  const passwordKey = pbkdf2Sync(PASSWORD, bytesOf(meta.salt), meta.iterations, 32, 'sha256');
  const vaultKey = open(passwordKey, bytesOf(meta.wrappedKey), '');
  const vaultId = JSON.parse(open(vaultKey, bytesOf(sealedVaultId), 'vaultId|1'));

  const headers = { authorization: `Bearer ${vaultId}` };
  const page = await api.send({ method: 'GET', path: '/blobs', headers });
  return page.body.map((blob) => {
    const { id, revision, updatedAt, deleted } = blob;
    const header = `entry|1|${id}|${revision}|${updatedAt}|${deleted}`;
    return openJson(vaultKey, blob, id === 'vault-meta-0000000000' ? 'meta|1' : header);
  });
}

it('lets a client that follows the documented protocol read the vault', async () => {
  const entry = pinEntry('Safe', '4821');
  const { server, phone } = await syncedPhone({ entries: [entry], crypto: nodeCrypto });
  const { code } = await offerLink(phone);

  const plaintexts = await linkAndPull(server.api, code, { method: 'DELETE', name: 'pairing' });

  const edits = { [phone.session.vault().deviceId.current()]: 1 };
  expect(plaintexts).toEqual([{ entry, edits }, phone.session.meta()]);
});

it('lets that client work out the rescue code, and read the vault with it', async () => {
  const entry = pinEntry('Safe', '4821');
  const { server, phone } = await syncedPhone({ entries: [entry], crypto: nodeCrypto });
  const { key, vaultId } = await phone.sync.openClient();
  const bytes = hkdfSync('sha256', key.bytes(), vaultId, 'rescueCode|1', 20);
  const code = base32crockford.encode(new Uint8Array(bytes));

  const plaintexts = await linkAndPull(server.api, code, { method: 'GET', name: 'rescue' });

  expect(plaintexts).toMatchObject([{ entry }, phone.session.meta()]);
});
