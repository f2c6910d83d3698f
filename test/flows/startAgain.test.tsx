import { fireEvent, screen } from '@testing-library/react-native';

import { createRestoredVault, openBackupFile, saveUnderNewPassword } from './backupSteps';
import { launchApp, phoneWithVault, unlock } from '../app';
import { damage } from '../backups';
import { pinEntry } from '../entries';
import { NEW_PASSWORD } from '../startingAgain';
import { tap } from '../user';

const bike = pinEntry('Bike lock', '7310');
const safe = pinEntry('Hotel safe', '4821');

afterEach(() => jest.restoreAllMocks());

function forgottenPhone(options = {}) {
  return phoneWithVault({ entries: [bike, safe], withBiometrics: true, ...options });
}

/** Ends on the Unlock screen, and gives the folder that the user will pick. */
async function launchLocked(phone) {
  phone.biometrics.outcome = 'cancel';
  await launchApp(phone);
  phone.biometrics.outcome = 'success';
  return phone.folders.queuePick();
}

async function reachReceipt(options?) {
  const phone = await forgottenPhone(options);
  await launchLocked(phone);
  await saveUnderNewPassword();
  await tap('Erase and restore');
  await screen.findByText('Your vault is ready');
  return phone;
}

it('takes at most ten taps from "Forgot password?" to the open vault', async () => {
  // Android's picker asks "Use this folder", and then "Allow".
  const tapsInPicker = 2;
  const buttons = jest.spyOn(fireEvent, 'press');
  const fields = jest.spyOn(fireEvent, 'changeText');

  await reachReceipt();
  await tap('Open vault');

  expect(await screen.findByText('Bike lock')).toBeVisible();
  expect(buttons.mock.calls.length + fields.mock.calls.length + tapsInPicker).toBe(10);
});

it('lists on the receipt only what had been on', async () => {
  await reachReceipt({ settings: { sheetKeptForSalt: 'a salt' } });

  expect(screen.getByText('Biometric unlock')).toBeVisible();
  expect(screen.getByText('Emergency sheet')).toBeVisible();
  expect(screen.queryByText(/Sync|Automatic backups|reminders/)).toBeNull();
});

it('still shows the receipt after a kill', async () => {
  await launchApp(await reachReceipt());

  await unlock(NEW_PASSWORD);

  expect(await screen.findByText('Set up again in Settings')).toBeVisible();
});

it('says that nothing was erased when the folder is full', async () => {
  const folder = await launchLocked(await forgottenPhone());
  folder.problem = 'full';

  await saveUnderNewPassword();

  expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was erased/);
});

it('asks before it erases a vault with a damaged entry', async () => {
  const phone = await forgottenPhone();
  await damage(phone, safe);
  await launchLocked(phone);
  await saveUnderNewPassword();

  await tap('Erase and restore');

  expect(screen.getByText(/1 damaged entry is left out/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Restore the rest' })).toBeVisible();
});

it('leads on from the saved backup after a kill during the restore', async () => {
  const phone = await forgottenPhone();
  const folder = await launchLocked(phone);
  await saveUnderNewPassword();
  await screen.findByText('Your backup is saved');
  const release = phone.faults.hold('crypto.pbkdf2');
  await tap('Erase and restore');
  await screen.findByText('Copying from the backup…');
  phone.kill();
  release();

  await launchApp(phone);

  const [[name, bytes]] = folder.files;
  expect(screen.getByText(name)).toBeVisible();
  phone.files.queuePick(name, bytes);
  await tap('Restore from backup');
  await openBackupFile(NEW_PASSWORD);
  await createRestoredVault();
  await tap('Open vault');
  expect(await screen.findByText('Bike lock')).toBeVisible();
});
