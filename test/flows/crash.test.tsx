import { act, screen, waitFor } from '@testing-library/react-native';

import { NONCE_BYTES } from '../../src/security/aes';
import { launchApp, openApp, unlock } from '../app';
import { pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { nodeCrypto } from '../phone/crypto';
import { openSetting, settle, tap, type } from '../user';

const SECRET = 'hunter2';

async function crash(phone, thrown: unknown = new TypeError(`Cannot read ${SECRET}`)) {
  act(() => phone.runtime.crash(thrown));
  await settle();
}

/** The generator asks for random bytes while it renders. Sealing still gets its nonces. */
async function crashEditorWhileRendering(phone) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(phone.services.crypto, 'randomBytes').mockImplementation((length) => {
    if (length === NONCE_BYTES) return nodeCrypto.randomBytes(length);
    throw new RangeError(SECRET);
  });
  await tap('Generate Password');
}

async function startEdit(options = {}) {
  const phone = await openApp(options);
  await tap('Add entry');
  await tap('Password');
  await type('Title', 'Half typed');
  return phone;
}

const crashesAt = (server) =>
  server.reports().flatMap(({ event }) => (event.name === 'crash' ? [event] : []));

afterEach(() => jest.restoreAllMocks());

it('acceptance check 11: sends no report of a crash with diagnostics off', async () => {
  const server = createFakeSyncServer();
  const phone = await openApp({ api: server.api });
  await openSetting('Anonymous diagnostics', 'switch');
  const sentBefore = server.requests.length;

  await crash(phone);

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(server.requests).toHaveLength(sentBefore);
});

it.each([
  ['in the message', new TypeError(`Cannot read ${SECRET}`)],
  ['in a line that looks like a frame', new Error(`Bad note\n    at ${SECRET} (/note.js:1:2)`)],
  ['as a thrown string', SECRET],
  ['in a thrown object', { name: SECRET, message: SECRET, stack: SECRET }],
])('reports a crash with a secret %s, and the secret is in no request', async (_, thrown) => {
  const server = createFakeSyncServer();
  const phone = await openApp({ api: server.api });

  await crash(phone, thrown);

  await waitFor(() => expect(crashesAt(server)).toHaveLength(1));
  expect(JSON.stringify(server.requests)).not.toContain(SECRET);
});

it('reports the class and frames of an error in a render', async () => {
  const server = createFakeSyncServer();
  const phone = await startEdit({ api: server.api });

  await crashEditorWhileRendering(phone);

  await waitFor(() => expect(crashesAt(server)).toMatchObject([{ errorClass: 'RangeError' }]));
  expect(crashesAt(server)[0].frames).not.toEqual([]);
});

it('logs an error in a render without its message', async () => {
  const phone = await startEdit();

  await crashEditorWhileRendering(phone);

  const logged = console.error.mock.calls.flat().find((item) => item instanceof RangeError);
  expect(logged.message + logged.stack).not.toContain(SECRET);
});

it('reports only the first of several errors', async () => {
  const server = createFakeSyncServer();
  const phone = await openApp({ api: server.api });
  await crash(phone);
  const sentBefore = server.requests.length;

  await crash(phone);

  expect(server.requests).toHaveLength(sentBefore);
});

it('leaves nothing of the vault on screen', async () => {
  const phone = await openApp({ entries: [pinEntry('Bike lock', '4821')] });

  await crash(phone);

  expect(screen.queryByText('Bike lock', { includeHiddenElements: true })).toBeNull();
});

it.each([
  ['an uncaught error', crash],
  ['an error in a render', crashEditorWhileRendering],
])('brings an unsaved edit back after %s', async (_, crashOn) => {
  const phone = await startEdit();
  await crashOn(phone);
  await tap('Restart');

  await launchApp(phone);
  await unlock();

  expect(await screen.findByDisplayValue('Half typed')).toBeVisible();
});

it('restarts only once the unsaved edit is on disk', async () => {
  const phone = await startEdit();
  const finishWriting = phone.faults.hold('sql.run');
  await crash(phone);

  await tap('Restart');
  expect(phone.runtime.restarts).toBe(0);

  finishWriting();
  await settle();
  expect(phone.runtime.restarts).toBe(1);
});

it('asks before opening an edit that it crashed on a second time, and keeps it', async () => {
  const phone = await startEdit();
  for (let crashes = 0; crashes < 2; crashes += 1) {
    await screen.findByDisplayValue('Half typed');
    await crash(phone);
    await launchApp(phone);
    await unlock();
  }

  expect(screen.queryByDisplayValue('Half typed')).toBeNull();
  await tap('Keep editing');
  expect(await screen.findByDisplayValue('Half typed')).toBeVisible();
});
