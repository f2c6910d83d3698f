import { MAX_PAIRING_BYTES } from '../../../src/sync/wire';
import { appOn } from '../apps';
import { apiOf, claimPairing, offerPairing, statusesOf, times } from '../client';
import { newPairingId, newSealed } from '../samples';

export function describePairings(store) {
  describe('a pairing', () => {
    let now;
    let id;
    const api = apiOf(appOn(store, { clock: { now: () => now } }));
    const pairing = newSealed();

    beforeEach(async () => {
      now = new Date('2026-03-01T09:00:00.000Z');
      id = newPairingId();
      await offerPairing(api, id, pairing);
    });

    it('is handed to the device that claims it', async () => {
      expect(await claimPairing(api, id)).toMatchObject({ status: 200, body: pairing });
    });

    it('is handed out once, even to devices that race', async () => {
      const responses = await Promise.all(times(3, () => claimPairing(api, id)));

      expect(statusesOf(responses).sort()).toEqual([200, 404, 404]);
    });

    it('is said to be waiting until it is claimed', async () => {
      const ask = () => api.send({ method: 'GET', path: `/pairings/${id}` });
      expect((await ask()).body).toEqual({ isWaiting: true });

      expect((await claimPairing(api, id)).status).toBe(200);

      expect((await ask()).body).toEqual({ isWaiting: false });
    });

    it('keeps the answer that it is waiting out of caches', async () => {
      const { headers } = await api.send({ method: 'GET', path: `/pairings/${id}` });

      expect(headers['cache-control']).toBe('no-store');
    });

    it('is not found under another ID', async () => {
      expect((await claimPairing(api, newPairingId())).status).toBe(404);
    });

    it('can be claimed until ten minutes have passed', async () => {
      now = new Date('2026-03-01T09:09:59.999Z');

      expect((await claimPairing(api, id)).status).toBe(200);
    });

    it('is gone after ten minutes', async () => {
      now = new Date('2026-03-01T09:10:00.000Z');

      expect((await claimPairing(api, id)).status).toBe(404);
    });

    it('can be sent again after a lost answer', async () => {
      expect((await offerPairing(api, id, pairing)).status).toBe(204);
    });

    it('gets 413 when it is over the limit', async () => {
      expect((await offerPairing(api, id, newSealed(MAX_PAIRING_BYTES + 1))).status).toBe(413);
    });

    it('gets 400 under an ID that is short enough to guess', async () => {
      expect((await offerPairing(api, '1234', pairing)).status).toBe(400);
    });
  });
}
