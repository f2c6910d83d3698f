import { saveCopyToFolder, shareCopy } from './sendCopy';
import { makeContent } from '../../test/files';
import { openVault } from '../../test/stores';
import { VaultLockedError } from '../security/vaultKey';

const content = makeContent('front.jpg', 90);

/** Interrupts once the copy has been created, and while it is being written. */
async function shareInterruptedBy(app, interrupt) {
  const finishWriting = app.phone.faults.hold('file.append');
  const sharing = shareCopy(app, 'Front', content);
  await new Promise(setImmediate);
  expect(app.phone.files.cache.size).toBe(1);
  interrupt();
  finishWriting();
  return sharing;
}

it('deletes the copy as soon as the share sheet closes', async () => {
  const app = await openVault({ platform: 'ios' });

  await shareCopy(app, 'Front', content);

  expect(app.phone.files.shared).toHaveLength(1);
  expect(app.phone.files.cache.size).toBe(0);
});

it('deletes the copy when no folder is picked', async () => {
  const app = await openVault({ platform: 'android' });
  app.phone.files.cancelFolderPicker = true;

  expect(await saveCopyToFolder(app, 'Front', content)).toBe(false);
  expect(app.phone.files.cache.size).toBe(0);
});

it('deletes a copy that the disk had no room to finish', async () => {
  const app = await openVault();

  await expect(shareInterruptedBy(app, app.phone.faults.fillDisk)).rejects.toThrow('full');

  expect(app.phone.files.cache.size).toBe(0);
});

it("stays unlocked under Android's share sheet", async () => {
  const app = await openVault({ platform: 'android' });
  await app.settings.update({ autoLockSeconds: 0 });

  await shareCopy(app, 'Front', content);

  expect(app.session.getState().phase).toBe('unlocked');
});

it('writes nothing after a lock', async () => {
  const app = await openVault();

  const sharing = shareCopy(app, 'Front', content);
  app.session.lock('user');

  await expect(sharing).rejects.toThrow(VaultLockedError);
  expect(app.phone.faults.writes).not.toContain('file.append');
});

it('neither shares nor keeps a copy that a lock overtook', async () => {
  const app = await openVault();

  await expect(shareInterruptedBy(app, () => app.session.lock('user'))).rejects.toThrow(
    'no longer in the cache',
  );

  expect([...app.phone.files.shared, ...app.phone.files.cache]).toEqual([]);
});
