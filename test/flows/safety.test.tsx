import { screen } from '@testing-library/react-native';

import { openBackupFile } from './backupSteps';
import { launchApp, openApp, unlock } from '../app';
import { turnOn } from '../autoBackups';
import { EXPORTED_AT, queueBackup } from '../backups';
import { syncedPhone } from '../devices';
import { manyEntries, pinEntry } from '../entries';
import { makeFolder } from '../phone/folders';
import { openVault, PASSWORD } from '../stores';
import { openAppOn } from '../sync/screens';
import { openSetting, openTab, tap, type } from '../user';

const bike = pinEntry('Bike lock', '7310');
const row = (name) => screen.getByRole('button', { name });

beforeEach(() => jest.useRealTimers());

async function keepSheet() {
  await openSetting('Emergency sheet');
  await tap('I have filled it in and put it away');
}

describe('"Am I safe?"', () => {
  it('leads a vault with no backup to automatic backups', async () => {
    await openApp({ entries: [bike] });

    await openSetting('Backup');

    expect(screen.getByRole('heading', { name: 'Automatic backups' })).toBeVisible();
  });

  it('is content with a current backup and a sheet, without sync', async () => {
    await openApp({ entries: [bike], settings: { lastExportAt: EXPORTED_AT } });

    await keepSheet();

    expect(screen.getByText('All is well')).toBeVisible();
  });

  it('asks for the rescue code of a synced vault', async () => {
    await openAppOn((await syncedPhone()).phone);

    await openTab('Settings');

    expect(row('Rescue code')).toHaveTextContent(/Not kept yet/);
  });

  it('does not take a print dialog for a kept sheet', async () => {
    await openApp();
    await openSetting('Emergency sheet');

    await tap('Print');
    await tap('Close');

    expect(await screen.findByText('Not filled in yet')).toBeVisible();
  });

  it('asks for a new sheet after a password change', async () => {
    await openApp();
    await keepSheet();

    await tap('Change master password');
    await type('Current password', PASSWORD);
    await type('New password', 'thistle compass orchard');
    await type('Confirm password', 'thistle compass orchard');
    await tap('Change password');

    await screen.findByText('Am I safe?');
    expect(row('Emergency sheet')).toHaveTextContent(/master password has changed/);
  });
});

describe('the first reminder', () => {
  it('does not come at two entries', async () => {
    await openApp({ entries: manyEntries(2) });

    expect(screen.queryByText(/has no backup/)).toBeNull();
  });

  it('leads to automatic backups at three', async () => {
    await openApp({ entries: manyEntries(3) });

    await tap('Set up backups');

    expect(screen.getByRole('heading', { name: 'Automatic backups' })).toBeVisible();
  });

  it('leaves it to automatic backups to report, once they are on', async () => {
    const app = await openVault({ entries: manyEntries(3) });
    const folder = makeFolder();
    await turnOn(app, { folder });
    folder.problem = 'gone';
    await app.settings.update({
      changesSinceExport: 3,
      backupAwaitedSince: '2020-01-01T00:00:00.000Z',
    });

    await openAppOn(app);

    await screen.findByRole('button', { name: 'Fix backups' });
    expect(screen.queryByRole('button', { name: 'Set up backups' })).toBeNull();
  });

  it('stays put off after a restart', async () => {
    const phone = await openApp({ entries: manyEntries(3) });
    await tap('Ask again in two weeks');

    await launchApp(phone);
    await unlock();

    await screen.findByRole('tab', { name: 'Vault' });
    expect(screen.queryByText(/has no backup/)).toBeNull();
  });
});

describe('"Check a backup"', () => {
  async function check(entries, password?) {
    const phone = await openApp({ entries: [bike] });
    await queueBackup(phone, entries);
    await openSetting('Check a backup');
    await openBackupFile(password);
  }

  it('names an entry that the backup lacks', async () => {
    await check([]);

    expect(await screen.findByText('Missing from the backup')).toBeVisible();
    expect(screen.getByText('Bike lock')).toBeVisible();
  });

  it('says beside a wrong password that the file may be damaged', async () => {
    await check([bike], 'not the password');

    expect(await screen.findByText('Wrong backup password')).toBeVisible();
    expect(screen.getByText(/may be damaged. Try another copy/)).toBeVisible();
  });
});
