import { isBytes } from '@noble/ciphers/utils.js';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { inspect } from 'node:util';
import { Platform } from 'react-native';

import { launchApp, stayAway, unlock } from '../app';
import { createFakeSyncServer } from '../fakeSyncServer';
import { findSecrets } from '../faults/findSecrets';
import { BAD_DAY, createVault, DAILY_USE, SECRETS, syncAndOfferLink } from '../faults/markedTour';
import { createPhone } from '../phone';
import { quickCrypto } from '../phone/crypto';
import { tap, tapInTurn, type } from '../user';

const IN_FULL = { depth: null, maxArrayLength: null, maxStringLength: null };

const asText = (bytes) => Buffer.from(bytes).toString('latin1');

/** A new install, and a way to read each place where it could leave something behind. */
async function installWatchedApp(settings = {}) {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((name) => jest.spyOn(console, name));
  const server = createFakeSyncServer();
  const phone = createPhone({
    api: server.api,
    config: { feedbackAddress: 'hello@example.com' },
    crypto: quickCrypto,
    platform: Platform.OS,
  });
  const scheduling = jest.spyOn(phone.notifications, 'replaceAll');
  await phone.preferences.set('settings', JSON.stringify(settings));
  await launchApp(phone);
  const routeStates = recordRouteStates();

  const readPlaces = () => ({
    database: asText(phone.database.bytes()),
    files: phone.fileDatabases.contents().map(asText),
    settings: phone.preferences.values,
    cache: [...phone.files.cache].map(({ name, bytes }) => name + asText(bytes)),
    folders: [...phone.folders.picked].flatMap(({ files }) =>
      [...files].map(([path, bytes]) => path + asText(bytes)),
    ),
    routes: routeStates,
    notifications: scheduling.mock.calls.flat(2),
    printer: phone.printer.printed,
    mail: phone.mail.drafts,
    console: logs.flatMap((log) => log.mock.calls),
    requests: server.requests.map((request) =>
      isBytes(request.body) ? { ...request, body: asText(request.body) } : request,
    ),
  });
  return { phone, server, readPlaces };
}

function recordRouteStates() {
  const states = [];
  const container = screen.UNSAFE_root.find(({ props }) => props.ref?.current?.getRootState);
  const navigation = container.props.ref.current;
  navigation.addListener('state', () => states.push(navigation.getRootState()));
  return states;
}

/** Looks after every stop, because a later one may wipe what an earlier one left. */
async function leaksOn(stops, { phone, readPlaces }) {
  const leaks = [];
  for (const stop of stops) {
    await stop(phone);
    for (const [place, contents] of Object.entries(readPlaces())) {
      const secrets = findSecrets(SECRETS, inspect(contents, IN_FULL));
      if (secrets.length > 0) leaks.push({ place, secrets, after: stop.name });
    }
  }
  return leaks;
}

/** Finding nothing proves nothing about a place that the tour never reached. */
function expectEveryOutletUsed({ files, folders, mail, notifications, printer, requests }) {
  const paths = new Set(requests.map(({ path }) => path.split('/')[1]));
  expect(paths).toEqual(
    new Set(['blobs', 'diagnostics', 'files', 'pairings', 'rescue', 'rescues']),
  );
  expect([files, folders, mail, notifications, printer]).not.toContainEqual([]);
}

beforeEach(() => jest.useRealTimers());
afterEach(() => jest.restoreAllMocks());

it('leaves no secret anywhere while every feature is used', async () => {
  const app = await installWatchedApp();

  const leaks = await leaksOn([...DAILY_USE, syncAndOfferLink, ...BAD_DAY], app);

  expect(leaks).toEqual([]);
  expectEveryOutletUsed(app.readPlaces());
});

it('keeps the search, the tag and the open entry only sealed while it is locked', async () => {
  const app = await installWatchedApp();
  const [title, tag] = [`${SECRETS.title} ${SECRETS.search}`, SECRETS.label];
  async function addTaggedEntry() {
    await tapInTurn('Add entry', 'PIN');
    await type('Title', title);
    await type('New tag', tag);
    await tapInTurn('Save', 'Back');
  }
  async function findItAndLeave(phone) {
    await tap(`Tag: ${tag}`);
    await type('Search entries', SECRETS.search);
    await tap(new RegExp(title));
    await stayAway(phone, 120);
  }

  const leaks = await leaksOn([createVault, addTaggedEntry, findItAndLeave], app);
  await unlock(SECRETS.masterPassword);

  expect(leaks).toEqual([]);
  expect(screen.getByText(`Continue with ${title}`)).toBeVisible();
});

it('makes no request at all with sync and diagnostics off', async () => {
  const { phone, server } = await installWatchedApp({ diagnosticsEnabled: false });

  for (const stop of [...DAILY_USE, ...BAD_DAY]) await stop(phone);

  expect(server.requests).toEqual([]);
});

it('finds a secret in each place where one is left on purpose', async () => {
  const app = await installWatchedApp();
  async function leakEverywhere({ database, fileDatabases, folders, services }) {
    const text = SECRETS.value;
    await database.run("INSERT INTO slots VALUES ('leak', ?)", [text]);
    await fileDatabases.fileNamed('leak').exec(`CREATE TABLE "${text}" (leak)`);
    await services.preferences.set('leak', text);
    await (await services.files.create('leak', 'text/plain')).append(Buffer.from(text));
    folders.queuePick();
    await act(async () =>
      (await services.folders.pick()).write('leak', 'text/plain', Buffer.from(text)),
    );
    await services.notifications.replaceAll([{ body: text }]);
    await services.api.send({ method: 'POST', path: '/diagnostics', body: { text } });
    await act(() => services.printer.print(text));
    await act(() => services.mail.compose({ body: text }));
    act(() => router.setParams({ text }));
    jest.mocked(console.debug).mockImplementation()(new Error(text));
  }

  const leaks = await leaksOn([createVault, leakEverywhere], app);

  expect(leaks.map(({ place }) => place)).toEqual(Object.keys(app.readPlaces()));
});
