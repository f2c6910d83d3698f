import { stallingEachCall } from './drivers';
import { CHANGES, OTHER_PASSWORD } from './scenarios';
import { stateAfterRestart } from './vaultState';
import { pause } from '../../src/lib/slices';
import { unwrapKey } from '../../src/security/vaultMeta';
import { duringNext } from '../devices';
import { pinEntry } from '../entries';
import { save } from '../history';
import { quickCrypto } from '../phone/crypto';
import { PASSWORD, reopen, titlesOf } from '../stores';

const merging = CHANGES['linking a device that has a vault'];

it('never seals a new vault under the key of the one that was being deleted', async () => {
  const unlock = ({ masterPassword }) => masterPassword.unlock(PASSWORD).catch(() => undefined);

  for await (const { app } of stallingEachCall(CHANGES['deleting the vault'], unlock)) {
    await app.masterPassword.createVault(OTHER_PASSWORD);
    await save(app, pinEntry('Bike', '0042'));

    expect(titlesOf(await reopen(app, OTHER_PASSWORD))).toEqual(['Bike']);
  }
});

it('throws away an unlock that finds the old key after a link has replaced it', async () => {
  let finishUnlocking;
  async function lockAndStartUnlocking({ session }) {
    session.lock('app');
    const key = unwrapKey(quickCrypto, session.meta(), PASSWORD);
    void session.unlock(() => new Promise((resolve) => (finishUnlocking = () => resolve(key))));
  }

  for await (const { app } of stallingEachCall(merging, lockAndStartUnlocking)) {
    finishUnlocking();
    await pause();

    expect(app.vault.getState().damagedIds).toEqual([]);
  }
});

it('refuses a new password for the old key that was queued behind a link', async () => {
  const { app, act } = await merging();
  let changing;
  duringNext('GET', app, () => {
    changing = Promise.allSettled([app.masterPassword.change(PASSWORD, 'a third password')]);
    return pause();
  });

  await act();

  expect(await changing).toMatchObject([{ status: 'rejected' }]);
  expect(await stateAfterRestart(app)).toMatchObject({ passwords: [OTHER_PASSWORD] });
});
