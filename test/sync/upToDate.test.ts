import { mergeBackup } from '../../src/actions/importBackup';
import { link } from '../../src/actions/link';
import { turnOnSync } from '../../src/actions/sync';
import { headlineOf } from '../../src/sync/status';
import { backupOf } from '../backups';
import {
  blobOf,
  deviceWithVault,
  duringNext,
  edit,
  invite,
  linkedPair,
  NETWORKS,
  newDevice,
  reopenDevice,
  requestsDuring,
  slowNetwork,
  sortedTitles,
  syncedPhone,
  syncInTurn,
  whileOffline,
} from '../devices';
import { editInEditor, linesOf } from '../editing';
import { makeEntry, makeField, manyEntries, pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { save } from '../history';
import { PASSWORD } from '../stores';

const safe = pinEntry('Safe', '4821');

async function passTime({ phone, sync }, seconds) {
  for (let second = 0; second < seconds; second += 1) {
    phone.timers.pass(1000);
    await sync.whenIdle();
  }
}

it('links over a line of 10 kB/s that breaks off after ten seconds', async () => {
  const { server, phone } = await syncedPhone({ entries: manyEntries(200) });
  const tablet = await newDevice(server);
  const invitation = await invite(phone, tablet);
  tablet.line.carry = async (_, deliver) => {
    const response = await deliver();
    const milliseconds = 400 + JSON.stringify(response.body).length / 10;
    tablet.phone.clock.advance(Math.min(milliseconds, 10_000));
    return milliseconds > 10_000 ? NETWORKS.offline() : response;
  };

  await link(tablet, invitation, PASSWORD);

  expect(await tablet.vault.whenLoaded()).toHaveLength(200);
});

it('sends large entries one at a time', async () => {
  const letters = [1, 2, 3].map(() =>
    makeEntry({ fields: [makeField({ value: 'x'.repeat(99_000) })] }),
  );
  const phone = await deviceWithVault(createFakeSyncServer(), { entries: letters });
  const underWay = [0];
  phone.line.carry = ({ method }, deliver) => {
    if (method !== 'PUT') return deliver();
    underWay.push(underWay.at(-1) + 1);
    return deliver().finally(() => underWay.push(underWay.at(-1) - 1));
  };

  await turnOnSync(phone);
  await phone.sync.whenIdle();

  expect(Math.max(...underWay)).toBe(1);
});

describe('during an outage', () => {
  async function editOffline() {
    const { phone } = await syncedPhone({
      entries: [safe],
      settings: { diagnosticsEnabled: false },
    });
    phone.line.carry = jest.fn(NETWORKS.offline);
    await edit(phone, safe.id, { title: 'Edited' });
    return phone;
  }

  it('tries again after 2, 4, 8 and 16 seconds', async () => {
    const phone = await editOffline();

    await passTime(phone, 30);

    expect(phone.line.carry).toHaveBeenCalledTimes(5);
  });

  it('sends the change within a minute of its end', async () => {
    const phone = await editOffline();
    await passTime(phone, 600);
    phone.line.carry = NETWORKS.online;

    await passTime(phone, 60);

    expect(phone.sync.getState()).toMatchObject({ lastResult: 'succeeded', waiting: 0 });
  });
});

it("brings another device's edit to an open vault within a minute", async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await edit(phone, safe.id, { title: 'Edited' });

  await passTime(tablet, 60);

  expect(sortedTitles(tablet)).toEqual(['Edited']);
});

it('asks for nothing while the vault is locked', async () => {
  const { server, phone } = await syncedPhone();
  phone.session.lock('user');

  expect(await requestsDuring(server, () => passTime(phone, 120))).toEqual([]);
});

it('heals after a restore without the epoch step, though the space has grown past its cursor', async () => {
  const { server, phone, tablet } = await linkedPair();
  const dump = server.snapshot();
  await save(phone, safe);
  await syncInTurn(phone, phone);
  server.restore(dump);
  for (const entry of manyEntries(2)) await save(tablet, entry);

  await syncInTurn(tablet, phone, tablet);

  expect(sortedTitles(phone)).toEqual(['Entry 1', 'Entry 2', 'Safe']);
  expect(sortedTitles(tablet)).toEqual(sortedTitles(phone));
});

