import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { changePassword } from '../../src/actions/changePassword';
import { eraseSyncedCopy } from '../../src/actions/sync';
import { launchApp, openApp } from '../app';
import { edit, linkedPair, NETWORKS, syncedPhone, syncInTurn } from '../devices';
import { pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD } from '../stores';
import { openAppOn, openSyncScreen } from '../sync/screens';
import { openSetting, showSetting, tap, type } from '../user';

const safe = pinEntry('Safe', '4821');

beforeEach(() => jest.useRealTimers());

it('says so when the build has no sync server', async () => {
  await openApp();

  await showSetting('Sync');

  expect(screen.getByText('This version of the app has no sync server')).toBeVisible();
});

it('leads to the paywall on the free plan', async () => {
  await openApp({ api: createFakeSyncServer().api });
  await openSyncScreen();

  await tap('Sync this vault', 'switch');

  expect(await screen.findByText(/\$1\.99/)).toBeVisible();
});

describe('turning sync on for the first time', () => {
  async function turnOn() {
    await openApp({ api: createFakeSyncServer().api, isPro: true, entries: [safe] });
    await openSyncScreen();
    await tap('Sync this vault', 'switch');
  }

  it('says that sync is not a backup', async () => {
    await turnOn();

    expect(screen.getByText(/Sync is not a backup/)).toBeVisible();
  });

  it('syncs on the first device', async () => {
    await turnOn();

    await tap('No, this is the first');
    await tap('Back');

    expect(await screen.findByText('Up to date')).toBeVisible();
    expect(screen.getByText('Last sync: a few seconds ago')).toBeVisible();
  });

  it('warns a second device whose password will count', async () => {
    await turnOn();

    await tap('Yes, link to it');

    expect(screen.getByText(/only the synced vault’s master password/)).toBeVisible();
  });
});

describe('with a change waiting and no network', () => {
  async function openOffline() {
    const { phone } = await syncedPhone({ entries: [safe] });
    phone.line.carry = NETWORKS.offline;
    await edit(phone, safe.id, { title: 'Edited' });
    await openAppOn(phone);
    await openSyncScreen();
    return phone;
  }

  it('reads "Sync unavailable"', async () => {
    await openOffline();

    expect(screen.getByText('Sync unavailable')).toBeVisible();
    expect(screen.getByText('1 change waiting')).toBeVisible();
  });

  it('catches up on "Sync now"', async () => {
    const phone = await openOffline();
    phone.line.carry = NETWORKS.online;

    await tap('Sync now');

    expect(await screen.findByText('Up to date')).toBeVisible();
  });
});

it('reads "Paused" in Settings on a lapsed plan', async () => {
  const { phone } = await syncedPhone();
  phone.phone.billing.lapse();
  await openAppOn(phone);

  await showSetting('Sync this vault');

  expect(screen.getByText(/^Paused\s+Last sync/)).toBeVisible();
});

describe('the list', () => {
  it('says that sync is paused', async () => {
    const { phone } = await syncedPhone();
    phone.phone.billing.lapse();

    await openAppOn(phone);

    expect(await screen.findByText('Sync is paused')).toBeVisible();
  });

  it('says that a change is waiting', async () => {
    const { phone } = await syncedPhone({ entries: [safe] });
    phone.line.carry = NETWORKS.offline;
    await edit(phone, safe.id, { title: 'Edited' });

    await openAppOn(phone);

    expect(await screen.findByText('1 change waiting')).toBeVisible();
  });

  it('syncs when it is pulled down', async () => {
    const { phone, tablet } = await linkedPair([safe]);
    await edit(phone, safe.id, { title: 'Edited' });
    tablet.line.carry = NETWORKS.offline;
    await openAppOn(tablet);
    tablet.line.carry = NETWORKS.online;

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Edited')).toBeVisible();
  });
});

it('says what stays on the server when a forgotten vault is erased', async () => {
  await launchApp((await syncedPhone()).phone.phone);

  await tap('Forgot password?');
  await tap('Erase this vault');

  expect(screen.getByText(/synced copy stays on the server.*730 days/)).toBeVisible();
});

it('erases the synced copy with the master password', async () => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  await openAppOn(phone);
  await openSyncScreen();

  await tap('Erase the synced copy');
  await type('Master password', PASSWORD);
  await tap('Erase');

  expect(await screen.findByText('Synced copy erased')).toBeVisible();
  expect(server.blobs()).toEqual([]);
});

it('says why sync is off after another device erased the synced copy', async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await eraseSyncedCopy(phone, { password: PASSWORD });

  await openAppOn(tablet);

  expect(await screen.findByText(/erased the synced copy/)).toBeVisible();
});

describe('deleting the vault along with its synced copy', () => {
  async function deleteBoth(phone) {
    await openAppOn(phone);
    await openSetting('Delete vault');
    await type('Master password', PASSWORD);
    await tap('Also erase the synced copy', 'checkbox');
    await tap('Delete');
  }

  it('erases both', async () => {
    const { server, phone } = await syncedPhone({ entries: [safe] });

    await deleteBoth(phone);

    expect(await screen.findByRole('button', { name: 'Create vault' })).toBeVisible();
    expect(server.blobs()).toEqual([]);
  });

  it('erases neither without a network', async () => {
    const { phone } = await syncedPhone({ entries: [safe] });
    phone.line.carry = NETWORKS.offline;

    await deleteBoth(phone);

    expect(
      await screen.findByText(/Check your connection/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(await phone.phone.database.all('SELECT id FROM entries')).toHaveLength(1);
  });
});

it('asks for a password that was changed elsewhere until it is typed', async () => {
  const { phone, tablet } = await linkedPair();
  await changePassword(phone, PASSWORD, 'a newer master password');
  await syncInTurn(phone);
  await openAppOn(tablet);

  await type('New password', 'a newer master password');
  await tap('Continue');

  expect(screen.queryByText(/changed on another device/)).toBeNull();
});

it('holds back the offer to enrol again while it asks for the new password', async () => {
  const { phone, tablet } = await linkedPair();
  await changePassword(phone, PASSWORD, 'a newer master password');
  await syncInTurn(phone);
  await tablet.settings.update({ biometricVoided: true });

  await openAppOn(tablet);

  await screen.findByLabelText('New password');
  expect(screen.queryByText('Not now', { includeHiddenElements: true })).toBeNull();
  await tap('Later');
  expect(screen.getByRole('button', { name: 'Not now' })).toBeVisible();
});
