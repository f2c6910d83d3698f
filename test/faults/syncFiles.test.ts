import { duringEachCall, failingEachWrite, stallingEachCall } from './drivers';
import { twinOf } from './twin';
import { cutOffOtherDevices } from '../../src/actions/cutOff';
import { link } from '../../src/actions/link';
import { eraseSyncedCopy, turnOnSync } from '../../src/actions/sync';
import { unlockWithPassword } from '../../src/actions/unlock';
import { readVaultId } from '../../src/sync/syncState';
import { PART_BYTES, partCount } from '../../src/vault/files/parts';
import { filesNamedBy } from '../../src/vault/model/fileRef';
import { deviceWithVault, invite, linkTo, newDevice, reopenDevice, whileOffline } from '../devices';
import { createFakeSyncServer } from '../fakeSyncServer';
import { attach, makeContent, opensAs } from '../files';
import { PASSWORD } from '../stores';
import { detach, except, passport } from '../sync/files';

const server = createFakeSyncServer();
const scan = makeContent('scan.pdf', PART_BYTES + 1);

/** Made once: two phones that have not finished syncing, an invitation, and the server's state. */
let prepared;

async function syncedDeviceWith(content) {
  const app = await deviceWithVault(server, { entries: [passport] });
  const field = await attach(app, passport, content);
  await turnOnSync(app);
  await app.sync.whenIdle();
  return { app, field };
}

beforeAll(async () => {
  const { app: sender, field } = await syncedDeviceWith(makeContent('old.jpg', 100));
  await whileOffline([sender], async () => {
    await detach(sender, passport, field);
    await attach(sender, passport, scan);
  });

  const { app: host } = await syncedDeviceWith(scan);
  const receiver = await newDevice(server);
  receiver.line.carry = except(/\/files/);
  await linkTo(host, receiver);

  prepared = { sender, receiver, invitation: await invite(host, host), dump: server.snapshot() };
});

function resetServer() {
  server.restore(prepared.dump);
  server.requests.length = 0;
}

function onTwinOf(name, action) {
  return async () => {
    resetServer();
    const app = await twinOf(prepared[name].phone, server);
    return { app, act: () => action(app) };
  };
}

const SCENARIOS = {
  'sending a file and deleting another': onTwinOf('sender', ({ sync }) => sync.request()),
  'receiving a file': onTwinOf('receiver', ({ sync }) => sync.request()),
  'cutting off other devices': onTwinOf('receiver', (app) => cutOffOtherDevices(app, PASSWORD)),
  'erasing the synced copy': onTwinOf('receiver', (app) =>
    eraseSyncedCopy(app, { password: PASSWORD }),
  ),
  async 'linking to a vault with a file'() {
    resetServer();
    const app = await newDevice(server);
    return { app, act: () => link(app, prepared.invitation, PASSWORD) };
  },
};

async function hasVault({ phone }) {
  return (await phone.database.all("SELECT 1 FROM slots WHERE name = 'meta'")).length > 0;
}

/** The scan is whole on the device and in its space, if it has one, and nothing is left to do. */
async function expectScanSafe(app) {
  const [file] = filesNamedBy(await app.vault.whenLoaded());
  const { database, key } = app.session.vault();
  const vaultId = await database.read((sql) => readVaultId(sql, key));

  expect(await opensAs(app, file, scan)).toBe(true);
  expect(app.sync.getState()).toMatchObject({
    isCuttingOff: false,
    files: { missingIds: [], unsentIds: [], progress: null, lastDownload: null, problems: [] },
  });
  if (vaultId === null) return;
  const onServer = Array.from(server.files(vaultId), ([id, parts]) => [id, parts.size]);
  expect(onServer).toEqual([[file.id, partCount(file)]]);
}

async function lockAndUnlock(app) {
  app.session.lock('app');
  if (app.session.getState().phase === 'locked') await unlockWithPassword(app, PASSWORD);
}

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  it.each([
    ['whichever write fails', () => failingEachWrite(scenario)],
    ['wherever the app is killed', () => duringEachCall(scenario, ({ phone }) => phone.kill())],
  ])('has the file on both sides after a restart, %s', async (_, interrupted) => {
    for await (const { app } of interrupted()) {
      if (await hasVault(app)) await expectScanSafe(await reopenDevice(app));
    }
  });

  it('has the file on both sides at the next sync, wherever a lock and an unlock come', async () => {
    for await (const { app } of stallingEachCall(scenario, lockAndUnlock)) {
      if (app.session.getState().phase === 'locked') await unlockWithPassword(app, PASSWORD);
      await app.sync.request().then(app.sync.whenIdle);

      await expectScanSafe(app);
    }
  });
});
