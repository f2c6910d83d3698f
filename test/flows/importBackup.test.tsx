import { screen } from '@testing-library/react-native';

import { createRestoredVault, exportWithMasterPassword, openBackupFile } from './backupSteps';
import { launchAndUnlock, launchApp, openApp, phoneWithVault, stayAway } from '../app';
import { queueBackup } from '../backups';
import { makeEntry, makeField, manyEntries, pinEntry } from '../entries';
import { createPhone } from '../phone';
import { quickCrypto } from '../phone/crypto';
import { PASSWORD } from '../stores';
import { openSetting, tap, type } from '../user';

const bike = pinEntry('Bike lock', '0042');
const safe = pinEntry('Safe', '7310');

/** Ends on the Import screen, with a backup ready to be picked. */
async function startImport({ inVault = [], inBackup = [] }) {
  const phone = await phoneWithVault({ entries: inVault });
  await queueBackup(phone, inBackup);
  await launchAndUnlock(phone);
  await openSetting('Import backup');
  return phone;
}

async function shareAndQueue(phone) {
  await tap('Share or save');
  await tap('Yes, it’s saved');
  await tap('Done');
  const [{ name, bytes }] = phone.files.shared;
  phone.files.queuePick(name, bytes);
}

async function deleteVault() {
  await openSetting('Delete vault');
  await type('Master password', PASSWORD);
  await tap('Delete');
}

async function restoreFromWelcome() {
  await tap('Restore from backup');
  await openBackupFile(PASSWORD);
  await createRestoredVault();
  await tap('Not now');
  await tap('Open vault');
}

it('acceptance check 8: export, delete the vault and import bring back three entries with their labels', async () => {
  const labels = { Shed: 'Padlock code', Boat: 'Mooring number', Gym: 'Locker' };
  const entries = Object.entries(labels).map(([title, label]) =>
    makeEntry({ title, fields: [makeField({ label })] }),
  );
  const phone = await openApp({ entries });

  await exportWithMasterPassword();
  await shareAndQueue(phone);
  await deleteVault();
  await restoreFromWelcome();

  expect(screen.getByText('3 entries')).toBeVisible();
  for (const [title, label] of Object.entries(labels)) {
    await tap(new RegExp(title));
    expect(screen.getByText(label)).toBeVisible();
    await tap('Back');
  }
});

it('acceptance check 9: a wrong backup password is named and changes nothing', async () => {
  const phone = await startImport({ inVault: [bike], inBackup: [safe] });
  const before = phone.database.bytes();

  await openBackupFile('not the password');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong backup password');
  expect(phone.database.bytes()).toEqual(before);
});

it('exports and imports on Android with auto-lock on "immediately"', async () => {
  const phone = await openApp({
    platform: 'android',
    entries: [bike],
    settings: { autoLockSeconds: 0 },
  });

  await exportWithMasterPassword();
  await tap('Save to folder');
  await tap('Share or save');
  await tap('Done');
  phone.files.queuePick('backup.json', phone.files.saved[0].bytes);
  await openSetting('Import backup');
  await openBackupFile(PASSWORD);
  await tap('Merge');

  expect(screen.getByRole('heading', { name: 'Import finished' })).toBeVisible();
});

it('refuses a file that is not a backup before asking for a password', async () => {
  const phone = await openApp();
  phone.files.queuePick('notes.txt', 'Buy milk');
  await openSetting('Import backup');

  await tap('Choose file');

  expect(screen.getByRole('alert')).toHaveTextContent('Not a valid backup file');
});

it('previews the date and how many entries are new, the same and different', async () => {
  const inBackup = [...manyEntries(2), bike, { ...safe, title: 'Old safe' }];
  await startImport({ inVault: [bike, safe], inBackup });

  await openBackupFile();

  expect(screen.root).toHaveTextContent(/Backup of Mar 1\d, 2026.*4 entriesNew2Same1Different1/);
});

it('shows the merged entries in the list', async () => {
  await startImport({ inVault: [bike], inBackup: [safe] });
  await openBackupFile();

  await tap('Merge');
  await tap('Open vault');

  expect(screen.getAllByText(/^(Bike lock|Safe)$/)).toHaveLength(2);
});

it('comes back from the paywall to the preview of a blocked merge', async () => {
  await startImport({ inVault: [bike], inBackup: manyEntries(5) });
  await openBackupFile();

  await tap('Merge');
  await screen.findByRole('button', { name: 'Restore purchases' });
  await tap('Close');

  expect(screen.getByText('5 entries')).toBeVisible();
});

it('says what Replace removes and overwrites, a lost star included', async () => {
  await startImport({
    inVault: [{ ...bike, favorite: true }, ...manyEntries(2)],
    inBackup: [bike],
  });
  await openBackupFile();

  await tap('Replace');

  expect(screen.getByLabelText('Replace your vault?')).toHaveTextContent(
    /Linked devices change too.*Overwritten1Removed2/,
  );
});

it('changes nothing when Replace is cancelled', async () => {
  const phone = await startImport({ inVault: [bike], inBackup: [safe] });
  const before = phone.database.bytes();
  await openBackupFile();

  await tap('Replace');
  await tap('Cancel');

  expect(phone.database.bytes()).toEqual(before);
});

it('leaves only the backup’s entries once Replace is confirmed', async () => {
  await startImport({ inVault: [bike], inBackup: [safe] });
  await openBackupFile();

  await tap('Replace');
  await tap('Yes, replace');
  await tap('Open vault');

  expect(screen.getByText(/^(Bike lock|Safe)$/)).toHaveTextContent('Safe');
});

it('asks for the backup’s password again when a restore was left for a minute', async () => {
  jest.useRealTimers();
  const phone = createPhone({ crypto: quickCrypto });
  await queueBackup(phone, [bike]);
  await launchApp(phone);
  await tap('Restore from backup');
  await openBackupFile();
  await tap('Continue');

  await stayAway(phone, 60);

  expect(screen.getByLabelText('Backup password')).toHaveDisplayValue('');
});
