import fc from 'fast-check';

import { crashReport, usageReport } from '../samples';

const oddText = fc.oneof(
  fc.constantFrom('', '\0', '\ud800', '%', '%00', "'", '"', '\\', '\n', '=', '/', 'ſ', '__proto__'),
  fc.constantFrom('9'.repeat(30), 'A'.repeat(5000)),
  fc.string(),
  fc.string({ unit: 'binary' }),
);

const oddValue = fc.oneof(
  oddText,
  fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 2 ** 63, 1e308),
  fc.constantFrom('0000-01-01T00:00:00.000Z', '2026-02-31T23:59:59.999+23:59', 'infinity'),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.maxSafeInteger(),
  fc.base64String(),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The text with a few characters cut out, put in or replaced. */
const spliced = (text) =>
  fc
    .tuple(fc.nat(text.length), fc.nat(3), oddText)
    .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut));

/** The JSON value with one part, at any depth, changed, removed or added. */
function mutated(value) {
  if (typeof value === 'string') return fc.oneof(spliced(value), oddValue);
  if (typeof value !== 'object') return oddValue;

  const withPart = (key, part) =>
    Array.isArray(value) ? [...value, part] : { ...value, [key]: part };
  const changed = Object.entries(value).map(([key, part]) =>
    fc.option(mutated(part), { nil: undefined }).map((next) => withPart(key, next)),
  );
  const added = fc.tuple(oddText, oddValue).map(([key, part]) => withPart(key, part));
  return fc.oneof(...changed, added, oddValue);
}

/** Most parts of a request stay valid, so that a bad one is met deep in the server. */
const mostly = (valid, ...invalid) =>
  fc.oneof({ arbitrary: valid, weight: 4 }, { arbitrary: fc.oneof(...invalid), weight: 1 });

const near = (text) => mostly(fc.constant(text), spliced(text));
const inUrl = (text) =>
  fc.oneof(
    near(text),
    near(text).map((part) => encodeURIComponent(part.toWellFormed())),
  );
const rarely = (text) => mostly(fc.constant(undefined), fc.constant(text), spliced(text));

const bodyNear = (value) =>
  fc.oneof(
    near(JSON.stringify(value)),
    mutated(value).map((next) => JSON.stringify(next)),
  );

/** A header that comes out undefined is left off. */
const headersOf = (headers) =>
  fc
    .record(headers)
    .map((values) => Object.entries(values).filter(([, value]) => value !== undefined))
    .map(Object.fromEntries);

const request = (method, prefix, rest, { headers = {}, body = fc.constant(undefined) } = {}) =>
  fc.record({
    method: fc.constant(method),
    url: inUrl(rest).map((text) => prefix + text),
    headers: headersOf({ 'content-type': near('application/json'), ...headers }),
    body,
  });

const FILE_ID = 'F'.repeat(21);
const PAIRING_ID = 'P'.repeat(43);
const RESCUE_ID = 'R'.repeat(43);
const sealed = { nonce: 'N'.repeat(16), ciphertext: 'C'.repeat(64) };
const blob = {
  id: 'B'.repeat(21),
  revision: 1,
  updatedAt: '2026-03-01T09:30:00.000Z',
  deleted: false,
  ...sealed,
};

/** One of a thousand vaults, so that requests meet both new spaces and used ones. */
const bearerNear = (letter) =>
  fc.nat(999).chain((number) => near(`Bearer ${String(number).padEnd(43, letter)}`));

export const MUTATED_REQUESTS = {
  'GET /blobs': request('GET', '/blobs?since=', '', {
    headers: { authorization: bearerNear('V') },
  }),
  'PUT /blobs/:id': request('PUT', '/blobs/', blob.id, {
    headers: {
      authorization: bearerNear('V'),
      'if-match': rarely(`"${blob.nonce}"`),
      'if-none-match': rarely('*'),
    },
    body: bodyNear(blob),
  }),
  'DELETE /blobs': request('DELETE', '/blobs', '', {
    headers: { authorization: bearerNear('E') },
    body: rarely('{}'),
  }),
  'GET /files': request('GET', '/files', '', { headers: { authorization: bearerNear('V') } }),
  'PUT /files/:id/:index': request('PUT', '/files/', `${FILE_ID}/0`, {
    headers: { authorization: bearerNear('V'), 'content-type': near('application/octet-stream') },
    body: near(sealed.ciphertext),
  }),
  'GET /files/:id/:index': request('GET', '/files/', `${FILE_ID}/0`, {
    headers: { authorization: bearerNear('V') },
  }),
  'DELETE /files/:id': request('DELETE', '/files/', FILE_ID, {
    headers: { authorization: bearerNear('V') },
  }),
  'PUT /pairings/:id': request('PUT', '/pairings/', PAIRING_ID, { body: bodyNear(sealed) }),
  'DELETE /pairings/:id': request('DELETE', '/pairings/', PAIRING_ID, { body: rarely('{}') }),
  'PUT /rescue': request('PUT', '/rescue', '', {
    headers: { authorization: bearerNear('V') },
    body: bodyNear({ id: RESCUE_ID, ...sealed }),
  }),
  'GET /rescues/:id': request('GET', '/rescues/', RESCUE_ID),
  'POST /diagnostics': request('POST', '/diagnostics', '', {
    body: fc.oneof(bodyNear(usageReport), bodyNear(crashReport)),
  }),
  'GET /health': request('GET', '/health', ''),
};

/** Pulls with a real cursor, damaged. */
export const pullsNear = (cursor, authorization) =>
  request('GET', '/blobs?since=', cursor, { headers: { authorization: near(authorization) } });
