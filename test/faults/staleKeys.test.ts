import { stallingEachCall } from './drivers';
import { CHANGES, OTHER_PASSWORD } from './scenarios';
import { stateAfterRestart } from './vaultState';
import { changePassword } from '../../src/actions/changePassword';
import { createVault } from '../../src/actions/createVault';
import { unlockWithPassword } from '../../src/actions/unlock';
import { pause } from '../../src/lib/slices';
import { unwrapKey } from '../../src/security/vaultMeta';
import { whileStoringNextPage } from '../devices';
import { pinEntry } from '../entries';
import { save } from '../history';
import { quickCrypto } from '../phone/crypto';
import { PASSWORD, reopen, titlesOf } from '../stores';

const merging = CHANGES['linking a device that has a vault'];

it('never seals a new vault under the key of the one that was being deleted', async () => {
  const unlock = (app) => unlockWithPassword(app, PASSWORD).catch(() => undefined);

  for await (const { app } of stallingEachCall(CHANGES['deleting the vault'], unlock)) {
    await createVault(app, OTHER_PASSWORD);
    await save(app, pinEntry('Bike', '0042'));

    expect(titlesOf(await reopen(app, OTHER_PASSWORD))).toEqual(['Bike']);
  }
});

it('throws away an unlock that finds the old key after a link has replaced it', async () => {
  let finishUnlocking;
  async function lockAndStartUnlocking({ session }) {
    session.lock('app');
    const nextLock = session.nextLock();
    const key = await unwrapKey(quickCrypto, session.meta(), PASSWORD);
    finishUnlocking = () => key && session.unlock(key, nextLock);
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
  whileStoringNextPage(app, () => {
    changing = Promise.allSettled([changePassword(app, PASSWORD, 'a third password')]);
  });

  await act();

  expect(await changing).toMatchObject([{ status: 'rejected' }]);
  expect(await stateAfterRestart(app)).toMatchObject({ passwords: [OTHER_PASSWORD] });
});
