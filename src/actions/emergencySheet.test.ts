import { changePassword } from './changePassword';
import { cutOffOtherDevices } from './cutOff';
import { noteSheetKept, sheetStandingOf } from './emergencySheet';
import { backedUpVault, turnOn } from '../../test/autoBackups';
import { BACKUP_PASSWORD } from '../../test/backups';
import { syncedPhone } from '../../test/devices';
import { openVault, PASSWORD } from '../../test/stores';

it('is out of date once the master password has changed', async () => {
  const app = await openVault();
  await noteSheetKept(app);

  await changePassword(app, PASSWORD, 'thistle compass orchard');

  expect(sheetStandingOf(app)).toBe('outdated');
});

it('stays right after a cut-off that keeps the password', async () => {
  const { phone } = await syncedPhone();
  await noteSheetKept(phone);

  await cutOffOtherDevices(phone, PASSWORD);

  expect(sheetStandingOf(phone)).toBe('kept');
});

it.each([
  ['is out of date', 'a new folder', () => ({}), 'backupsChanged'],
  [
    'is out of date',
    'a separate password',
    (folder) => ({ folder, password: BACKUP_PASSWORD }),
    'backupsChanged',
  ],
  ['stays right', 'the same folder and password', (folder) => ({ folder }), 'kept'],
])('%s once backups are set up with %s', async (_result, _choice, choose, standing) => {
  const { app, folder } = await backedUpVault();
  await noteSheetKept(app);

  await turnOn(app, choose(folder));

  expect(sheetStandingOf(app)).toBe(standing);
});
