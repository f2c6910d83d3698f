import { appOn, newMemoryStore } from './apps';
import { bearer, newBlob, newPairingId, newRescue, newSealed, newVaultId } from './samples';
import { spaceKeyOf } from '../src/keys';

const remoteAddress = '192.0.2.77';
const [vaultId, pairingId, blob, pairing] = [newVaultId(), newPairingId(), newBlob(), newSealed()];
const rescue = newRescue();
const PRIVATE = [
  remoteAddress,
  vaultId,
  spaceKeyOf(vaultId),
  pairingId,
  blob.id,
  blob.ciphertext,
  pairing.ciphertext,
  rescue.id,
  rescue.ciphertext,
];

const putBlob = { method: 'PUT', url: `/blobs/${blob.id}`, body: blob };
const putPart = {
  method: 'PUT',
  url: `/files/${blob.id}/0`,
  headers: { 'content-type': 'application/octet-stream' },
  body: Buffer.from(blob.ciphertext),
};

const talkativeStore = {
  async putBlob(space, request) {
    throw new RangeError(`Cannot store ${request.blob.ciphertext}\n    at ${space}`);
  },
};

async function send(request, store = newMemoryStore()) {
  const lines = [];
  const app = appOn(store, { logger: { stream: { write: (line) => lines.push(line) } } });
  const headers = { ...bearer(vaultId), 'content-type': 'application/json', ...request.headers };
  const response = await app.inject({ ...request, headers, remoteAddress });
  return { response, lines };
}

const privateValuesIn = (text) => PRIVATE.filter((value) => text.includes(value));

it("logs a request's method, route and status", async () => {
  const { lines } = await send(putBlob);

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'PUT', route: '/blobs/:id', status: 204 },
  ]);
});

it.each([
  ['a blob', putBlob],
  ['a part', putPart],
  ['an unknown part', { method: 'GET', url: putPart.url }],
  ['a pairing', { method: 'PUT', url: `/pairings/${pairingId}`, body: pairing }],
  ['an unknown pairing', { method: 'DELETE', url: `/pairings/${pairingId}` }],
  ['a rescue record', { method: 'PUT', url: '/rescue', body: rescue }],
  ['an unknown rescue record', { method: 'GET', url: `/rescues/${rescue.id}` }],
  ['an unknown route', { method: 'GET', url: `/pairings/${pairingId}` }],
  ['a malformed URL', { method: 'DELETE', url: `/pairings/${pairingId}%` }],
  ['broken JSON', { ...putBlob, body: JSON.stringify(blob).slice(0, -1) }],
])('logs no ID, body or address for %s', async (_, request) => {
  const { lines } = await send(request);

  expect(privateValuesIn(lines.join(''))).toEqual([]);
});

it("logs a failure's class and where it was thrown", async () => {
  const { lines } = await send(putBlob, talkativeStore);

  expect(JSON.parse(lines[0])).toMatchObject({
    errorClass: 'RangeError',
    frames: expect.arrayContaining([expect.stringContaining('logging.test.ts')]),
  });
});

it("keeps a failure's message out of the log and the answer", async () => {
  const { response, lines } = await send(putBlob, talkativeStore);

  expect(response.statusCode).toBe(500);
  expect(privateValuesIn(lines.join('') + response.body)).toEqual([]);
});
