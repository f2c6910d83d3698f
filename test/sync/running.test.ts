import { turnOffSync, turnOnSync } from '../../src/actions/sync';
import { unlockWithPassword } from '../../src/actions/unlock';
import { MAX_BLOB_BYTES } from '../../src/sync/wire';
import {
  blobOf,
  deviceWithVault,
  edit,
  eventsSent,
  linkedPair,
  NETWORKS,
  requestsDuring,
  sortedTitles,
  syncedPhone,
  syncInTurn,
} from '../devices';
import { makeEntry, makeField, manyEntries, pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD } from '../stores';

const safe = pinEntry('Safe', '4821');

const answering =
  (status, body = { error: 'Refused.' }, headers = {}) =>
  async () => ({ status, body, headers });

const TRIGGERS = {
  async unlock(app) {
    app.session.lock('user');
    await unlockWithPassword(app, PASSWORD);
  },
  'a return to the foreground'({ phone }) {
    phone.lifecycle.leave();
    phone.lifecycle.comeBack();
  },
  'the network coming back': ({ phone }) => phone.network.reconnect(),
  'a change': ({ vault }) => vault.change((transaction) => transaction.save(makeEntry())),
};

async function fireEveryTrigger(device) {
  for (const trigger of Object.values(TRIGGERS)) await trigger(device);
  await device.sync.syncNow();
}

it.each(Object.keys(TRIGGERS))('syncs on %s', async (trigger) => {
  const { phone, tablet } = await linkedPair([safe]);
  await edit(phone, safe.id, { title: 'Edited' });

  await TRIGGERS[trigger](tablet);
  await tablet.sync.whenIdle();

  expect(sortedTitles(tablet)).toContain('Edited');
});

it('makes no request with sync off', async () => {
  const { server, phone } = await syncedPhone();
  await turnOffSync(phone);

  expect(await requestsDuring(server, () => fireEveryTrigger(phone))).toEqual([]);
});

it('keeps its space when it is turned off and on again', async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await turnOffSync(phone);
  await edit(phone, safe.id, { title: 'Edited' });

  await turnOnSync(phone);
  await syncInTurn(phone, tablet);

  expect(sortedTitles(tablet)).toEqual(['Edited']);
});

describe('on a lapsed plan', () => {
  async function lapsedPhone() {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    phone.phone.billing.lapse();
    await phone.plan.refresh();
    return { server, phone };
  }

  it('asks only for the rescue record', async () => {
    const { server, phone } = await lapsedPhone();
    server.requests.length = 0;

    await fireEveryTrigger(phone);

    const paths = server.requests.map(({ path }) => path).filter((path) => path !== '/diagnostics');
    expect(paths).toEqual([expect.stringMatching('^/rescues/')]);
  });

  it('sends what waited once the plan is renewed', async () => {
    const { server, phone } = await lapsedPhone();
    await edit(phone, safe.id, { title: 'Edited' });

    await phone.plan.buy('pro.yearly');
    await phone.sync.whenIdle();

    expect(blobOf(server, safe.id).revision).toBe(2);
  });
});

it('serves many requests with one run', async () => {
  const { server, phone } = await syncedPhone();
  const askThrice = () => Promise.all([1, 2, 3].map(() => phone.sync.request()));

  expect(await requestsDuring(server, askThrice)).toEqual(['GET']);
});

it.each([
  ['locking', (phone) => phone.session.lock('user')],
  ['turning sync off', (phone) => turnOffSync(phone)],
])('stops a run on %s', async (_, interrupt) => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  phone.line.carry = (_request, deliver) => deliver().finally(() => interrupt(phone));

  const requests = await requestsDuring(server, () => edit(phone, safe.id, { title: 'Edited' }));

  expect(requests).toEqual(['GET']);
});

