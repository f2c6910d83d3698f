import {
  detach,
  except,
  leaveNoRoomForFiles,
  pairWithPhoto,
  passport,
  photo,
  refusing,
  syncFully,
  syncWithoutFiles,
} from './files';
import { newBlob } from '../../server/test/samples';
import { toJsonBytes } from '../../src/lib/json';
import { toBlob } from '../../src/sync/blobs';
import { associatedDataOf } from '../../src/vault/storage/sealedEntry';
import { damage } from '../backups';
import { NETWORKS, reopenDevice, whileOffline } from '../devices';
import { editInEditor } from '../editing';
import { attach, opensAs } from '../files';

it.each([
  ['it is removed', ({ phone, field }) => detach(phone, passport, field)],
  ['its entry is deleted', ({ phone }) => phone.vault.remove(passport.id)],
])('deletes a file from the server once %s', async (_, remove) => {
  const pair = await pairWithPhoto();

  await remove(pair);
  await pair.phone.sync.whenIdle();

  expect(pair.server.files().size).toBe(0);
});

it('deletes the last file, though a restart came between', async () => {
  const { server, phone, field } = await pairWithPhoto();
  await whileOffline([phone], () => detach(phone, passport, field));

  await reopenDevice(phone);

  expect(server.files().size).toBe(0);
});

it("keeps a file that came between this device's pull and its listing", async () => {
  const { server, phone, tablet } = await pairWithPhoto();
  tablet.line.carry = except(/GET \/files$/, async (_, deliver) => {
    tablet.line.carry = NETWORKS.online;
    await attach(phone, passport);
    await phone.sync.whenIdle();
    return deliver();
  });

  await syncFully(tablet);

  expect(server.files().size).toBe(2);
});

it("keeps a file that the server's version of its entry still names", async () => {
  const { server, phone, field } = await pairWithPhoto();
  phone.line.carry = except(/PUT \/blobs/, refusing(507));

  await detach(phone, passport, field);
  await phone.sync.whenIdle();

  expect(server.files().size).toBe(1);
});

async function blobOfLaterRelease({ services, session }) {
  const header = newBlob();
  const sealed = await session.vault().key.seal(toJsonBytes({}), associatedDataOf(header));
  return toBlob(services.crypto, { ...header, ...sealed });
}

it.each([
  ['damaged', () => newBlob()],
  ['from a later release', blobOfLaterRelease],
])('keeps a file while any blob is %s', async (_, makeBlob) => {
  const { server, phone, field } = await pairWithPhoto();
  server.overwriteBlob(await makeBlob(phone));

  await detach(phone, passport, field);
  await phone.sync.whenIdle();

  expect(server.files().size).toBe(1);
});

it('keeps a file while any row is unreadable', async () => {
  const { server, phone } = await pairWithPhoto();
  await syncFully(phone);
  await damage(phone.phone, passport);

  const reopened = await reopenDevice(phone);

  expect(reopened.vault.getState().damagedIds).toEqual([passport.id]);
  expect(server.files().size).toBe(1);
});

it('sends a deleted file again when its entry is restored', async () => {
  const { phone, tablet, file } = await pairWithPhoto();
  await phone.vault.remove(passport.id);
  await syncFully(phone, tablet);

  await phone.history.restore((await phone.history.read(passport.id)).deletion);
  await syncFully(phone, tablet);

  expect(await opensAs(tablet, file, photo)).toBe(true);
});

it('sends a deleted file again when a conflict keeps the version that names it', async () => {
  const { phone, tablet, field, file } = await pairWithPhoto();
  await syncWithoutFiles(tablet);
  await whileOffline([tablet], () => editInEditor(tablet, passport.id, { pin: '1111' }));
  await detach(phone, passport, field);

  await syncFully(phone, tablet, phone, tablet);

  expect(await opensAs(tablet, file, photo)).toBe(true);
});

describe('a file whose entry is deleted before it has arrived', () => {
  async function deletedEarly() {
    const pair = await pairWithPhoto();
    pair.tablet.line.carry = except(/GET \/files\/./);
    await syncFully(pair.tablet);
    const removal = await pair.tablet.vault.remove(passport.id);
    await syncFully(pair.tablet);
    return { ...pair, removal };
  }

  it('stays on the server while it cannot be downloaded', async () => {
    const { server } = await deletedEarly();

    expect(server.files().size).toBe(1);
  });

  it('stays on the server while this device has no room for it', async () => {
    const { server, tablet } = await deletedEarly();
    tablet.line.carry = NETWORKS.online;
    leaveNoRoomForFiles(tablet);

    await syncFully(tablet);

    expect(server.files().size).toBe(1);
  });

  it('opens after Undo, though the server has let it go', async () => {
    const { server, tablet, file, removal } = await deletedEarly();
    tablet.line.carry = NETWORKS.online;
    await syncFully(tablet);
    expect(server.files().size).toBe(0);

    await tablet.vault.undo(removal);

    expect(await opensAs(tablet, file, photo)).toBe(true);
  });
});
