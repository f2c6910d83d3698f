import { act, screen, waitFor } from '@testing-library/react-native';

import { eraseSyncedCopy } from '../../src/actions/sync';
import { PASSWORD } from '../stores';
import {
  damageOnServer,
  except,
  holdRequests,
  pairWithPhoto,
  refusing,
  syncWithoutFiles,
} from '../sync/files';
import { openAppOn, openSyncScreen } from '../sync/screens';
import { openSetting, tap, type } from '../user';

const WARNING = /1 file has not arrived\s+A file that hasn’t synced may exist in only one place/;

beforeEach(() => jest.useRealTimers());

async function openWithPhotoOnItsWay() {
  const { tablet } = await pairWithPhoto();
  const { release } = holdRequests(tablet, /GET \/files\/.*\/1/);
  await openAppOn(tablet);
  await screen.findByText('1 file has not arrived');
  return () => act(async () => release());
}

async function cutOff() {
  await openSyncScreen();
  await tap('Cut off other devices');
  await type('Master password', PASSWORD);
  await tap('Cut off');
}

describe('with a photo on its way', () => {
  it('leads from the list to its progress', async () => {
    await openWithPhotoOnItsWay();

    await tap('1 file has not arrived');

    expect(await screen.findByRole('progressbar', { name: /Syncing files/ })).toBeVisible();
  });

  it('reads "Up to date" only once it has arrived', async () => {
    const letArrive = await openWithPhotoOnItsWay();
    await openSyncScreen();
    expect(screen.getByText('Syncing…')).toBeVisible();

    await letArrive();

    expect(await screen.findByText('Up to date')).toBeVisible();
  });

  it.each([
    ['Sync this vault', 'switch'],
    ['Erase the synced copy', 'button'],
    ['Get my vault with a code', 'button'],
  ])('warns at "%s"', async (name, role) => {
    await openWithPhotoOnItsWay();
    await openSyncScreen();

    await tap(name, role);

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('warns before the vault is deleted', async () => {
    await openWithPhotoOnItsWay();

    await openSetting('Delete vault');

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('turns sync off once the warning is confirmed', async () => {
    await openWithPhotoOnItsWay();
    await openSyncScreen();
    await tap('Sync this vault', 'switch');

    await tap('Turn off');

    expect(screen.getByRole('switch', { name: 'Sync this vault' })).not.toBeChecked();
  });

  it('calls a cut-off off when its download is cancelled', async () => {
    await openWithPhotoOnItsWay();
    await cutOff();
    await screen.findByText('Downloading your files first');

    await tap('Cancel');

    expect(await screen.findByRole('button', { name: 'Cut off', busy: false })).toBeVisible();
  });
});

it('names the file that a cut-off would leave behind', async () => {
  const { server, tablet, file } = await pairWithPhoto();
  damageOnServer(server, file, 0);
  await openAppOn(tablet);

  await cutOff();

  expect(await screen.findByText(/can’t be downloaded.*Passport: front\.jpg/s)).toBeVisible();
});

it('mends a file on the server at "Check all files", and states the size first', async () => {
  const { server, phone, file } = await pairWithPhoto();
  const sound = server.files().get(file.id).get(2);
  damageOnServer(server, file, 2);
  await openAppOn(phone);
  await openSyncScreen();
  expect(screen.getByText(/Downloads \d+.*B to find and repair/)).toBeVisible();

  await tap('Check all files');

  await waitFor(() => expect(Buffer.compare(server.files().get(file.id).get(2), sound)).toBe(0));
});

it('says when "Check all files" is done', async () => {
  const { phone } = await pairWithPhoto();
  await openAppOn(phone);
  await openSyncScreen();

  await tap('Check all files');

  expect(await screen.findByText('All files were checked.')).toBeVisible();
});

it('says when "Check all files" could not reach the files', async () => {
  const { phone } = await pairWithPhoto();
  await openAppOn(phone);
  await openSyncScreen();
  phone.line.carry = except(/GET \/files/, refusing(500));

  await tap('Check all files');

  expect(await screen.findByText(/^The check didn’t finish/)).toBeVisible();
});

it('says that the synced copy has no room for a file', async () => {
  const { server, phone } = await pairWithPhoto();
  server.files().clear();
  phone.line.carry = except(/PUT \/files/, refusing(507));
  await openAppOn(phone);

  await openSyncScreen();

  expect(await screen.findByText(/no room for more files/)).toBeVisible();
  expect(screen.getByText('1 file has not been sent')).toBeVisible();
});

it('tells a device that was unlinked of the file that it never got', async () => {
  const { phone, tablet } = await pairWithPhoto();
  await syncWithoutFiles(tablet);
  await eraseSyncedCopy(phone, { password: PASSWORD });

  await openAppOn(tablet);

  expect(await screen.findByText(/Sync is off.*1 file has not arrived/s)).toBeVisible();
});
