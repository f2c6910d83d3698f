import { untilIdle } from './drivers';
import { OTHER_PASSWORD, type Scenario } from './scenarios';
import { unlockWithBiometrics, unlockWithPassword } from '../../src/actions/unlock';
import { contentOf } from '../../src/vault/model/content';
import { selectSealed } from '../../src/vault/storage/entryRows';
import { openEntry } from '../../src/vault/storage/sealedEntry';
import { NETWORKS } from '../devices';
import { PASSWORD, restart, type Running } from '../stores';

/** Tries both passwords, and gives those that are right. */
export async function tryPasswords(app: Running) {
  const right = [];
  for (const password of [PASSWORD, OTHER_PASSWORD]) {
    if (await unlockWithPassword(app, password)) right.push(password);
  }
  return right;
}

/** Unlocks if need be, and tells what opens the vault and what the stores show of it. */
export async function stateOf(app) {
  // A sync would make up for what the fault left undone.
  if (app.line) app.line.carry = NETWORKS.offline;
  if (app.session.getState().phase === 'failed') await app.session.start();
  if (app.session.getState().phase === 'noVault') return 'no vault';

  const opensWithBiometrics = await unlockWithBiometrics(app);
  const passwords = await tryPasswords(app);
  expect(passwords).toHaveLength(1);
  const entries = await app.vault.whenLoaded();
  await untilIdle(app);
  return {
    passwords,
    opensWithBiometrics,
    entries: entries.map(contentOf).sort(),
    damagedIds: app.vault.getState().damagedIds,
    keptTitles: await keptTitlesOf(app),
    isLinked: app.sync.getState().hasSpace,
  };
}

export async function stateAfterRestart(app) {
  return stateOf({ ...(await restart(app)), line: app.line });
}

/** The two states that a fault may leave: that before the action, and that after a clean run. */
export async function wholeStatesOf(scenario: Scenario) {
  const before = await stateAfterRestart((await scenario()).app);
  const { app, act } = await scenario();
  await act();
  await untilIdle(app);
  const after = await stateAfterRestart(app);
  expect(after).not.toEqual(before);
  return [before, after];
}

async function keptTitlesOf({ phone, session }: Running) {
  const rows = await selectSealed(phone.database, 'SELECT * FROM keptVersions');
  const versions = await Promise.all(rows.map((row) => openEntry(session.vault().key, row)));
  return versions.map(({ entry }) => entry.title).sort();
}