it('still heals after many tries at it have failed on the network', async () => {
  const { server, phone } = await linkedPair();
  const dump = server.snapshot();
  await save(phone, safe);
  await phone.sync.whenIdle();
  server.restore(dump);
  phone.line.carry = ({ query }, deliver) => (query?.since ? deliver() : NETWORKS.offline());
  await passTime(phone, 300);
  phone.line.carry = NETWORKS.online;

  await passTime(phone, 60);

  expect(blobOf(server, safe.id)).toBeDefined();
});

it('links over a line that loses every third answer', async () => {
  const { server, phone } = await syncedPhone({ entries: manyEntries(9) });
  const tablet = await newDevice(server);
  const invitation = await invite(phone, tablet);
  tablet.line.carry = slowNetwork();

  await link(tablet, invitation, PASSWORD);

  expect(await tablet.vault.whenLoaded()).toHaveLength(9);
});

it('keeps the synced value when an old backup is merged over a lost row', async () => {
  const { phone } = await linkedPair([safe]);
  await editInEditor(phone, safe.id, { pin: '7777' });
  await syncInTurn(phone, phone);
  await phone.phone.database.run('DELETE FROM entries');
  phone.line.carry = NETWORKS.offline;
  const reopened = await reopenDevice(phone);

  await whileOffline([reopened], () => mergeBackup(reopened, backupOf([safe])));
  await syncInTurn(reopened);

  expect(linesOf(reopened)).toEqual(['Safe (conflict): 4821', 'Safe: 7777']);
});

it('fetches a row again that this device has lost', async () => {
  const { phone } = await linkedPair([safe]);
  await phone.phone.database.run('DELETE FROM entries');

  expect(sortedTitles(await reopenDevice(phone))).toEqual(['Safe']);
});

it('stops pulling everything from a server whose checksum is always wrong', async () => {
  const { server, phone } = await linkedPair([safe]);
  phone.line.carry = async (_, deliver) => {
    const response = await deliver();
    return { ...response, headers: { ...response.headers, 'x-checksum': 'AAAAAAAAAAAAAAAB' } };
  };
  await syncInTurn(phone, phone);

  expect(await requestsDuring(server, phone.sync.request)).toEqual(['GET']);
  expect(headlineOf(phone.sync.getState(), { isOn: true, isPro: true })).toBe('incomplete');
});

it('answers one 412 among 1,000 entries with a small pull', async () => {
  const { phone, tablet } = await linkedPair([safe, ...manyEntries(999)]);
  let pulled = 0;
  phone.line.carry = async ({ method }, deliver) => {
    const response = await deliver();
    if (method === 'GET') pulled += response.body.length;
    return response;
  };
  duringNext('PUT', phone, () => edit(tablet, safe.id, { title: 'Tablet' }));

  await edit(phone, safe.id, { title: 'Phone' });

  expect(pulled).toBe(3);
});

describe('a full space', () => {
  /** It has room for VaultMeta and the safe, but for none of the 30 entries added then. */
  async function overfilled() {
    const { server, phone } = await linkedPair([safe]);
    phone.line.carry = async ({ path, body }, deliver) => {
      const isFull = blobOf(server, safe.id).deleted === false;
      const isRefused = path.startsWith('/blobs/') && !body.deleted && isFull;
      return isRefused ? { status: 507, headers: {}, body: { error: 'Full.' } } : deliver();
    };
    await mergeBackup(phone, backupOf(manyEntries(30)));
    await phone.sync.whenIdle();
    return { server, phone };
  }

  it('is not sent the refused entries at every run, nor after a restart', async () => {
    const { phone } = await overfilled();
    phone.line.carry = jest.fn(phone.line.carry);

    const reopened = await reopenDevice(phone);

    expect(phone.line.carry.mock.calls.map(([{ method }]) => method)).not.toContain('PUT');
    expect(reopened.sync.getState()).toMatchObject({ waiting: 30, noRoom: 30 });
  });

  it('takes them once a deletion has made room', async () => {
    const { phone } = await overfilled();

    await phone.vault.remove(safe.id);
    await phone.sync.whenIdle();

    expect(phone.sync.getState()).toMatchObject({ waiting: 0, noRoom: 0 });
  });
});
