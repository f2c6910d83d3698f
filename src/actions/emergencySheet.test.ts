import { changePassword } from './changePassword';
import { cutOffOtherDevices } from './cutOff';
import { noteSheetKept, sheetStandingOf } from './emergencySheet';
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
