import { screen } from '@testing-library/react-native';

import { openBackupFile } from './backupSteps';
import { enterCode, shownCode } from './codeSteps';
import { formatCode } from '../../src/sync/codes';
import { launchApp, openApp } from '../app';
import { queueBackup } from '../backups';
import { edit, newDevice, rescueCodeOn, syncedPhone } from '../devices';
import { pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD } from '../stores';
import { openAppOn, openSyncScreen } from '../sync/screens';
import { openSetting, tap, type } from '../user';

const safe = pinEntry('Safe', '4821');
const WHAT_LOSING_MEANS = /If you lose all your devices/;

beforeEach(() => jest.useRealTimers());

async function confirmWith(button) {
  await type('Master password', PASSWORD);
  await tap(button);
}

describe('turning sync on in Settings', () => {
  async function turnOn() {
    const phone = await openApp({ api: createFakeSyncServer().api, isPro: true });
    await openSetting('Sync this vault', 'switch');
    await tap('No, this is the first');
    return phone;
  }

  it('ends on the rescue code, which prints', async () => {
    const phone = await turnOn();

    await tap('Print');

    expect(phone.printer.printed).toEqual([expect.stringContaining(formatCode(shownCode()))]);
  });

  it('says what losing the phone would mean until the code is kept', async () => {
    await turnOn();
    await tap('Back');
    await openSyncScreen();
    expect(screen.getByText(WHAT_LOSING_MEANS)).toBeVisible();

    await tap('Show rescue code');
    await confirmWith('Continue');
    await tap('I have kept it');
    await tap('Done');

    expect(screen.queryByText(WHAT_LOSING_MEANS)).toBeNull();
  });
});

describe('on a new phone', () => {
  async function afterLosingThePhone() {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    await edit(phone, safe.id, { title: 'New safe' });
    const code = await rescueCodeOn(phone);
    return { code, next: (await newDevice(server)).phone };
  }

  async function openRescuedVault() {
    const { code, next } = await afterLosingThePhone();
    await launchApp(next);
    await tap('Get my vault with a code');
    await enterCode(formatCode(code).toLowerCase());
    await confirmWith('Link this device');
    await tap('Not now');
    await tap('Open vault');
  }

  it('brings the vault back', async () => {
    await openRescuedVault();

    expect(screen.getByText('New safe')).toBeVisible();
  });

  it('asks about cutting off the lost one', async () => {
    await openRescuedVault();

    expect(screen.getByText(/Cut off other devices\?/)).toBeVisible();
  });

  it('suggests the previous password when one is refused', async () => {
    const { code, next } = await afterLosingThePhone();
    await launchApp(next);
    await tap('Get my vault with a code');
    await enterCode(code);

    await type('Master password', 'the newer password');
    await tap('Link this device');

    expect(screen.getByText(/try the previous one/)).toBeVisible();
  });

  it('offers to catch up after restoring a backup', async () => {
    const { code, next } = await afterLosingThePhone();
    await queueBackup(next, [safe]);
    await launchApp(next);
    await tap('Restore from backup');
    await openBackupFile();
    await tap('Continue');
    await type('Confirm password', PASSWORD);
    await tap(/I understand/, 'checkbox');
    await confirmWith('Create vault');
    await tap('Not now');

    await tap('Catch up with a code');
    await confirmWith('Continue');
    await enterCode(code);
    await confirmWith('Link this device');
    await tap('Done');
    await tap('Open vault');

    expect(screen.getByText('New safe')).toBeVisible();
    expect(screen.getByText('1 entry')).toBeVisible();
  });
});

it('cuts off other devices, and shows the new code', async () => {
  const { phone } = await syncedPhone({ entries: [safe] });
  const oldCode = await rescueCodeOn(phone);
  await openAppOn(phone);
  await openSyncScreen();
  await tap('Cut off other devices');

  await confirmWith('Cut off');

  expect(await screen.findByText('Keep your rescue code')).toBeVisible();
  expect(shownCode()).not.toBe(oldCode);
});

it('offers to cut them off with a change of password', async () => {
  await openAppOn((await syncedPhone()).phone);
  await openSetting('Change master password');
  await type('Current password', PASSWORD);
  await type('New password', 'copper meadow violin');
  await type('Confirm password', 'copper meadow violin');
  await tap('Change password');

  await tap('Change it and cut them off');

  expect(await screen.findByText('Keep your rescue code')).toBeVisible();
});
