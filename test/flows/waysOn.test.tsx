import { screen } from '@testing-library/react-native';

import { QrCode } from '../../src/components/ui/text/QrCode';
import { claimInvitation } from '../../src/sync/invitation';
import { openApp } from '../app';
import { syncedPhone } from '../devices';
import { openAppOn, openSyncScreen } from '../sync/screens';
import { openSetting, tap, wait } from '../user';

beforeEach(() => jest.useRealTimers());

it('leads from a file with nothing new to its receipt', async () => {
  const phone = await openApp();
  async function previewSheet() {
    phone.files.queuePick('codes.csv', 'Family codes\nTitle,PIN\nBike lock,0042\nSafe,7310');
    await openSetting('Import from another app');
    await tap('Choose file');
    await tap('Continue');
  }
  await previewSheet();
  await tap('Import 2 entries');
  await tap('Open vault');
  await previewSheet();
  expect(screen.getByRole('checkbox', { name: 'Text at the top of the table' })).not.toBeChecked();

  await tap('Continue');

  expect(screen.getByText('Import finished')).toBeVisible();
});

it('resumes paused sync with a purchase that was made on another device', async () => {
  const { phone: device } = await syncedPhone();
  device.phone.billing.lapse();
  await openAppOn(device);
  await openSyncScreen();
  device.phone.billing.subscribe();

  await tap('Restore purchases');

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeVisible();
});

it('goes back to Sync from a link code that was used', async () => {
  const { phone: device } = await syncedPhone();
  await openAppOn(device);
  await openSyncScreen();
  await tap('Add another device');
  await screen.findByText(/Works once/);
  void claimInvitation(device.line, screen.UNSAFE_getByType(QrCode).props.value);
  await wait(7);

  await tap('Done');

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeVisible();
});
