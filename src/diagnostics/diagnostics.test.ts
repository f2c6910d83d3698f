import { createFakeSyncServer } from '../../test/fakeSyncServer';
import { createPhone } from '../../test/phone';
import { createApp } from '../actions/app';
import { pause } from '../lib/slices';

function setUp() {
  const server = createFakeSyncServer();
  const { diagnostics, settings } = createApp(createPhone({ api: server.api }).services);
  const sent = () => pause().then(() => server.requests);
  return { diagnostics, settings, sent };
}

it('sends an event with the version and platform, and no identifier', async () => {
  const { diagnostics, settings, sent } = setUp();
  await settings.load();
  await settings.update({ diagnosticsEnabled: true });

  diagnostics.record({ name: 'save' });

  const body = { appVersion: '1.0.0', platform: 'ios', event: { name: 'save' } };
  expect(await sent()).toEqual([{ method: 'POST', path: '/diagnostics', body }]);
});

it('never sends a crash from before the setting had loaded', async () => {
  const { diagnostics, settings, sent } = setUp();

  diagnostics.recordCrash(new Error());
  await settings.load();

  expect(await sent()).toEqual([]);
});

it('never sends a crash from while the setting was off', async () => {
  const { diagnostics, settings, sent } = setUp();
  await settings.load();
  await settings.update({ diagnosticsEnabled: false });

  diagnostics.recordCrash(new Error());
  await settings.update({ diagnosticsEnabled: true });

  expect(await sent()).toEqual([]);
});
