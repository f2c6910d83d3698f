import { Readable } from 'node:stream';

import { appOn, newMemoryStore } from './apps';
import {
  bearer,
  newBlob,
  newFileId,
  newPairingId,
  newRescue,
  newSealed,
  newVaultId,
  usageReport,
} from './samples';

const [ANA, BEN, PROXY] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];

const blob = newBlob();
const putBlob = { method: 'PUT', url: `/blobs/${blob.id}`, body: blob };

let now;
beforeEach(() => {
  now = new Date('2026-03-01T23:00:00.000Z');
});

const appWith = (options) => appOn(newMemoryStore(), { clock: { now: () => now }, ...options });

/** Each request names a new vault. */
function sendFrom(app, remoteAddress, request = putBlob) {
  const headers = { ...bearer(newVaultId()), ...request.headers };
  return app.inject({ ...request, headers, remoteAddress });
}

const roomForOne = ({ body }) => ({ uploadMibPerDay: JSON.stringify(body).length / 2 ** 20 });

describe.each([
  ['new spaces', { newSpacesPerDay: 1 }],
  ['uploads', roomForOne(putBlob)],
])('a spent budget of %s', (_, budget) => {
  let app;

  beforeEach(async () => {
    app = appWith({ ...budget, trustProxy: PROXY });
    expect((await sendFrom(app, ANA)).statusCode).toBe(204);
  });

  it('answers 429, with the seconds until midnight UTC', async () => {
    expect(await sendFrom(app, ANA)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '3600' },
    });
  });

  it('is whole again at midnight', async () => {
    now = new Date('2026-03-02T00:00:00.000Z');

    expect((await sendFrom(app, ANA)).statusCode).toBe(204);
  });

  it('does not stop another address', async () => {
    expect((await sendFrom(app, BEN)).statusCode).toBe(204);
  });

  it('does not stop a pull', async () => {
    expect((await sendFrom(app, ANA, { url: '/blobs' })).statusCode).toBe(200);
  });

  it('stops the same address when it is forwarded with a port', async () => {
    const request = { ...putBlob, headers: { 'x-forwarded-for': `${ANA}:50001` } };

    expect((await sendFrom(app, PROXY, request)).statusCode).toBe(429);
  });
});

it('gives one budget to a whole IPv6 /64', async () => {
  const app = appWith({ newSpacesPerDay: 1 });
  await sendFrom(app, '2001:db8::1');

  expect((await sendFrom(app, '2001:db8::2')).statusCode).toBe(429);
});

it.each([
  ['a pairing', { method: 'PUT', url: `/pairings/${newPairingId()}`, body: newSealed() }],
  ['a rescue record', { method: 'PUT', url: '/rescue', body: newRescue() }],
  ['a report', { method: 'POST', url: '/diagnostics', body: usageReport }],
])('counts %s as an upload', async (_, request) => {
  const app = appWith(roomForOne(request));
  await sendFrom(app, ANA, request);

  expect((await sendFrom(app, ANA, request)).statusCode).toBe(429);
});

it('counts an upload that does not state its length', async () => {
  const app = appWith(roomForOne(putBlob));
  await sendFrom(app, ANA, {
    ...putBlob,
    headers: { 'content-type': 'application/json', 'transfer-encoding': 'chunked' },
    body: Readable.from([JSON.stringify(blob)]),
  });

  expect((await sendFrom(app, ANA)).statusCode).toBe(429);
});

describe('a day of files that has spent the budget of uploads', () => {
  const putPart = {
    method: 'PUT',
    url: `/files/${newFileId()}/0`,
    headers: { 'content-type': 'application/octet-stream' },
    body: Buffer.alloc(1024),
  };
  let app;

  beforeEach(async () => {
    app = appWith({ uploadMibPerDay: 1 / 1024 });
    expect((await sendFrom(app, ANA, putPart)).statusCode).toBe(204);
  });

  it('stops the next part', async () => {
    expect((await sendFrom(app, ANA, putPart)).statusCode).toBe(429);
  });

  it('does not stop a blob', async () => {
    expect((await sendFrom(app, ANA, putBlob)).statusCode).toBe(204);
  });
});
