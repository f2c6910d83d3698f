import { MAX_BLOB_BYTES } from '../../../src/sync/wire';
import { appOn } from '../apps';
import { apiOf, cursorOf, times, vaultOn } from '../client';
import { newBlob, newSealed } from '../samples';

export function describePageSize(store) {
  const api = apiOf(appOn(store));

  describe('GET /blobs with maxBytes', () => {
    const vault = vaultOn(api);
    const [first, second, third] = times(3, () => newBlob(newSealed(1000)));
    const bytesOfTwo = JSON.stringify([first, second]).length;

    beforeAll(() => vault.putAll([first, second, third]));

    it('fills the body up to that size', async () => {
      expect(await vault.pullWithin(bytesOfTwo)).toMatchObject({
        body: [first, second],
        headers: { 'content-length': String(bytesOfTwo), 'x-more': 'true' },
      });
    });

    it('leaves out a blob that would pass it by one byte', async () => {
      expect((await vault.pullWithin(bytesOfTwo - 1)).body).toEqual([first]);
    });

    it.each([0, 1, 1000])('gives one blob though it is over %d bytes', async (maxBytes) => {
      expect((await vault.pullWithin(maxBytes)).body).toEqual([first]);
    });

    it('goes on from the last blob that it gave', async () => {
      const cursor = cursorOf(await vault.pullWithin(bytesOfTwo - 1));

      expect((await vault.pullWithin(bytesOfTwo, cursor)).body).toEqual([second, third]);
    });

    it("does not raise the server's own limit", async () => {
      const large = vaultOn(api);
      await large.putAll(times(4, () => newBlob(newSealed(MAX_BLOB_BYTES))));

      expect((await large.pullWithin('9'.repeat(30))).body).toHaveLength(3);
    });

    it.each(['', '-1', '1.5', '64k'])('answers 400 to %j', async (maxBytes) => {
      expect((await vault.pullWithin(maxBytes)).status).toBe(400);
    });
  });
}
