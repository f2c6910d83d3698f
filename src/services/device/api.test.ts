import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { runInThisContext } from 'node:vm';

import { createApi } from './api';
import { pause } from '../../lib/slices';
import { BYTES_TYPE } from '../api';

// The presets leave `fetch` without its native half, so Node's own stands in for it.
const nodeFetch = runInThisContext('fetch');
const PULL = { method: 'GET', path: '/blobs' };
let server;

beforeEach(() => {
  global.fetch = jest.fn(nodeFetch);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function serve(answer = (response) => response.end()) {
  const received = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    received.push({ method, url, headers, body: await text(request) });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { api: createApi(`http://127.0.0.1:${server.address().port}/api/`), received };
}

it('sends the method, headers and JSON body to the path under the address', async () => {
  const { api, received } = await serve();
  const headers = { 'If-None-Match': '*' };
  await api.send({ method: 'PUT', path: '/blobs/a', headers, body: { revision: 1 } });
  expect(received).toMatchObject([
    {
      method: 'PUT',
      url: '/api/blobs/a',
      headers: { 'if-none-match': '*', 'content-type': 'application/json' },
      body: '{"revision":1}',
    },
  ]);
});

it('sends only the bytes of a view, and labels them as bytes', async () => {
  const { api, received } = await serve();
  const body = new TextEncoder().encode('before part after').subarray(7, 11);
  await api.send({ method: 'PUT', path: '/files/a/0', body });
  expect(received).toMatchObject([{ headers: { 'content-type': BYTES_TYPE }, body: 'part' }]);
});

it('returns bytes that are no text unchanged', async () => {
  const bytes = [0, 0xff, 0xc3, 0x28];
  const { api } = await serve((response) =>
    response.setHeader('Content-Type', BYTES_TYPE).end(Buffer.from(bytes)),
  );
  const { body } = await api.send({ method: 'GET', path: '/files/a/0' });
  expect([...body]).toEqual(bytes);
});

it('names no content type when there is no body', async () => {
  const { api, received } = await serve();
  await api.send({ method: 'DELETE', path: '/blobs' });
  expect(received[0].headers).not.toHaveProperty('content-type');
});

it('escapes the query', async () => {
  const { api, received } = await serve();
  await api.send({ ...PULL, query: { since: 'a&b=c' } });
  expect(received[0].url).toBe('/api/blobs?since=a%26b%3Dc');
});

it('returns the parsed body and the headers in lower case', async () => {
  const { api } = await serve((response) => response.setHeader('X-Cursor', '7').end('[1]'));
  const response = await api.send(PULL);
  expect(response).toMatchObject({ status: 200, headers: { 'x-cursor': '7' }, body: [1] });
});

it('resolves with the status and text of a refusal', async () => {
  const { api } = await serve((response) => response.writeHead(502).end('Bad gateway'));
  expect(await api.send(PULL)).toMatchObject({ status: 502, body: 'Bad gateway' });
});

it('does not follow a redirect', async () => {
  const { api } = await serve((response) => response.writeHead(307, { location: '/moved' }).end());
  expect(await api.send(PULL)).toMatchObject({ status: 307 });
});

it('asks that the answer is not cached', async () => {
  const { api, received } = await serve();
  await api.send(PULL);
  expect(received[0].headers['cache-control']).toBe('no-store');
});

it('tells fetch itself to leave out redirects and cookies', async () => {
  const { api } = await serve();
  await api.send(PULL);
  expect(fetch.mock.lastCall[1]).toMatchObject({ redirect: 'manual', credentials: 'omit' });
});

describe('on a slow line', () => {
  /** Answers after `waitSeconds`, and then sends each piece of the body `gapSeconds` after the last. */
  async function outcomeOf(request, { waitSeconds = 0, gapSeconds = 0 }) {
    const { api } = await serve();
    jest.useFakeTimers();
    const pieces = ['[1,', '2,', '3]'].map((piece) => Buffer.from(piece));
    const read = () =>
      pause(gapSeconds * 1000).then(() => ({ done: pieces.length === 0, value: pieces.shift() }));
    const answer = { status: 200, headers: new Headers(), body: { getReader: () => ({ read }) } };
    fetch.mockImplementation(() => pause(waitSeconds * 1000).then(() => answer));
    const outcome = api.send(request).then(
      ({ body }) => body,
      () => 'gave up',
    );
    await jest.advanceTimersByTimeAsync(120_000);
    return outcome;
  }

  it('reads an answer for as long as it keeps arriving', async () => {
    expect(await outcomeOf(PULL, { gapSeconds: 9 })).toEqual([1, 2, 3]);
  });

  it('gives up on an answer that stalls for ten seconds', async () => {
    expect(await outcomeOf(PULL, { gapSeconds: 11 })).toBe('gave up');
  });

  it('gives up when no answer begins in ten seconds', async () => {
    expect(await outcomeOf(PULL, { waitSeconds: 11 })).toBe('gave up');
  });

  it('gives the largest entry the time to upload at 30 kB/s', async () => {
    const put = { method: 'PUT', path: '/blobs/a', body: { ciphertext: 'A'.repeat(350_000) } };
    expect(await outcomeOf(put, { waitSeconds: 13 })).toEqual([1, 2, 3]);
  });

  it('gives a part the time to upload while an entry takes most of that line', async () => {
    const put = { method: 'PUT', path: '/files/a/0', body: new Uint8Array(131_100) };
    expect(await outcomeOf(put, { waitSeconds: 20 })).toEqual([1, 2, 3]);
  });
});

it('stops when the caller aborts', async () => {
  const controller = new AbortController();
  const { api } = await serve(() => controller.abort());
  const sending = api.send({ ...PULL, signal: controller.signal });
  await expect(sending).rejects.toThrow('The API did not answer.');
});

it('rejects without any part of the request', async () => {
  const { api } = await serve((response) => response.destroy());
  const secrets = { headers: { Authorization: 'Bearer marked' }, body: { nonce: 'marked' } };
  const [outcome] = await Promise.allSettled([api.send({ ...PULL, method: 'PUT', ...secrets })]);
  expect(outcome.status).toBe('rejected');
  expect(inspect(outcome.reason, { depth: null, showHidden: true })).not.toContain('marked');
});
