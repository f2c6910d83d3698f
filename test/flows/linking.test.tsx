import { act, screen } from '@testing-library/react-native';

import { enterCode, shownCode } from './codeSteps';
import { offerLink } from '../../src/actions/offerLink';
import { claimInvitation } from '../../src/sync/invitation';
import { PAIRING_LIFETIME_MS } from '../../src/sync/wire';
import { launchApp } from '../app';
import { deviceWithVault, newDevice, syncedPhone } from '../devices';
import { pinEntry } from '../entries';
import { PASSWORD } from '../stores';
import { openAppOn, openSyncScreen } from '../sync/screens';
import { leaveSettings, tap, type, wait } from '../user';

beforeEach(() => jest.useRealTimers());

async function offeredCode() {
  const { server, phone } = await syncedPhone({ entries: [pinEntry('Safe', '4821')] });
  return { server, code: (await offerLink(phone)).code };
}

async function startLinking() {
  const { server, code } = await offeredCode();
  const tablet = await launchApp((await newDevice(server)).phone);
  await tap('Get my vault with a code');
  return { tablet, code };
}

async function enterPassword(password) {
  await type('Master password', password);
  await tap('Link this device');
}

it('links a new device with a typed code and the master password', async () => {
  const { code } = await startLinking();

  await enterCode(code.toLowerCase());
  await enterPassword(PASSWORD);
  await tap('Not now');
  await tap('Open vault');

  expect(screen.getByText('Safe')).toBeVisible();
});

it('takes a scanned code', async () => {
  const { tablet, code } = await startLinking();
  await tap('Scan QR code');

  act(() => tablet.scanner.scan(code));

  expect(await screen.findByText('Enter your master password')).toBeVisible();
});

it('says so when the camera does not start', async () => {
  const { tablet } = await startLinking();
  await tap('Scan QR code');

  act(() => tablet.scanner.fail());

  expect(screen.getByRole('alert')).toHaveTextContent(/camera didn’t start/);
});

it('leaves typing when the camera is refused', async () => {
  const { tablet } = await startLinking();
  tablet.scanner.permission.allowed = false;

  await tap('Scan QR code');

  expect(screen.getByText(/Type the code/)).toBeVisible();
  expect(screen.getByLabelText('Link code or rescue code')).toBeEnabled();
});

it.each([
  ['is too short', 'ABCD-1234', /isn’t a code/],
  ['the server does not know', 'A'.repeat(24), /already used, has expired/],
])('says so when a code %s', async (_, text, message) => {
  await startLinking();

  await enterCode(text);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('stays on the password step after a wrong password', async () => {
  const { code } = await startLinking();
  await enterCode(code);

  await enterPassword('not the password');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong master password');
});

it('merges a vault in from the Sync screen', async () => {
  const { server, code } = await offeredCode();
  await openAppOn(await deviceWithVault(server, { entries: [pinEntry('Bike', '0077')] }));
  await openSyncScreen();

  await tap('Get my vault with a code');
  await type('Master password', PASSWORD);
  await tap('Continue');
  await enterCode(code);
  await enterPassword(PASSWORD);
  await tap('Done');
  await screen.findByText('Up to date');
  await tap('Back');
  await leaveSettings();

  expect(screen.getByText('Safe')).toBeVisible();
  expect(screen.getByText('Bike')).toBeVisible();
});

it("takes no code for a merge without this device's password", async () => {
  await openAppOn((await syncedPhone()).phone);
  await openSyncScreen();
  await tap('Get my vault with a code');

  await type('Master password', 'not the password');
  await tap('Continue');

  expect(screen.queryByLabelText('Link code or rescue code')).toBeNull();
});

describe('the code on the first device', () => {
  async function showCode() {
    const { phone } = await syncedPhone();
    await openAppOn(phone);
    await openSyncScreen();
    await tap('Add another device');
    await screen.findByRole('img', { name: 'Add another device' });
    return phone.phone;
  }

  it('is all that the QR code holds', async () => {
    await showCode();

    const shown = screen.getByText(/^\w{4}-/).props.children;

    expect(shownCode()).toBe(shown.replace(/\W/g, ''));
  });

  it('counts down', async () => {
    await showCode();

    await wait(65);

    expect(screen.getByText(/Expires in 8:5\d/)).toBeVisible();
  });

  it('goes once it has expired', async () => {
    const { clock } = await showCode();

    clock.advance(PAIRING_LIFETIME_MS);
    await wait(1);

    expect(screen.getByText('This code has expired.')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'Add another device' })).toBeNull();
  });
});

it('does not waste the code on Back, even all the way to Welcome', async () => {
  const { code } = await startLinking();
  await enterCode(code);

  await tap('Back');
  await tap('Back');
  await tap('Get my vault with a code');
  await tap('Continue');

  expect(screen.getByText('Enter your master password')).toBeVisible();
});

it('says on the first device when its code was used', async () => {
  const { phone } = await syncedPhone();
  await openAppOn(phone);
  await openSyncScreen();
  await tap('Add another device');
  await screen.findByText(/Works once/);

  void claimInvitation(phone.line, shownCode());
  await wait(7);

  expect(await screen.findByText(/Another device has used this code/)).toBeVisible();
});
