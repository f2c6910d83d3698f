import { appOn, newMemoryStore } from './apps';
import { bearer, newVaultId } from './samples';

const [ANA, BEN, PROXY] = ['192.0.2.1', '192.0.2.2', '198.51.100.1'];

const allowingOne = (options = {}) =>
  appOn(newMemoryStore(), { rateLimitPerMinute: 1, ...options });

const pullFrom = (app, remoteAddress, headers = {}) =>
  app.inject({ url: '/blobs', remoteAddress, headers: { ...bearer(newVaultId()), ...headers } });

afterEach(() => jest.useRealTimers());

it('answers 429 with Retry-After past the limit', async () => {
  const app = allowingOne();
  await pullFrom(app, ANA);

  const response = await pullFrom(app, ANA);

  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('lets an address in again once Retry-After has passed', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const app = allowingOne();
  await pullFrom(app, ANA);
  const refused = await pullFrom(app, ANA);

  jest.advanceTimersByTime(refused.headers['retry-after'] * 1000);

  expect((await pullFrom(app, ANA)).statusCode).toBe(200);
});

it('counts each address apart', async () => {
  const app = allowingOne();
  await pullFrom(app, ANA);

  expect((await pullFrom(app, BEN)).statusCode).toBe(200);
});

it('counts a request that has no vault ID', async () => {
  const app = allowingOne();
  await app.inject({ url: '/blobs', remoteAddress: ANA });

  expect((await pullFrom(app, ANA)).statusCode).toBe(429);
});

it('counts all routes together', async () => {
  const app = allowingOne();
  await app.inject({ method: 'POST', url: '/diagnostics', remoteAddress: ANA });

  expect((await pullFrom(app, ANA)).statusCode).toBe(429);
});

it.each([
  ['no body', { method: 'GET' }],
  ['a broken body', { method: 'PUT', headers: { 'content-type': 'application/json' }, body: '{' }],
])('counts a request for an unknown route, with %s', async (_, request) => {
  const app = allowingOne();
  await app.inject({ ...request, url: '/unknown', remoteAddress: ANA });

  expect((await pullFrom(app, ANA)).statusCode).toBe(429);
});

it('answers 429 for an unknown route past the limit', async () => {
  const app = allowingOne();
  await app.inject('/unknown');

  expect((await app.inject('/unknown')).statusCode).toBe(429);
});

it.each([
  [`${ANA}:50001`, ANA],
  ['[2001:db8::1]:50001', '2001:db8::1'],
  ['[2001:db8::1]', '2001:db8::1'],
  ['[2001:db8::2]:50001', '2001:db8::1'],
  [`${ANA}:50001, ${PROXY}:443`, ANA],
])('counts the forwarded %s with %s', async (forwarded, address) => {
  const app = allowingOne({ trustProxy: PROXY });
  await pullFrom(app, PROXY, { 'x-forwarded-for': forwarded });

  expect((await pullFrom(app, PROXY, { 'x-forwarded-for': address })).statusCode).toBe(429);
});

it('counts the clients behind a trusted proxy apart', async () => {
  const app = allowingOne({ trustProxy: PROXY });
  await pullFrom(app, PROXY, { 'x-forwarded-for': ANA });

  expect((await pullFrom(app, PROXY, { 'x-forwarded-for': BEN })).statusCode).toBe(200);
});

it('ignores X-Forwarded-For from anyone else', async () => {
  const app = allowingOne({ trustProxy: PROXY });
  await pullFrom(app, ANA);

  expect((await pullFrom(app, ANA, { 'x-forwarded-for': BEN })).statusCode).toBe(429);
});

it('never limits the health check', async () => {
  const app = allowingOne();
  await app.inject('/health');

  expect((await app.inject('/health')).statusCode).toBe(200);
});
