import { createFakeSyncServer } from './fakeSyncServer';
import { bearer, edited, newBlob, newVaultId } from '../server/test/samples';

const headers = bearer(newVaultId());

async function serverHolding(blob) {
  const server = createFakeSyncServer();
  await put(server, blob);
  return server;
}

const put = (server, blob) =>
  server.api.send({ method: 'PUT', path: `/blobs/${blob.id}`, headers, body: blob });
const pull = (server, query = {}) =>
  server.api.send({ method: 'GET', path: '/blobs', headers, query });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('answers under a phone preset while the timers are frozen', async () => {
  const blob = newBlob();
  const server = await serverHolding(blob);

  expect(await pull(server)).toMatchObject({ status: 200, body: [blob] });
});

it('passes a refusal on as a status', async () => {
  const response = await put(createFakeSyncServer(), newBlob({ revision: -1 }));

  expect(response.status).toBe(400);
});

it('logs every request', async () => {
  const server = await serverHolding(newBlob());

  await pull(server);

  expect(server.requests.map((request) => request.method)).toEqual(['PUT', 'GET']);
});

it('forgets what was written after the snapshot that it restores', async () => {
  const blob = newBlob();
  const server = await serverHolding(blob);
  const snapshot = server.snapshot();
  await put(server, edited(blob));

  server.restore(snapshot);

  expect(server.blobs()).toEqual([blob]);
});

it('serves an overwritten blob to a reader that was up to date', async () => {
  const blob = newBlob();
  const server = await serverHolding(blob);
  const since = (await pull(server)).headers['x-cursor'];

  server.overwriteBlob({ ...blob, deleted: true });

  expect((await pull(server, { since })).body).toEqual([{ ...blob, deleted: true }]);
});

it('refuses earlier cursors after a restore with a new epoch', async () => {
  const server = await serverHolding(newBlob());
  const since = (await pull(server)).headers['x-cursor'];

  server.restore(server.snapshot(), { newEpoch: true });

  expect((await pull(server, { since })).status).toBe(409);
});

it('expires a space that was used today, when asked to', async () => {
  const server = await serverHolding(newBlob());

  await server.expireSpaces();

  expect(server.blobs()).toEqual([]);
});
