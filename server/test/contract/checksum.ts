import { appOn } from '../apps';
import { apiOf, checksumIn, checksumOfBlobs, cursorOf, IF_NEW, times, vaultOn } from '../client';
import { edited, newBlob } from '../samples';

const fromHex = (hex) => Buffer.from(hex, 'hex').toString('base64');

export function describeChecksum(store) {
  const api = apiOf(appOn(store));

  describe('X-Checksum', () => {
    const blob = newBlob();
    let vault;

    beforeEach(() => {
      vault = vaultOn(api);
    });

    it('is all zeros for an unknown space', async () => {
      expect(checksumIn(await vault.pull())).toBe('AAAAAAAAAAAAAAAA');
    });

    it("is the XOR of the nonces, a tombstone's included", async () => {
      await vault.putAll([
        newBlob({ nonce: fromHex('ff00ff00ff00ff00ff00ff01') }),
        newBlob({ nonce: fromHex('ff0f0f0f0f0f0f0f0f0f0f03'), deleted: true }),
      ]);

      expect(checksumIn(await vault.pull())).toBe(fromHex('000ff00ff00ff00ff00ff002'));
    });

    it('drops the nonce of a blob that was replaced', async () => {
      const next = edited(blob);

      await vault.putAll([blob, next]);

      expect(checksumIn(await vault.pull())).toBe(next.nonce);
    });

    it.each([
      ['repeated', blob],
      ['refused', edited(blob)],
    ])('is not changed by a PUT that is %s', async (_, sent) => {
      await vault.put(blob);

      await vault.put(sent, IF_NEW);

      expect(checksumIn(await vault.pull())).toBe(blob.nonce);
    });

    it('covers the blobs before the cursor', async () => {
      await vault.put(blob);
      const cursor = cursorOf(await vault.pull());

      expect(checksumIn(await vault.pull(cursor))).toBe(blob.nonce);
    });

    it('is left off a page that is not the last', async () => {
      await vault.putAll([blob, newBlob()]);

      expect(checksumIn(await vault.pullWithin(1))).toBeUndefined();
    });

    it('agrees with its page while others write', async () => {
      async function writeAndPull() {
        await vault.put(newBlob());
        return vault.pull();
      }

      const pages = await Promise.all(times(50, writeAndPull));

      expect(pages.map(checksumIn)).toEqual(pages.map((page) => checksumOfBlobs(page.body)));
    });
  });
}
