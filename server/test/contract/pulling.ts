import { MAX_BLOB_BYTES } from '../../../src/sync/wire';
import { formatCursor, parseCursor } from '../../src/cursor';
import { appOn } from '../apps';
import { apiOf, cursorOf, times, vaultOn } from '../client';
import { edited, newBlob, newSealed } from '../samples';

export function describePulling(store) {
  const api = apiOf(appOn(store));

  describe('GET /blobs', () => {
    let vault;

    beforeEach(() => {
      vault = vaultOn(api);
    });

    it('shows an unknown vault as an empty space', async () => {
      expect(await vault.pull()).toMatchObject({
        status: 200,
        headers: { 'x-more': 'false' },
        body: [],
      });
    });

    it("gives an empty space a cursor that finds the space's first blob", async () => {
      const cursor = cursorOf(await vault.pull());
      const blob = newBlob();

      await vault.put(blob);

      expect((await vault.pull(cursor)).body).toEqual([blob]);
    });

    it('lists each blob once, oldest change first', async () => {
      const [first, second] = [newBlob(), newBlob()];
      const firstEdited = edited(first);

      await vault.putAll([first, second, firstEdited]);

      expect(await vault.firstPage()).toEqual([second, firstEdited]);
    });

    it('lists only what changed after the cursor', async () => {
      await vault.put(newBlob());
      const cursor = cursorOf(await vault.pull());
      const later = newBlob();

      await vault.put(later);

      expect((await vault.pull(cursor)).body).toEqual([later]);
    });

    it('keeps the cursor when nothing changed', async () => {
      await vault.put(newBlob());
      const cursor = cursorOf(await vault.pull());

      expect(cursorOf(await vault.pull(cursor))).toBe(cursor);
    });

    it('reads an empty "since" as the start', async () => {
      const blob = newBlob();
      await vault.put(blob);

      expect((await vault.send({ method: 'GET', path: '/blobs?since=' })).body).toEqual([blob]);
    });

    it('splits 201 blobs into two pages', async () => {
      const blobs = times(201, () => newBlob());
      await vault.putAll(blobs);

      const first = await vault.pull();
      const second = await vault.pull(cursorOf(first));

      expect(first).toMatchObject({ body: blobs.slice(0, 200), headers: { 'x-more': 'true' } });
      expect(second).toMatchObject({ body: blobs.slice(200), headers: { 'x-more': 'false' } });
    });

    it('promises no more after a last page that is exactly full', async () => {
      await vault.putAll(times(200, () => newBlob()));

      expect((await vault.pull()).headers['x-more']).toBe('false');
    });

    it('ends a page of large blobs at about 1 MiB', async () => {
      await vault.putAll(times(4, () => newBlob(newSealed(MAX_BLOB_BYTES))));

      const { headers } = await vault.pull();

      expect(headers['content-length'] / 2 ** 20).toBeCloseTo(1);
      expect(headers['x-more']).toBe('true');
    });

    it.each([
      ['is ahead of the space', ({ position }) => ({ position: position + 1 })],
      ['is from another epoch', () => ({ epoch: 'another' })],
      ['no server made', () => ({ position: 1e30 })],
    ])('answers 409 to a cursor that %s', async (_, change) => {
      await vault.put(newBlob());
      const cursor = parseCursor(cursorOf(await vault.pull()));

      expect((await vault.pull(formatCursor({ ...cursor, ...change(cursor) }))).status).toBe(409);
    });

    it('tells caches to keep nothing', async () => {
      expect((await vault.pull()).headers['cache-control']).toBe('no-store');
    });
  });
}
