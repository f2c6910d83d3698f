import { pairWithPhoto, passport, photo, syncFully } from './files';
import { exportBackup } from '../../src/actions/exportBackup';
import { eraseSyncedCopy } from '../../src/actions/sync';
import { FileNotSavedError } from '../../src/sync/fileTransfers';
import { reopenDevice } from '../devices';
import { attach, opensAs, refuseReads } from '../files';
import { PASSWORD } from '../stores';

async function withReadError() {
  const pair = await pairWithPhoto();
  const allowReads = refuseReads(pair.phone.phone, pair.file);
  return { ...pair, allowReads, phone: await reopenDevice(pair.phone) };
}

it('exports a backup that names the file as lacking', async () => {
  const { phone } = await withReadError();

  const backup = await exportBackup(phone, { password: PASSWORD }, PASSWORD);

  expect(backup.lackingFiles).toHaveLength(1);
});

it('still sends other files', async () => {
  const { server, phone } = await withReadError();

  const { file } = await attach(phone, passport);
  await syncFully(phone);

  expect(server.files().has(file.id)).toBe(true);
});

it('still downloads other files', async () => {
  const { phone, tablet } = await withReadError();
  await syncFully(tablet);

  const { file } = await attach(tablet, passport, photo);
  await syncFully(tablet, phone);

  expect(await opensAs(phone, file, photo)).toBe(true);
});

it('does not erase the synced copy, which may be the only one that can be read', async () => {
  const { phone } = await withReadError();

  await expect(eraseSyncedCopy(phone, { password: PASSWORD })).rejects.toThrow(FileNotSavedError);
});

it('opens the file again once the disk reads it', async () => {
  const { allowReads, phone, file } = await withReadError();
  await syncFully(phone);

  allowReads();

  expect(await opensAs(phone, file, photo)).toBe(true);
});
