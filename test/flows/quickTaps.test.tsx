import { fireEvent, screen } from '@testing-library/react-native';

import { openBackupFile } from './backupSteps';
import { passport, tileLabels } from './fileSteps';
import { offerLink } from '../../src/actions/offerLink';
import { launchApp, openApp, openEntry, phoneWithVault, unlock } from '../app';
import { queueBackup } from '../backups';
import { newDevice, syncedPhone } from '../devices';
import { makeEntry, pinEntry, roleField } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD } from '../stores';
import { openSyncScreen } from '../sync/screens';
import { openSetting, settle, tap, type, wait } from '../user';

const safe = pinEntry('Safe', '4821');

beforeEach(() => jest.useRealTimers());

/** Unlike `tap`, it does not wait for a guarded button. */
async function tapAtOnce(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

describe('the second half of a double tap', () => {
  async function pickSheet() {
    const phone = await openApp();
    phone.files.queuePick('secrets.csv', 'Title,PIN\nBike lock,0042');
    await tap('Import from another app');
    await tap('Choose file');
  }

  it('does not import entries that the user has not seen', async () => {
    await pickSheet();
    await tap('Continue');

    await tapAtOnce('Import 1 entry');

    expect(screen.getByRole('checkbox', { name: 'Bike lock' })).toBeVisible();
  });

  it('does not skip the receipt of an import', async () => {
    await pickSheet();
    await tap('Continue');
    await tap('Import 1 entry');

    await tapAtOnce('Open vault');

    expect(screen.getByText('Import finished')).toBeVisible();
  });

  it('does not say that the rescue code was kept', async () => {
    await openApp({ api: createFakeSyncServer().api, isPro: true });
    await openSetting('Sync this vault', 'switch');
    await tap('No, this is the first');

    await tapAtOnce('I have kept it');

    expect(screen.getByRole('button', { name: 'Print' })).toBeVisible();
  });
});

describe('while earlier work is still running', () => {
  it('a second recovery code can be ticked', async () => {
    const fields = [roleField('recoveryCodes', '1111 2222\n3333 4444\n5555 6666')];
    const phone = await openEntry(makeEntry({ category: 'recoveryCodes', fields }));
    await tap('Show Recovery codes');
    const release = phone.faults.hold('sql.run');
    await tap('1111 2222', 'checkbox');

    await tap('3333 4444', 'checkbox');
    release();

    expect(await screen.findByText('1 of 3 left')).toBeVisible();
  });

  it('the camera stays open until its photo is stored', async () => {
    const phone = await openEntry(passport);
    await tap('Add a photo or file');
    await tap('Take a photo');
    await tap('Take the photo');
    const release = phone.faults.hold('sql.run');
    await tap('Use this photo');

    await tap('Cancel');
    release();

    await tap('Done');
    expect(tileLabels()).toEqual(['Front']);
  });

  it('going back from a backup that is opening gives the import up', async () => {
    const phone = await phoneWithVault();
    await queueBackup(phone, [safe]);
    await launchApp(phone);
    await unlock();
    await openSetting('Import backup');
    const release = phone.faults.hold('crypto.pbkdf2');
    await openBackupFile();

    await tap('Back');
    release();
    await wait(1);

    expect(screen.getByRole('button', { name: 'Import backup' })).toBeVisible();
  });

  it('linking cannot be left', async () => {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    const { code } = await offerLink(phone);
    const tablet = await launchApp((await newDevice(server)).phone);
    await tap('Get my vault with a code');
    await type('Link code or rescue code', code);
    await tap('Continue');
    await type('Master password', PASSWORD);
    tablet.faults.hold('crypto.pbkdf2');
    await tap('Link this device');

    await tap('Back');

    expect(screen.getByText('Enter your master password')).toBeVisible();
  });

  it('erasing the synced copy offers no Cancel that would not stop it', async () => {
    const { phone: device } = await syncedPhone({ entries: [safe], withBiometrics: true });
    await launchApp(device.phone);
    await openSyncScreen();
    await tap('Erase the synced copy');
    device.phone.faults.hold('api.send');

    await tap('Confirm with biometrics instead');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});
