import { appOn } from '../apps';
import { apiOf, checkHealth, cursorOf, statusesOf, vaultOn } from '../client';
import { edited, newBlob, newVaultId } from '../samples';

export function describeAccess(store) {
  const api = apiOf(appOn(store));

  async function vaultHolding(blob) {
    const vault = vaultOn(api);
    await vault.putAll([blob]);
    return vault;
  }

  describe('the vault ID', () => {
    it.each([
      ['GET', '/blobs'],
      ['PUT', '/blobs/V1StGXR8_Z5jdHi6B-myT'],
      ['DELETE', '/blobs'],
      ['PUT', '/rescue'],
      ['GET', '/files'],
      ['GET', '/files/V1StGXR8_Z5jdHi6B-myT/0'],
      ['PUT', '/files/V1StGXR8_Z5jdHi6B-myT/0'],
      ['DELETE', '/files/V1StGXR8_Z5jdHi6B-myT'],
    ])('is needed for %s %s', async (method, path) => {
      expect((await api.send({ method, path })).status).toBe(401);
    });

    it('is not needed for GET /health', async () => {
      expect((await checkHealth(api)).status).toBe(200);
    });

    it.each([
      ['is too short', 'Bearer abc'],
      ['is padded', `Bearer ${newVaultId()}=`],
      ['has no scheme', newVaultId()],
      ['has another scheme', `Basic ${newVaultId()}`],
    ])('gets 401 when it %s', async (_, authorization) => {
      const response = await api.send({
        method: 'GET',
        path: '/blobs',
        headers: { authorization },
      });

      expect(response.status).toBe(401);
    });

    it("reads none of another vault's blobs", async () => {
      await vaultHolding(newBlob());

      expect(await vaultOn(api).firstPage()).toEqual([]);
    });

    it("reads none of another vault's blobs with that vault's cursor", async () => {
      const theirs = await vaultHolding(newBlob());
      const theirCursor = cursorOf(await theirs.pull());
      await theirs.put(newBlob());
      const ours = await vaultHolding(newBlob());

      expect((await ours.pull(theirCursor)).body).toEqual([]);
    });

    it("does not overwrite another vault's blob of the same ID", async () => {
      const blob = newBlob();
      const theirs = await vaultHolding(blob);

      await vaultHolding(edited(blob));

      expect(await theirs.firstPage()).toEqual([blob]);
    });

    it("does not erase another vault's blobs", async () => {
      const blob = newBlob();
      const theirs = await vaultHolding(blob);
      const ours = await vaultHolding(blob);

      await ours.erase();

      expect(await theirs.firstPage()).toEqual([blob]);
    });
  });

  describe('DELETE /blobs', () => {
    it('answers 204', async () => {
      const vault = await vaultHolding(newBlob());

      expect((await vault.erase()).status).toBe(204);
    });

    it('makes every later call answer 410', async () => {
      const vault = await vaultHolding(newBlob());
      const cursor = cursorOf(await vault.pull());

      await vault.erase();

      const later = [vault.pull(), vault.pull(cursor), vault.put(newBlob()), vault.erase()];
      expect(statusesOf(await Promise.all(later))).toEqual([410, 410, 410, 410]);
    });

    it('closes a space that was never written to', async () => {
      const vault = vaultOn(api);

      await vault.erase();

      expect((await vault.put(newBlob())).status).toBe(410);
    });

    it('passes when a client labels its empty body as JSON', async () => {
      const headers = { 'content-type': 'application/json' };

      const response = await vaultOn(api).send({ method: 'DELETE', path: '/blobs', headers });

      expect(response.status).toBe(204);
    });
  });
}
