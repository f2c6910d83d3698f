import {
  checkFilesFully,
  damageOnServer,
  fileStatusOf,
  pairWithPhoto,
  photo,
  syncFully,
} from './files';
import { damagePart, opensAs } from '../files';

const MINUTE = 60_000;

describe('a part that is damaged on a device', () => {
  it('heals at the next sync once a read has met it', async () => {
    const { phone, file } = await pairWithPhoto();
    await damagePart(phone.phone, file, 1);
    await phone.files.open(file);

    await syncFully(phone);

    expect(await opensAs(phone, file, photo)).toBe(true);
  });

  it('heals on "Check all files" although nothing has read it', async () => {
    const { phone, file } = await pairWithPhoto();
    await damagePart(phone.phone, file, 1);

    await checkFilesFully(phone);

    expect(await opensAs(phone, file, photo)).toBe(true);
  });

  it('is left out of an upload, which another device completes', async () => {
    const { server, phone, tablet, file } = await pairWithPhoto();
    await syncFully(tablet);
    await damagePart(phone.phone, file, 0);
    await damagePart(tablet.phone, file, 2);
    server.files().clear();

    await checkFilesFully(phone);
    await checkFilesFully(tablet);
    await syncFully(phone);

    expect(await opensAs(phone, file, photo)).toBe(true);
    expect(await opensAs(tablet, file, photo)).toBe(true);
  });
});

describe('a part that is damaged on the server', () => {
  it('counts as not arrived', async () => {
    const { server, tablet, file } = await pairWithPhoto();
    damageOnServer(server, file, 1);

    await syncFully(tablet);

    expect(fileStatusOf(tablet)).toMatchObject({ missingIds: [file.id], strandedIds: [file.id] });
  });

  it('heals on "Check all files" on a device that has the file', async () => {
    const { server, phone, tablet, file } = await pairWithPhoto();
    damageOnServer(server, file, 1);
    await syncFully(tablet);

    await checkFilesFully(phone);
    await syncFully(tablet);

    expect(await opensAs(tablet, file, photo)).toBe(true);
  });
});

it.each([
  ['a whole file', (files) => files.clear()],
  ['its first part', (files, { id }) => files.get(id).delete(0)],
  ['the end of a part', (files, { id }) => files.get(id).set(1, Buffer.alloc(100))],
])('notices within minutes that the server has lost %s, and sends it again', async (_, lose) => {
  const { server, phone, tablet, file } = await pairWithPhoto();
  lose(server.files(), file);

  phone.phone.timers.pass(10 * MINUTE);
  await phone.sync.whenIdle();
  await syncFully(tablet);

  expect(await opensAs(tablet, file, photo)).toBe(true);
});
