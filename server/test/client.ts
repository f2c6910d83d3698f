import { bearer, newVaultId } from './samples';
import { checksumOf } from '../../src/sync/wire';
import { inject } from '../../test/fakeSyncServer';

export const apiOf = (app) => ({ send: (request) => inject(app, request) });

export const ifMatch = (blob) => ({ 'if-match': `"${blob.nonce}"` });
export const IF_NEW = { 'if-none-match': '*' };

export const cursorOf = (page) => page.headers['x-cursor'];
export const checksumIn = (page) => page.headers['x-checksum'];
export const checksumOfBlobs = (blobs) => checksumOf(blobs.map((blob) => blob.nonce));

/** The blob routes, as one vault calls them. */
export function vaultOn(api, id = newVaultId()) {
  const send = (request) =>
    api.send({ ...request, headers: { ...bearer(id), ...request.headers } });
  const pull = (since?) => send({ method: 'GET', path: '/blobs', query: since && { since } });
  const put = (blob, headers = {}) =>
    send({ method: 'PUT', path: `/blobs/${blob.id}`, headers, body: blob });

  return {
    id,
    send,
    pull,
    pullWithin: (maxBytes, since = '') =>
      send({ method: 'GET', path: '/blobs', query: { since, maxBytes: String(maxBytes) } }),
    put,
    async putAll(blobs) {
      for (const blob of blobs) expect((await put(blob)).status).toBe(204);
    },
    firstPage: async () => (await pull()).body,
    putPart: (file, index, body) => send({ method: 'PUT', path: `/files/${file}/${index}`, body }),
    getPart: (file, index) => send({ method: 'GET', path: `/files/${file}/${index}` }),
    listFiles: () => send({ method: 'GET', path: '/files' }),
    deleteFile: (file) => send({ method: 'DELETE', path: `/files/${file}` }),
    putRescue: (body) => send({ method: 'PUT', path: '/rescue', body }),
    erase: () => send({ method: 'DELETE', path: '/blobs' }),
  };
}

export const offerPairing = (api, id, body) =>
  api.send({ method: 'PUT', path: `/pairings/${id}`, body });
export const claimPairing = (api, id) => api.send({ method: 'DELETE', path: `/pairings/${id}` });
export const fetchRescue = (api, id) => api.send({ method: 'GET', path: `/rescues/${id}` });
export const sendReport = (api, body) => api.send({ method: 'POST', path: '/diagnostics', body });
export const checkHealth = (api) => api.send({ method: 'GET', path: '/health' });

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const statusesOf = (responses) => responses.map((response) => response.status);
