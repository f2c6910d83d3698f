import {
  MAX_PART_BYTES,
  MAX_SPACE_FILE_BYTES,
  MAX_SPACE_PARTS,
  MIN_PART_BYTES,
} from '../../../src/sync/wire';
import { appOn } from '../apps';
import { apiOf, statusesOf, times, vaultOn } from '../client';
import { newBlob, newFileId, newPart } from '../samples';

export function describeFiles(store, setFileUsage) {
  const api = apiOf(appOn(store));
  const id = newFileId();
  const part = newPart(100);

  describe('files', () => {
    let vault;

    beforeEach(async () => {
      vault = vaultOn(api);
      await vault.putPart(id, 0, part);
    });

    it('gives a part of the largest size back, byte for byte', async () => {
      const largest = newPart(MAX_PART_BYTES);
      await vault.putPart(id, 1, largest);

      const { body } = await vault.getPart(id, 1);

      expect(Buffer.compare(body, largest)).toBe(0);
    });

    it('keeps a part out of caches', async () => {
      expect((await vault.getPart(id, 0)).headers['cache-control']).toBe('no-store');
    });

    it('answers 404 for a part that is not stored', async () => {
      expect((await vault.getPart(id, 1)).status).toBe(404);
    });

    it('replaces a part with a later one', async () => {
      const later = newPart(40);

      await vault.putPart(id, 0, later);

      expect((await vault.getPart(id, 0)).body).toEqual(later);
    });

    it('lists the parts and bytes that are stored of a file', async () => {
      await vault.putPart(id, 7, newPart(50));

      expect((await vault.listFiles()).body).toEqual([{ id, parts: 2, bytes: 150 }]);
    });

    it('deletes every part of one file, and no other', async () => {
      const other = newFileId();
      await vault.putPart(id, 1, part);
      await vault.putPart(other, 0, part);

      await vault.deleteFile(id);

      expect((await vault.listFiles()).body).toMatchObject([{ id: other }]);
    });

    it('answers 204 to deleting a file that is not stored', async () => {
      expect((await vault.deleteFile(newFileId())).status).toBe(204);
    });

    it('shows another vault nothing', async () => {
      const other = vaultOn(api);

      expect((await other.listFiles()).body).toEqual([]);
      expect((await other.getPart(id, 0)).status).toBe(404);
    });

    it('lets another vault neither replace nor delete a part', async () => {
      const other = vaultOn(api);

      await other.putPart(id, 0, newPart(40));
      await other.deleteFile(id);

      expect((await vault.getPart(id, 0)).body).toEqual(part);
    });

    it('answers 410 to every call once the space is erased', async () => {
      await vault.erase();

      const calls = [
        vault.putPart(id, 0, part),
        vault.getPart(id, 0),
        vault.listFiles(),
        vault.deleteFile(id),
      ];
      expect(statusesOf(await Promise.all(calls))).toEqual([410, 410, 410, 410]);
    });

    it.each([
      [204, "an empty file's part", newPart(MIN_PART_BYTES)],
      [400, 'less than a nonce and a tag', newPart(MIN_PART_BYTES - 1)],
      [400, 'no bytes', newPart(0)],
      [400, 'no body', undefined],
      [400, 'JSON', { sealed: 'A'.repeat(100) }],
      [413, 'a part over the limit', newPart(MAX_PART_BYTES + 1)],
    ])('answers %d to a PUT of %s', async (status, _, body) => {
      expect((await vault.putPart(id, 0, body)).status).toBe(status);
    });

    it.each(['-1', '1.5', '1e2', 'thumbnail', MAX_SPACE_PARTS])(
      'answers 400 to the index %s',
      async (index) => {
        const calls = [vault.putPart(id, index, part), vault.getPart(id, index)];

        expect(statusesOf(await Promise.all(calls))).toEqual([400, 400]);
      },
    );

    it('answers 400 to a malformed ID', async () => {
      const calls = [vault.putPart('a', 0, part), vault.getPart('a', 0), vault.deleteFile('a')];

      expect(statusesOf(await Promise.all(calls))).toEqual([400, 400, 400]);
    });

    describe.each([
      ['bytes', { partCount: 1, partBytes: MAX_SPACE_FILE_BYTES - part.length }],
      ['parts', { partCount: MAX_SPACE_PARTS - 1, partBytes: part.length }],
    ])('in a space that is one part short of its limit of %s', (_, usage) => {
      const putNew = () => vault.putPart(newFileId(), 0, part);

      beforeEach(() => setFileUsage(vault.id, usage));

      it('gives the room to one of several racing parts', async () => {
        const responses = await Promise.all(times(4, putNew));

        expect(statusesOf(responses).sort()).toEqual([204, 507, 507, 507]);
      });

      it('counts a part once, however many PUTs of it race', async () => {
        const responses = await Promise.all(times(4, () => vault.putPart(id, 1, part)));

        expect(statusesOf(responses)).toEqual([204, 204, 204, 204]);
      });

      it('gets back the room of a deleted file once, however many DELETEs race', async () => {
        await putNew();

        await Promise.all(times(4, () => vault.deleteFile(id)));

        expect(statusesOf([await putNew(), await putNew()])).toEqual([204, 507]);
      });

      it('takes blobs when it is full', async () => {
        await putNew();

        expect((await vault.put(newBlob())).status).toBe(204);
      });
    });

    it('counts a replaced part at its new size', async () => {
      await setFileUsage(vault.id, { partCount: 1, partBytes: MAX_SPACE_FILE_BYTES });

      await vault.putPart(id, 0, newPart(60));

      expect((await vault.putPart(id, 1, newPart(41))).status).toBe(507);
      expect((await vault.putPart(id, 1, newPart(40))).status).toBe(204);
    });
  });
}
