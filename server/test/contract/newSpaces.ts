import { appOn } from '../apps';
import { apiOf, statusesOf, times, vaultOn } from '../client';
import { newBlob, newRescue } from '../samples';

const WAYS_TO_MAKE_A_SPACE = [
  ['a blob', (vault) => vault.put(newBlob())],
  ['a rescue record', (vault) => vault.putRescue(newRescue())],
  ['erasing', (vault) => vault.erase()],
];

export function describeNewSpaces(store) {
  const unlimited = apiOf(appOn(store));

  describe('a budget of one new space a day', () => {
    let api;

    beforeEach(() => {
      api = apiOf(appOn(store, { newSpacesPerDay: 1 }));
    });

    const makeSpace = () => vaultOn(api).put(newBlob());

    it.each(WAYS_TO_MAKE_A_SPACE)('is spent on a space made by %s', async (_, make) => {
      await make(vaultOn(api));

      expect((await makeSpace()).status).toBe(429);
    });

    it('is not spent on a pull from an unknown space', async () => {
      await vaultOn(api).pull();

      expect((await makeSpace()).status).toBe(204);
    });

    it('is enough for PUTs that race to make one space', async () => {
      const vault = vaultOn(api);

      const responses = await Promise.all(times(8, () => vault.put(newBlob())));

      expect(statusesOf(responses)).toEqual(Array(8).fill(204));
    });

    describe('once it is spent', () => {
      beforeEach(makeSpace);

      it.each(WAYS_TO_MAKE_A_SPACE)('lets no space be made by %s, on any try', async (_, make) => {
        const vault = vaultOn(api);

        expect(statusesOf([await make(vault), await make(vault)])).toEqual([429, 429]);
      });

      it.each(WAYS_TO_MAKE_A_SPACE)('still allows %s in a space that exists', async (_, use) => {
        const existing = vaultOn(unlimited);
        await existing.put(newBlob());

        expect((await use(vaultOn(api, existing.id))).status).toBe(204);
      });
    });
  });
}
