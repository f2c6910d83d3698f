import fc from 'fast-check';

import { MUTATED_REQUESTS, pullsNear } from './mutatedRequests';
import { propertyRuns } from '../../../test/propertyRuns';
import { appOn } from '../apps';
import { apiOf, cursorOf, vaultOn } from '../client';
import { bearer, newBlob } from '../samples';

const RESULTS = [200, 204];
const REFUSALS = [400, 401, 404, 409, 410, 412, 413];

export function describeBadInput(store) {
  const app = appOn(store);

  async function expectResultOrRefusal(request) {
    const response = await app.inject(request);
    if (RESULTS.includes(response.statusCode)) return;
    expect(REFUSALS).toContain(response.statusCode);
    expect(response.json()).toEqual({ error: expect.any(String) });
  }

  describe('mutated input', () => {
    it.each(Object.entries(MUTATED_REQUESTS))(
      'to %s gets a result or a clear refusal',
      async (_, requests) => {
        await fc.assert(fc.asyncProperty(requests, expectResultOrRefusal), propertyRuns(200));
      },
    );

    it('in a real cursor gets a result or a clear refusal', async () => {
      const vault = vaultOn(apiOf(app));
      await vault.put(newBlob());
      const requests = pullsNear(cursorOf(await vault.pull()), bearer(vault.id).authorization);

      await fc.assert(fc.asyncProperty(requests, expectResultOrRefusal), propertyRuns(200));
    });
  });
}
