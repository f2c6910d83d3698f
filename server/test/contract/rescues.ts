import { MAX_RESCUE_BYTES } from '../../../src/sync/wire';
import { appOn } from '../apps';
import { apiOf, fetchRescue, statusesOf, times, vaultOn } from '../client';
import { newRescue, newSealed } from '../samples';

const recordOf = ({ nonce, ciphertext }) => ({ nonce, ciphertext });

export function describeRescues(store) {
  const api = apiOf(appOn(store));

  describe('a rescue record', () => {
    let vault;
    let rescue;

    beforeEach(async () => {
      vault = vaultOn(api);
      rescue = newRescue();
      await vault.putRescue(rescue);
    });

    it('is handed out without a vault ID', async () => {
      expect((await fetchRescue(api, rescue.id)).body).toEqual(recordOf(rescue));
    });

    it('is handed out again', async () => {
      await fetchRescue(api, rescue.id);

      expect((await fetchRescue(api, rescue.id)).status).toBe(200);
    });

    it('is not found under another ID', async () => {
      expect((await fetchRescue(api, newRescue().id)).status).toBe(404);
    });

    it('is kept out of caches', async () => {
      expect((await fetchRescue(api, rescue.id)).headers['cache-control']).toBe('no-store');
    });

    it('can be sent again after a lost answer', async () => {
      expect((await vault.putRescue(rescue)).status).toBe(204);
    });

    it("is replaced by its space's next record", async () => {
      const next = newRescue({ id: rescue.id });

      await vault.putRescue(next);

      expect((await fetchRescue(api, rescue.id)).body).toEqual(recordOf(next));
    });

    it('is gone once its space has a record under another ID', async () => {
      await vault.putRescue(newRescue());

      expect((await fetchRescue(api, rescue.id)).status).toBe(404);
    });

    it('stays as it is when another space sends its ID, which gets 409', async () => {
      const response = await vaultOn(api).putRescue(newRescue({ id: rescue.id }));

      expect(response.status).toBe(409);
      expect((await fetchRescue(api, rescue.id)).body).toEqual(recordOf(rescue));
    });

    it('goes to one of several spaces that race for an ID', async () => {
      const wanted = newRescue();

      const responses = await Promise.all(times(3, () => vaultOn(api).putRescue(wanted)));

      expect(statusesOf(responses).sort()).toEqual([204, 409, 409]);
    });

    it('is gone once its space is erased', async () => {
      await vault.erase();

      expect((await fetchRescue(api, rescue.id)).status).toBe(404);
    });

    it('gets 410 in an erased space', async () => {
      await vault.erase();

      expect((await vault.putRescue(rescue)).status).toBe(410);
    });

    it.each([
      [204, 'of the largest size', newSealed(MAX_RESCUE_BYTES)],
      [413, 'over the limit', newSealed(MAX_RESCUE_BYTES + 1)],
      [400, 'under an ID that is short enough to guess', { id: '1234' }],
      [400, 'sent with a key that the server would not keep', { hint: 'my dog' }],
    ])('gets %d when it is %s', async (status, _, changes) => {
      expect((await vault.putRescue(newRescue(changes))).status).toBe(status);
    });
  });
}
