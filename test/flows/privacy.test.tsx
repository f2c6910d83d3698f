import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { installApp, launchApp, openApp, unlock } from '../app';
import { manyEntries } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD } from '../stores';
import { openSetting, settle, tap, type } from '../user';

const SWITCH = 'Anonymous diagnostics';
const PAGES = {
  privacyPolicyPage: 'https://example.com/privacy',
  termsPage: 'https://example.com/terms',
};

const diagnosticsSwitch = () => screen.queryByRole('switch', { name: SWITCH });

async function goToLastStep() {
  await tap('Create vault');
  await type('Master password', PASSWORD);
  await type('Confirm password', PASSWORD);
  await tap(/I understand/, 'checkbox');
  await tap('Create vault');
  await tap('Not now');
}

async function setUpToLastStep() {
  const server = createFakeSyncServer();
  const phone = await installApp({ api: server.api });
  await goToLastStep();
  return { phone, server };
}

describe('during set-up', () => {
  it('shows the diagnostics switch, turned on', async () => {
    await setUpToLastStep();

    expect(diagnosticsSwitch()).toBeChecked();
  });

  it('sends nothing while the switch is still on show', async () => {
    const { server } = await setUpToLastStep();

    expect(server.requests).toEqual([]);
  });

  it('reports no crash from the Welcome screen', async () => {
    const server = createFakeSyncServer();
    const phone = await installApp({ api: server.api });

    act(() => phone.runtime.crash(new Error()));
    await settle();

    expect(server.requests).toEqual([]);
  });

  it('starts to report once the user has left the switch on', async () => {
    const { server } = await setUpToLastStep();

    await tap('Open vault');

    expect(server.reports()).toMatchObject([{ event: { name: 'createVault' } }]);
  });

  it('never reports once the user has turned it off', async () => {
    const { phone, server } = await setUpToLastStep();

    await tap(SWITCH, 'switch');
    await tap('Open vault');
    await launchApp(phone);
    await unlock();

    expect(server.requests).toEqual([]);
  });

  it('keeps to a refusal that is still being stored', async () => {
    const { phone, server } = await setUpToLastStep();
    const finishStoring = phone.faults.hold('preferences.set');

    await tap(SWITCH, 'switch');
    await tap('Open vault');
    finishStoring();
    await settle();

    expect(server.requests).toEqual([]);
  });

  it('leaves diagnostics off when the app is closed before the last step ends', async () => {
    const { phone, server } = await setUpToLastStep();

    await launchApp(phone);
    await unlock();
    await openSetting('Privacy');

    expect(diagnosticsSwitch()).not.toBeChecked();
    expect(server.requests).toEqual([]);
  });

  it('remembers a refusal for the next vault on this device', async () => {
    await openApp({ api: createFakeSyncServer().api, settings: { diagnosticsEnabled: false } });
    await openSetting('Delete vault');
    await type('Master password', PASSWORD);
    await tap('Delete');

    await goToLastStep();

    expect(diagnosticsSwitch()).not.toBeChecked();
  });

  it('leads to what a report holds', async () => {
    await setUpToLastStep();

    await tap('What is sent?');

    expect(screen.getByText(/keeps a report for 90 days/)).toBeVisible();
  });

  it('does not ask in a build without a server', async () => {
    await installApp({ api: null });

    await goToLastStep();

    expect(diagnosticsSwitch()).toBeNull();
  });
});

describe('the privacy page', () => {
  it('says only on iOS that the device’s own backup holds the vault', async () => {
    await openApp();

    await openSetting('Privacy');

    expect(screen.queryAllByText(/device’s own backup/)).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });

  it('says that a build without a server sends nothing', async () => {
    await openApp({ api: null });

    await openSetting('Privacy');

    expect(screen.getByText(/has no server, so nothing is sent/)).toBeVisible();
    expect(screen.queryByText(/our server/i)).toBeNull();
  });
});

describe('the policy and the terms', () => {
  it.each([
    ['About', () => openSetting('About')],
    ['the privacy page', () => openSetting('Privacy')],
    ['the paywall', () => tap('Add entry')],
  ])('open from %s', async (_, goThere) => {
    const phone = await openApp({ config: PAGES, entries: manyEntries(5) });
    await goThere();

    await tap('Privacy policy');
    await tap('Terms of use');

    expect(phone.links.opened).toEqual([PAGES.privacyPolicyPage, PAGES.termsPage]);
  });

  it('say so when no browser opens', async () => {
    const phone = await openApp({ config: PAGES });
    phone.links.hasApp = false;
    await openSetting('About');

    await tap('Privacy policy');

    expect(screen.getByText('Couldn’t open that on this device.')).toBeVisible();
  });

  it('are not offered by a build that lacks their addresses', async () => {
    await openApp();

    await openSetting('About');

    expect(screen.queryByRole('button', { name: /Privacy policy|Terms of use/ })).toBeNull();
  });
});