it.each([
  ['no network', NETWORKS.offline],
  ['a 401', answering(401)],
  ['a 503', answering(503)],
  ["a captive portal's page", answering(200, '<html>Sign in</html>')],
  ["a proxy's 410", answering(410, '<html>Gone</html>')],
  ['a page of something else', answering(200, [{ id: 1 }], { 'x-cursor': 'a' })],
  ['pages without end', answering(200, [], { 'x-cursor': 'a', 'x-more': 'true' })],
  ['a 409 to every pull', answering(409)],
])('fails and keeps the change waiting on %s', async (_, carry) => {
  const { phone } = await syncedPhone({ entries: [safe] });
  phone.line.carry = carry;

  await edit(phone, safe.id, { title: 'Edited' });

  expect(phone.sync.getState()).toMatchObject({ lastResult: 'failed', waiting: 1, hasSpace: true });
  expect(sortedTitles(phone)).toEqual(['Edited']);
});

describe('after Retry-After', () => {
  async function toldToWait(seconds) {
    const { server, phone } = await syncedPhone({ entries: [safe] });
    phone.line.carry = answering(429, undefined, { 'retry-after': String(seconds) });
    await edit(phone, safe.id, { title: 'Edited' });
    phone.line.carry = NETWORKS.online;
    return { server, phone };
  }

  it('sends nothing until the time is up', async () => {
    const { server, phone } = await toldToWait(30);

    phone.phone.timers.pass(20_000);

    expect(await requestsDuring(server, () => phone.sync.syncNow())).toEqual([]);
  });

  it('tries again by itself', async () => {
    const { phone } = await toldToWait(30);

    phone.phone.timers.pass(30_000);
    await phone.sync.whenIdle();

    expect(phone.sync.getState()).toMatchObject({ lastResult: 'succeeded', waiting: 0 });
  });
});

it.each([
  [413, 'tooLarge'],
  [507, 'noRoom'],
])('skips an entry that gets a %i, says why and sends the rest', async (status, reason) => {
  const entries = [safe, ...manyEntries(20)];
  const phone = await deviceWithVault(createFakeSyncServer(), { entries });
  phone.line.carry = ({ path }, deliver) =>
    path.endsWith(safe.id) ? answering(status)() : deliver();

  await turnOnSync(phone);
  await phone.sync.whenIdle();

  expect(phone.sync.getState()).toMatchObject({ waiting: 1, [reason]: 1 });
});

it('does not upload an entry that is over the limit', async () => {
  const huge = makeEntry({ fields: [makeField({ value: 'x'.repeat(MAX_BLOB_BYTES) })] });

  const { server, phone } = await syncedPhone({ entries: [huge] });

  expect(phone.sync.getState().tooLarge).toBe(1);
  expect(server.requests.filter(({ path }) => path.endsWith(huge.id))).toEqual([]);
});

describe('a server that was restored from an old dump gets back what it lost', () => {
  async function afterRestore(options) {
    const { server, phone } = await syncedPhone();
    const dump = server.snapshot();
    await phone.vault.change((transaction) => transaction.save(safe));
    await phone.sync.whenIdle();
    server.restore(dump, options);
    return { server, phone };
  }

  it('at the next sync when it has a new epoch', async () => {
    const { server, phone } = await afterRestore({ newEpoch: true });

    await syncInTurn(phone);

    expect(blobOf(server, safe.id)).toBeDefined();
  });

  it('on "Sync now" when it kept its epoch', async () => {
    const { server, phone } = await afterRestore({ newEpoch: false });

    await phone.sync.syncNow();

    expect(blobOf(server, safe.id)).toBeDefined();
  });
});

it('reports a sync only when its result differs from the last', async () => {
  const { server, phone } = await syncedPhone();

  await syncInTurn(phone, phone);
  phone.line.carry = ({ path }, deliver) => (path === '/blobs' ? answering(503)() : deliver());
  await syncInTurn(phone, phone);

  expect(eventsSent(server, 'sync')).toMatchObject([{ result: 'succeeded' }, { result: 'failed' }]);
});
