import { screen } from '@testing-library/react-native';

import { exportWithMasterPassword, openBackupFile } from './backupSteps';
import { launchAndUnlock, LOCKS_AT_ONCE, openApp, phoneWithVault } from '../app';
import { BACKUP_PASSWORD, damage, EXPORTED_AT } from '../backups';
import { pinEntry } from '../entries';
import { PASSWORD } from '../stores';
import { openSetting, showSetting, tap, type } from '../user';

const bike = pinEntry('Bike lock', '0042');
const overdue = {
  lastExportAt: EXPORTED_AT,
  backupAwaitedSince: EXPORTED_AT,
  changesSinceExport: 3,
};

async function chooseSeparatePassword(password = BACKUP_PASSWORD) {
  await openSetting('Export backup');
  await tap('Use a separate password', 'switch');
  await type('Backup password', password);
  await type('Confirm password', password);
}

describe('exporting', () => {
  it('refuses a wrong master password', async () => {
    await openApp();
    await openSetting('Export backup');

    await type('Master password', 'not the password');
    await tap('Export');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong master password');
  });

  it('holds a separate password to ten characters', async () => {
    await openApp();
    await chooseSeparatePassword('short');
    await type('Master password', PASSWORD);

    await tap('Export');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 10 characters.');
  });

  it('lets someone who forgot the master password export under a new one', async () => {
    const phone = await openApp({ entries: [bike], withBiometrics: true });
    await chooseSeparatePassword();
    await tap('Confirm with biometrics instead');
    const [{ name, bytes }] = phone.files.cache;
    phone.files.queuePick(name, bytes);
    await tap('Back');

    await openSetting('Import backup');
    await openBackupFile();

    expect(screen.getByText('1 entry')).toBeVisible();
  });

  it('says so when the biometric check is not passed', async () => {
    const phone = await openApp({ withBiometrics: true });
    await chooseSeparatePassword();
    phone.biometrics.outcome = 'cancel';

    await tap('Confirm with biometrics instead');

    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t confirm/);
  });

  it('says that a damaged entry is not in the file', async () => {
    const phone = await phoneWithVault({ entries: [bike] });
    await damage(phone, bike);
    await launchAndUnlock(phone);

    await exportWithMasterPassword();

    expect(screen.getByText(/1 damaged entry is left out/)).toBeVisible();
  });

  it('says so when the file cannot be written', async () => {
    const phone = await openApp();
    await openSetting('Export backup');
    await type('Master password', PASSWORD);
    phone.faults.fillDisk();

    await tap('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be made/);
  });
});

describe('backup health', () => {
  it('shows the last backup and the changes since', async () => {
    await openApp({ settings: overdue });

    await showSetting('Backup');

    expect(screen.getByText(/Last backup: March 1\d, 2026\s3 changes aren’t/)).toBeVisible();
  });

  it.each([
    ['Yes, it’s saved', /No changes since then/],
    ['Not yet', 'No backup yet'],
  ])('goes by the answer "%s" after a share', async (answer, health) => {
    await openApp();
    await exportWithMasterPassword();
    await tap('Share or save');

    await tap(answer);
    await tap('Back');
    await showSetting('Backup');

    expect(screen.getByText(health)).toBeVisible();
  });

  it('counts "Save to folder" on Android without asking', async () => {
    await openApp({ platform: 'android' });
    await exportWithMasterPassword();

    await tap('Save to folder');

    expect(screen.getByText(/^Backup saved/)).toBeVisible();
  });

  it('reminds of changes that have waited two weeks', async () => {
    await openApp({ settings: overdue });

    expect(await screen.findByText('3 changes aren’t backed up')).toBeVisible();
  });

  it('lets the reminder be dismissed', async () => {
    await openApp({ settings: overdue });

    await tap('Ask again in two weeks');

    expect(screen.queryByText('3 changes aren’t backed up')).toBeNull();
  });
});

describe('the emergency sheet', () => {
  async function printFrom(options) {
    const phone = await openApp(options);
    await openSetting('Emergency sheet');
    await tap('Print');
    return phone.printer.printed;
  }

  it('is the same page whatever the vault holds', async () => {
    const [ofEmptyVault] = await printFrom({});

    expect(ofEmptyVault).toContain('<h1>Emergency sheet</h1>');
    expect(await printFrom({ entries: [bike] })).toEqual([ofEmptyVault]);
  });

  it('does not lock the vault under the print dialog', async () => {
    await printFrom(LOCKS_AT_ONCE);
    expect(screen.getByRole('button', { name: 'Print' })).toBeVisible();
  });
});
