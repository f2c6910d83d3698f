import { MAX_BLOB_BYTES, MAX_SPACE_BYTES, VAULT_META_BLOB_ID } from '../../../src/sync/wire';
import { appOn } from '../apps';
import { apiOf, cursorOf, IF_NEW, ifMatch, statusesOf, times, vaultOn } from '../client';
import { edited, newBlob, newSealed, randomBase64 } from '../samples';

export function describePutting(store) {
  const api = apiOf(appOn(store));

  describe('PUT of a new blob', () => {
    it.each([
      ['a tombstone', { deleted: true }],
      ['the VaultMeta blob', { id: VAULT_META_BLOB_ID }],
      ['the highest revision', { revision: Number.MAX_SAFE_INTEGER }],
      ['a time without milliseconds', { updatedAt: '2026-03-01T09:30:00Z' }],
      ['a time with an offset', { updatedAt: '2026-03-01T09:30:00.123456789+02:00' }],
      ['a day that no calendar has', { updatedAt: '0000-02-31T00:00:00.000Z' }],
      ['zero bytes', { nonce: 'A'.repeat(16), ciphertext: 'A'.repeat(400) }],
      ['the largest blob', newSealed(MAX_BLOB_BYTES)],
    ])('keeps %s exactly as it was sent', async (_, changes) => {
      const vault = vaultOn(api);
      const blob = newBlob(changes);

      await vault.put(blob);

      expect(await vault.firstPage()).toEqual([blob]);
    });

    it('passes with If-None-Match', async () => {
      expect((await vaultOn(api).put(newBlob(), IF_NEW)).status).toBe(204);
    });

    it('gets 412 with If-Match', async () => {
      const blob = newBlob();

      expect((await vaultOn(api).put(blob, ifMatch(blob))).status).toBe(412);
    });

    it.each([MAX_BLOB_BYTES + 1, 4 * MAX_BLOB_BYTES])('gets 413 for %d bytes', async (bytes) => {
      expect((await vaultOn(api).put(newBlob(newSealed(bytes)))).status).toBe(413);
    });

    it.each([
      ['revision', 1.5],
      ['revision', '1'],
      ['revision', 2 ** 63],
      ['updatedAt', 'yesterday'],
      ['deleted', undefined],
      ['nonce', 'AAAA'],
      ['ciphertext', ''],
      ['ciphertext', 'AAA'],
      ['ciphertext', 'AB=='],
      ['ciphertext', 'AAA\0'],
    ])('gets 400, naming the key, when %s is %j', async (key, value) => {
      const response = await vaultOn(api).put(newBlob({ [key]: value }));

      expect(response).toMatchObject({
        status: 400,
        body: { error: `Invalid body: ${key} is missing or malformed.` },
      });
    });

    it('gets 400 for a key that the server would not keep', async () => {
      expect((await vaultOn(api).put({ ...newBlob(), title: 'Visa' })).status).toBe(400);
    });

    it('gets 400 when the path names another blob', async () => {
      const request = { method: 'PUT', path: `/blobs/${newBlob().id}`, body: newBlob() };

      expect((await vaultOn(api).send(request)).status).toBe(400);
    });

    it('gets 400 for an If-Match without quotes', async () => {
      const response = await vaultOn(api).put(newBlob(), { 'if-match': randomBase64(12) });

      expect(response.status).toBe(400);
    });
  });

  describe('PUT over a stored blob', () => {
    const stored = newBlob({ revision: 5 });
    let vault;

    beforeEach(async () => {
      vault = vaultOn(api);
      await vault.put(stored);
    });

    it.each([
      ['a higher revision', 6, {}],
      ['the stored nonce in If-Match', 6, ifMatch(stored)],
      ['the stored nonce in If-Match and a lower revision', 2, ifMatch(stored)],
    ])('replaces it, given %s', async (_, revision, headers) => {
      const next = edited(stored, { revision });

      expect((await vault.put(next, headers)).status).toBe(204);
      expect(await vault.firstPage()).toEqual([next]);
    });

    it.each([
      ['the same revision', 5, {}],
      ['a lower revision', 4, {}],
      ['another nonce in If-Match', 6, ifMatch(newBlob())],
      ['If-None-Match', 6, IF_NEW],
    ])('keeps it and answers 412, given %s', async (_, revision, headers) => {
      expect((await vault.put(edited(stored, { revision }), headers)).status).toBe(412);
      expect(await vault.firstPage()).toEqual([stored]);
    });

    it.each([
      ['no precondition', {}],
      ['another nonce in If-Match', ifMatch(newBlob())],
      ['If-None-Match', IF_NEW],
    ])('answers 204 to a repeat with %s', async (_, headers) => {
      expect((await vault.put(stored, headers)).status).toBe(204);
    });

    it('does not count a repeat as a change', async () => {
      const cursor = cursorOf(await vault.pull());

      await vault.put(stored);

      expect((await vault.pull(cursor)).body).toEqual([]);
    });

    it('does not take other ciphertext under the same nonce for a repeat', async () => {
      expect((await vault.put({ ...stored, ciphertext: randomBase64(48) })).status).toBe(412);
    });

    it('lets one of several racing devices win', async () => {
      const responses = await Promise.all(
        times(4, () => vault.put(edited(stored), ifMatch(stored))),
      );

      expect(statusesOf(responses).sort()).toEqual([204, 412, 412, 412]);
    });
  });

  describe('PUT into a space with one byte left', () => {
    const vault = vaultOn(api);
    const small = newBlob(newSealed(99));
    const large = newBlob(newSealed(MAX_BLOB_BYTES - 100));

    beforeAll(async () => {
      const largest = newSealed(MAX_BLOB_BYTES);
      const filling = times(MAX_SPACE_BYTES / MAX_BLOB_BYTES - 1, () => newBlob(largest));
      await vault.putAll([small, large, ...filling]);
    });

    it('gets 507 for a new blob', async () => {
      expect((await vault.put(newBlob())).status).toBe(507);
    });

    it('gets 507 for a blob that outgrows it', async () => {
      expect((await vault.put(edited(small, newSealed(150)))).status).toBe(507);
    });

    it('passes for a blob that shrinks', async () => {
      expect((await vault.put(edited(large, newSealed(MAX_BLOB_BYTES - 101)))).status).toBe(204);
    });

    it('passes for a new blob once one of its size is deleted', async () => {
      await vault.putAll([edited(small, { ...newSealed(120), deleted: true })]);

      expect((await vault.put(newBlob(newSealed(99)))).status).toBe(204);
    });
  });
}
