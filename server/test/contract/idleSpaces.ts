import { appOn } from '../apps';
import { apiOf, checksumIn, cursorOf, fetchRescue, times, vaultOn } from '../client';
import { newBlob, newFileId, newPart, newRescue } from '../samples';

/** Long ago, so that the spaces of other tests are never due. */
const [MADE_ON, NEXT_DAY] = ['2001-03-01', '2001-03-02'];

export function describeIdleSpaces(store) {
  describe('a space that may be idle', () => {
    let today;
    let vault;
    let cursors;
    let rescue;
    const api = apiOf(appOn(store, { clock: { now: () => new Date(today) } }));
    const blob = newBlob();
    const fileId = newFileId();

    beforeEach(async () => {
      today = MADE_ON;
      vault = vaultOn(api);
      const before = cursorOf(await vault.pull());
      await vault.putAll([blob]);
      await vault.putPart(fileId, 0, newPart());
      rescue = newRescue();
      await vault.putRescue(rescue);
      cursors = { before, after: cursorOf(await vault.pull()) };
      today = NEXT_DAY;
    });

    it('stays when it was used on the first day that counts', async () => {
      await store.removeSpacesUnusedSince(MADE_ON);

      expect(await vault.firstPage()).toEqual([blob]);
    });

    it.each([
      ['a pull that finds no change', () => vault.pull(cursors.after)],
      ['a PUT', () => vault.put(newBlob())],
      ['a part is sent', () => vault.putPart(fileId, 1, newPart())],
      ['a part is fetched', () => vault.getPart(fileId, 0)],
      ['its rescue record is sent', () => vault.putRescue(rescue)],
      ['its rescue record is fetched', () => fetchRescue(api, rescue.id)],
    ])('stays after %s', async (_, use) => {
      await use();

      await store.removeSpacesUnusedSince(NEXT_DAY);

      expect(await vault.firstPage()).toContainEqual(blob);
    });

    it('stays erased', async () => {
      today = MADE_ON;
      await vault.erase();

      await store.removeSpacesUnusedSince(NEXT_DAY);

      expect((await vault.pull()).status).toBe(410);
    });

    it("does not take another space's cursors with it", async () => {
      const other = vaultOn(api);
      const cursor = cursorOf(await other.pull());
      await other.put(blob);

      await store.removeSpacesUnusedSince(NEXT_DAY);

      expect((await other.pull(cursor)).body).toEqual([blob]);
    });

    describe('once it is removed', () => {
      beforeEach(() => store.removeSpacesUnusedSince(NEXT_DAY));

      it('is empty', async () => {
        expect(await vault.firstPage()).toEqual([]);
      });

      it('has no files', async () => {
        expect((await vault.listFiles()).body).toEqual([]);
      });

      it('has no rescue record', async () => {
        expect((await fetchRescue(api, rescue.id)).status).toBe(404);
      });

      it('can be filled again, from a new cursor', async () => {
        const cursor = cursorOf(await vault.pull());

        await vault.put(blob);

        expect((await vault.pull(cursor)).body).toEqual([blob]);
      });

      it('starts its checksum afresh', async () => {
        await vault.put(blob);

        expect(checksumIn(await vault.pull())).toBe(blob.nonce);
      });

      describe.each(['before', 'after'])('answers 409 to the cursor from %s its blob', (when) => {
        it('while it is gone', async () => {
          expect((await vault.pull(cursors[when])).status).toBe(409);
        });

        it('when it was made again and holds more than it did', async () => {
          await vault.putAll(times(3, () => newBlob()));

          expect((await vault.pull(cursors[when])).status).toBe(409);
        });
      });
    });
  });
}
