import {
  afterAttachingOver,
  except,
  fileRequestsDuring,
  fileStatusOf,
  headlineOn,
  holdRequests,
  pairWithPhoto,
  passport,
  photo,
  refusing,
  syncFully,
} from './files';
import { offerLink } from '../../src/actions/offerLink';
import { repairVault } from '../../src/actions/repair';
import { turnOffSync } from '../../src/actions/sync';
import { expectedFrom } from '../../src/sync/status';
import {
  blobOf,
  linkedPair,
  NETWORKS,
  reopenDevice,
  sortedTitles,
  syncedPhone,
  syncInTurn,
} from '../devices';
import { pinEntry } from '../entries';
import { attach, makeContent, opensAs } from '../files';
import { save } from '../history';

const MINUTE = 60_000;

it.each([0, 131_072, 300_000])('brings a file of %d bytes to the other device', async (size) => {
  const { phone, tablet } = await linkedPair([passport]);
  const content = makeContent('scan.pdf', size);
  const { file } = await attach(phone, passport, content);

  await syncFully(phone, tablet);

  expect(await opensAs(tablet, file, content)).toBe(true);
});

it("sends neither a file's content, nor its name, nor its key", async () => {
  const { server, file } = await pairWithPhoto();

  const sent = Buffer.concat(
    server.requests.map(({ body, path }) =>
      Buffer.from(ArrayBuffer.isView(body) ? body : JSON.stringify({ body, path })),
    ),
  );

  const secrets = [Buffer.from(photo.bytes.slice(0, 16)), file.name, file.key];
  expect(secrets.filter((secret) => sent.includes(secret))).toEqual([]);
});

it('sends no file whose entry the server has refused', async () => {
  const { server } = await afterAttachingOver(except(/PUT \/blobs/, refusing(507)));

  expect(server.files().size).toBe(0);
});

describe('while a file is on its way', () => {
  async function sending() {
    const pair = await linkedPair([passport]);
    const held = holdRequests(pair.phone, /PUT \/files\/.*\/1/);
    const { file } = await attach(pair.phone, passport, photo);
    await held.reached;
    return { ...pair, ...held, file };
  }

  it('sends an edit', async () => {
    const { server, phone } = await sending();
    const bike = pinEntry('Bike', '0042');

    await save(phone, bike);
    await syncInTurn(phone);

    expect(blobOf(server, bike.id)).toBeDefined();
  });

  it("receives another device's edit", async () => {
    const { phone, tablet } = await sending();
    await save(tablet, pinEntry('Bike', '0042'));

    await syncInTurn(tablet, phone);

    expect(sortedTitles(phone)).toEqual(['Bike', 'Passport']);
  });

  it('sends a smaller file first that was added since', async () => {
    const { server, phone } = await sending();
    const heldAgain = holdRequests(phone, /PUT \/files\/.*\/1/);

    const { file } = await attach(phone, passport, makeContent('small.jpg', 100));
    await heldAgain.reached;

    expect(server.files().has(file.id)).toBe(true);
  });

  it.each([
    ['offers a link code', offerLink],
    ['repairs the vault', repairVault],
  ])('%s', async (_, action) => {
    const { phone } = await sending();

    await expect(action(phone)).resolves.toBeDefined();
  });

  it('says how far it has got', async () => {
    const { phone, file } = await sending();

    expect(fileStatusOf(phone)).toMatchObject({
      unsentIds: [file.id],
      progress: { done: 1, total: 3 },
    });
  });

  it('tells the other device where the rest must come from', async () => {
    const { tablet, file } = await sending();

    await syncFully(tablet);

    expect(expectedFrom(tablet.sync.getState(), file, { isOn: true })).toBe('otherDevice');
  });

  it.each([
    ['locking', (phone) => phone.session.lock('user')],
    ['turning sync off', turnOffSync],
  ])('stops on %s', async (_, interrupt) => {
    const { server, phone, file, release } = await sending();

    await interrupt(phone);
    release();
    await phone.sync.whenIdle();

    expect(server.files().get(file.id).size).toBe(1);
  });
});

describe('after the line broke off', () => {
  it('sends only the remaining part, even after a restart', async () => {
    const { server, phone } = await afterAttachingOver(except(/PUT \/files\/.*\/2/));
    phone.line.carry = NETWORKS.online;

    const requests = await fileRequestsDuring(server, () => reopenDevice(phone));

    expect(requests).toEqual(['GET /files', 'GET /files/ID/2', 'PUT /files/ID/2']);
  });

  it('fetches only the remaining part, even after a restart', async () => {
    const { server, tablet } = await pairWithPhoto();
    tablet.line.carry = except(/GET \/files\/.*\/2/);
    await syncFully(tablet);
    tablet.line.carry = NETWORKS.online;

    const requests = await fileRequestsDuring(server, () => reopenDevice(tablet));

    expect(requests).toEqual(['GET /files', 'GET /files/ID/2']);
  });

  it('tries again by itself in two seconds', async () => {
    const { phone } = await afterAttachingOver(except(/PUT \/files/));
    phone.line.carry = NETWORKS.online;

    phone.phone.timers.pass(2000);
    await phone.sync.whenIdle();

    expect(headlineOn(phone)).toBe('upToDate');
  });

  it('counts just the unsent file after a restart with no network', async () => {
    const { phone } = await pairWithPhoto();
    phone.line.carry = NETWORKS.offline;
    const { file } = await attach(phone, passport);

    expect(fileStatusOf(await reopenDevice(phone)).unsentIds).toEqual([file.id]);
  });
});

describe('"Up to date"', () => {
  /** What the check gave at each moment at which the device said so. */
  function wheneverUpToDate(device, check) {
    const results = new Set();
    device.sync.subscribe(() => headlineOn(device) === 'upToDate' && results.add(check()));
    return results;
  }

  it('never shows before the file has gone up', async () => {
    const { server, phone } = await syncedPhone({ entries: [passport] });
    const partsSent = wheneverUpToDate(phone, () => [...server.files().values()][0]?.size);

    await attach(phone, passport, photo);
    await phone.sync.whenIdle();

    expect(partsSent).toEqual(new Set([3]));
  });

  it('never shows before the file that a poll found has arrived', async () => {
    const { tablet, file } = await pairWithPhoto();
    const arrivals = wheneverUpToDate(tablet, () => tablet.files.getState().arrivals[file.id]);

    tablet.phone.timers.pass(MINUTE);
    await tablet.sync.whenIdle();

    expect(arrivals).toEqual(new Set([3]));
  });
});
