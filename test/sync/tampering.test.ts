import { changePassword } from '../../src/actions/changePassword';
import { toJsonBytes } from '../../src/lib/json';
import { toBlob } from '../../src/sync/blobs';
import { VAULT_META_BLOB_ID } from '../../src/sync/wire';
import { readEntryRow } from '../../src/vault/storage/entryRows';
import { associatedDataOf } from '../../src/vault/storage/sealedEntry';
import {
  blobOf,
  edit,
  linkedPair,
  reopenDevice,
  sortedTitles,
  syncedPhone,
  syncInTurn,
  whileOffline,
} from '../devices';
import { pinEntry } from '../entries';
import { quickCrypto } from '../phone/crypto';
import { PASSWORD } from '../stores';

const safe = pinEntry('Safe', '4821');
const bike = pinEntry('Bike', '0077');

describe.each([
  [
    'alters a ciphertext',
    ({ current }) => ({ ...current, ciphertext: `AAAA${current.ciphertext}` }),
  ],
  ['alters a nonce', ({ current, other }) => ({ ...current, nonce: other.nonce })],
  ['raises a revision', ({ current }) => ({ ...current, revision: 99 })],
  ['moves a time', ({ current }) => ({ ...current, updatedAt: '2099-01-01T00:00:00.000Z' })],
  ['forges a tombstone', ({ current }) => ({ ...current, deleted: true })],
  ['swaps in another entry', ({ other }) => ({ ...other, id: safe.id })],
  ['swaps in the VaultMeta', ({ meta }) => ({ ...meta, id: safe.id })],
  ['replays an old version', ({ old }) => old],
  ['replays an old version as a newer one', ({ old }) => ({ ...old, revision: 99 })],
])('a server that %s', (_, forge) => {
  async function afterTampering() {
    const { server, phone } = await syncedPhone({ entries: [safe, bike] });
    const old = blobOf(server, safe.id);
    await edit(phone, safe.id, { title: 'New safe' });
    const [current, other, meta] = [safe.id, bike.id, VAULT_META_BLOB_ID].map((id) =>
      blobOf(server, id),
    );
    server.overwriteBlob(forge({ old, current, other, meta }));
    return { server, phone, current };
  }

  it('changes no local entry', async () => {
    const { phone } = await afterTampering();
    const { entries } = phone.vault.getState();

    await syncInTurn(phone);

    expect((await reopenDevice(phone)).vault.getState().entries).toEqual(entries);
  });

  it('is sent the true blob again', async () => {
    const { server, phone, current } = await afterTampering();

    await syncInTurn(phone);

    expect(blobOf(server, safe.id)).toEqual(current);
  });
});

it('counts a blob that does not decrypt', async () => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  server.overwriteBlob({ ...blobOf(server, safe.id), deleted: true });

  await syncInTurn(phone);

  expect(phone.sync.getState().lastReport.damaged).toBe(1);
});

it('does not bring a deleted entry back for a replayed blob', async () => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  const old = blobOf(server, safe.id);
  await phone.vault.remove(safe.id);
  await phone.sync.whenIdle();

  server.overwriteBlob(old);
  await syncInTurn(phone);

  expect(sortedTitles(phone)).toEqual([]);
});

it('does not ask for an old password whose VaultMeta is replayed', async () => {
  const { server, phone } = await syncedPhone();
  const old = blobOf(server, VAULT_META_BLOB_ID);
  await changePassword(phone, PASSWORD, 'a newer password');
  await phone.sync.whenIdle();

  server.overwriteBlob({ ...old, revision: 99 });
  await syncInTurn(phone);

  expect(phone.sync.getState().newerMeta).toBeNull();
  expect(blobOf(server, VAULT_META_BLOB_ID).revision).toBe(1);
});

it("stores a pulled entry with the server's own bytes", async () => {
  const { server, tablet } = await linkedPair([safe]);

  expect(toBlob(quickCrypto, await readEntryRow(tablet.phone.database, safe.id))).toEqual(
    blobOf(server, safe.id),
  );
});

describe.each([
  ['has a shape from a later release', { entry: { ...safe, fields: {} }, edits: {} }],
  ['disagrees with its header', { entry: { ...safe, id: bike.id }, edits: {} }],
  ['has no edits', { entry: safe }],
])('an entry that decrypts but %s', (_, version) => {
  async function afterPullingIt() {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    const sealed = await phone.session
      .vault()
      .key.seal(toJsonBytes(version), associatedDataOf(safe));
    const blob = toBlob(quickCrypto, { ...safe, ...sealed });
    server.overwriteBlob(blob);
    await syncInTurn(phone);
    return { server, phone, blob };
  }

  it('is counted and not stored', async () => {
    const { phone } = await afterPullingIt();

    expect(phone.sync.getState().unreadable).toBe(1);
    expect(phone.vault.getState().entries).toEqual([safe]);
  });

  it('is not overwritten after a restart, an edit and "Sync now"', async () => {
    const { server, phone, blob } = await afterPullingIt();

    const restarted = await reopenDevice(phone);
    await edit(restarted, safe.id, { title: 'Edited' });
    await restarted.sync.syncNow();

    expect(blobOf(server, safe.id)).toEqual(blob);
  });
});

describe('a row that is damaged on this device', () => {
  async function afterDamage() {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    await syncInTurn(phone);
    const goodBlob = blobOf(server, safe.id);
    await whileOffline([phone], () => edit(phone, safe.id, { title: 'Unsynced' }));
    await phone.phone.database.run("UPDATE entries SET ciphertext = x'00'");
    return { server, phone: await reopenDevice(phone), goodBlob };
  }

  it('is not pushed', async () => {
    const { server, goodBlob } = await afterDamage();

    expect(blobOf(server, safe.id)).toEqual(goodBlob);
  });

  it('is healed by "Sync now"', async () => {
    const { phone } = await afterDamage();

    await phone.sync.syncNow();

    expect(phone.vault.getState()).toMatchObject({ entries: [safe], damagedIds: [] });
  });

  it('keeps its synced copy when a backup is imported over it', async () => {
    const { phone } = await afterDamage();

    await phone.vault.change((transaction) => transaction.save({ ...safe, title: 'Backup' }));
    await phone.sync.whenIdle();

    expect(sortedTitles(phone)).toEqual(['Backup (conflict)', 'Safe']);
  });
});
