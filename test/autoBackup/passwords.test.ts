import { removeBackupsUnderOldPasswords } from '../../src/actions/autoBackup';
import { backupStandingOf } from '../../src/actions/backupHealth';
import {
  adoptPassword,
  changePassword,
  changePasswordAndCutOff,
} from '../../src/actions/changePassword';
import { cutOffOtherDevices } from '../../src/actions/cutOff';
import { repairVault } from '../../src/actions/repair';
import { turnOnSync } from '../../src/actions/sync';
import { addAndWait, backedUpVault, DAY, goodBackups, soon, turnOn } from '../autoBackups';
import { BACKUP_PASSWORD } from '../backups';
import { reopenAndCheck, zeroRootPage } from '../damage';
import { linkedPair, linkTo, deviceWithVault, syncInTurn } from '../devices';
import { pinEntry } from '../entries';
import { PASSWORD } from '../stores';

const NEW_PASSWORD = 'a newer master password';

const CHANGES = {
  'a change': ({ phone }) => changePassword(phone, PASSWORD, NEW_PASSWORD),
  'a change with a cut-off': ({ phone }) => changePasswordAndCutOff(phone, PASSWORD, NEW_PASSWORD),
  async 'adopting another device’s password'({ phone, tablet }) {
    await changePassword(tablet, PASSWORD, NEW_PASSWORD);
    await syncInTurn(tablet, phone);
    await adoptPassword(phone, phone.sync.getState().newerMeta, NEW_PASSWORD);
  },
  async 'linking to another vault'({ phone, server }) {
    const host = await deviceWithVault(server);
    await turnOnSync(host);
    await changePassword(host, PASSWORD, NEW_PASSWORD);
    await linkTo(host, phone, NEW_PASSWORD);
  },
};

async function folderAfter(change, password) {
  const devices = await linkedPair([pinEntry('Safe', '4821')]);
  const folder = await turnOn(devices.phone, { password });
  await change(devices);
  await devices.phone.sync.whenIdle();
  await soon(devices.phone);
  return { folder, app: devices.phone };
}

describe.each(Object.entries(CHANGES))('after %s', (_, change) => {
  it('the new master password opens a backup', async () => {
    const { folder } = await folderAfter(change, PASSWORD);
    expect(await goodBackups(folder, NEW_PASSWORD)).toEqual([['Safe']]);
  });

  it('the backup counts as current', async () => {
    const { app } = await folderAfter(change, PASSWORD);
    expect(backupStandingOf(app)).toBe('current');
  });

  it('a separate password stays', async () => {
    const { app, folder } = await folderAfter(change, BACKUP_PASSWORD);
    await addAndWait(app, 'Bike');
    expect(await goodBackups(folder, BACKUP_PASSWORD)).toEqual([['Bike', 'Safe']]);
  });
});

it('has a backup under the new password when a lock follows the change at once', async () => {
  const { app, folder } = await backedUpVault();
  await changePassword(app, PASSWORD, NEW_PASSWORD);
  app.session.lock('user');
  expect(await goodBackups(folder, NEW_PASSWORD)).toEqual([['Safe']]);
});

it('takes a new vault key for no change of password', async () => {
  const { app } = await folderAfter(({ phone }) => cutOffOtherDevices(phone, PASSWORD), PASSWORD);
  app.phone.clock.advance(DAY);
  await addAndWait(app, 'Bike');
  expect(app.autoBackup.getState()).toMatchObject({
    last: { entryCount: 2 },
    lastUnderOldPassword: null,
  });
});

it('goes on after a repair', async () => {
  const { app, folder } = await backedUpVault();
  await zeroRootPage(app.phone, 'keptVersions');
  const damaged = await reopenAndCheck(app);

  await repairVault(damaged);
  await addAndWait(damaged, 'Bike');

  expect(await goodBackups(folder)).toEqual([['Bike', 'Safe']]);
});

describe('backups under the old password', () => {
  async function changedNextDay() {
    const { app, folder } = await backedUpVault();
    app.phone.clock.advance(DAY);
    await changePassword(app, PASSWORD, NEW_PASSWORD);
    await soon(app);
    return { app, folder };
  }

  it('stay until the user deletes them', async () => {
    const { app, folder } = await changedNextDay();
    expect(await goodBackups(folder)).toHaveLength(1);
    await removeBackupsUnderOldPasswords(app);
    expect(await goodBackups(folder)).toHaveLength(0);
  });

  it('stay when no new one can be written', async () => {
    const { app, folder } = await changedNextDay();
    folder.problem = 'full';
    await removeBackupsUnderOldPasswords(app);
    expect(await goodBackups(folder)).toHaveLength(1);
  });
});
