import { duringEachCall, failingEachWrite, stallingEachCall, stayAway, untilIdle } from './drivers';
import { mergeBackup, replaceWithBackup } from '../../src/actions/importBackup';
import { restoreBackup } from '../../src/actions/restoreBackup';
import { unlockWithPassword } from '../../src/actions/unlock';
import { CancelledError } from '../../src/lib/progress';
import { VaultLockedError } from '../../src/security/vaultKey';
import { filesNamedBy } from '../../src/vault/model/fileRef';
import {
  cancellingAt,
  exportedPhotos,
  exportFrom,
  openToImport,
  openToRestore,
  vaultWithPhotos,
} from '../backupZips';
import { makeEntry } from '../entries';
import { attach, damagePart, makeContent, storedFileIds } from '../files';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../stores';

let zip;
beforeAll(async () => {
  ({ zip } = await exportedPhotos());
});

function importing(action) {
  return async () => {
    const visa = makeEntry({ title: 'Visa' });
    const app = await openVault({ entries: [visa] });
    await attach(app, visa, makeContent('visa.pdf', 100));
    const backup = await openToImport(app, zip);
    return { app, act: (onProgress?) => action(app, backup, onProgress) };
  };
}

const CHANGES = {
  async restoring() {
    const app = await openToRestore(zip);
    return { app, act: (onProgress?) => restoreBackup(app, PASSWORD, onProgress) };
  },
  merging: importing(mergeBackup),
  replacing: importing(replaceWithBackup),
};

async function exporting() {
  const { app } = await vaultWithPhotos();
  return { app, act: (onProgress?) => exportFrom(app, onProgress) };
}

const kill = ({ phone }) => phone.kill();
const fillDisk = ({ phone }) => phone.faults.fillDisk();

async function unlockIfLocked(app) {
  if (app.session.getState().phase === 'locked') await unlockWithPassword(app, PASSWORD);
}

function lockAndUnlock(app) {
  stayAway(app);
  return unlockIfLocked(app);
}

/** The entries, the names of those files of theirs that open, and how many files are on disk. */
async function stateOf(app) {
  const countOnDisk = async () => (await storedFileIds(app.phone)).length;
  if (app.session.getState().phase === 'noVault') return { onDisk: await countOnDisk() };
  await unlockIfLocked(app);
  const whole = [];
  for (const file of filesNamedBy(await app.vault.whenLoaded())) {
    if (await app.files.open(file)) whole.push(file.name);
  }
  await untilIdle(app);
  return { titles: titlesOf(app).sort(), whole: whole.sort(), onDisk: await countOnDisk() };
}

async function* cancellingAtEachReport(scenario) {
  for (let nth = 1; ; nth += 1) {
    const { app, act } = await scenario();
    const result = await act(cancellingAt(nth)).catch((error) => error);
    if (!(result instanceof CancelledError)) return expect(nth).toBeGreaterThan(3);
    await untilIdle(app);
    yield app;
  }
}

describe.each(Object.entries(CHANGES))('%s with files', (_, scenario) => {
  let before;
  let after;
  beforeAll(async () => {
    const { app, act } = await scenario();
    before = await stateOf(app);
    await act();
    after = await stateOf(app);
    expect(after.whole).toEqual(expect.arrayContaining(['back.jpg', 'front.jpg']));
  });

  it.each([
    ['whichever write fails', failingEachWrite],
    ['wherever the disk fills', (scenario) => duringEachCall(scenario, fillDisk)],
  ])('does all of it, or fails and changes nothing, %s', async (_, withFaults) => {
    for await (const { app, result } of withFaults(scenario)) {
      expect(await stateOf(app)).toEqual(result instanceof Error ? before : after);
    }
  });

  it('changes nothing, whenever it is cancelled', async () => {
    for await (const app of cancellingAtEachReport(scenario)) {
      expect(await stateOf(app)).toEqual(before);
    }
  });

  it('leaves a vault that is wholly old or wholly new, wherever the app is killed', async () => {
    for await (const { app } of duringEachCall(scenario, kill)) {
      const state = await stateOf(await restart(app));

      // Without a vault, sealed files may stay until the next one's first sweep.
      const noVault = { ...before, onDisk: expect.any(Number) };
      expect([before.titles ? before : noVault, after]).toContainEqual(state);
    }
  });

  it('stays shut after a lock, and reports the lock just when it changed nothing', async () => {
    for await (const { app, result } of duringEachCall(scenario, stayAway)) {
      expect(app.session.getState().phase).not.toBe('unlocked');
      expect(await stateOf(app)).toEqual(result instanceof VaultLockedError ? before : after);
    }
  });

  it('is wholly old or wholly new after both a lock and an unlock', async () => {
    for await (const { app } of stallingEachCall(scenario, lockAndUnlock)) {
      expect([before, after]).toContainEqual(await stateOf(app));
    }
  });
});

it('loses no sound part of a file that it heals, wherever the app is killed', async () => {
  let file;
  async function healing() {
    const { app, front, zip } = await exportedPhotos();
    file = front.file;
    await damagePart(app.phone, file, 1);
    const backup = await openToImport(app, zip);
    return { app, act: () => mergeBackup(app, backup) };
  }

  for await (const { app } of duringEachCall(healing, kill)) {
    expect(await (await reopen(app)).files.stored.checkParts(file)).not.toContain(0);
  }
});

describe('exporting with files', () => {
  it('offers a whole ZIP or leaves nothing, whichever write fails', async () => {
    for await (const { app, result } of failingEachWrite(exporting)) {
      const outcome = { inCache: app.phone.files.cache.size, lacking: result.lackingFiles };

      expect([{ inCache: 1, lacking: [] }, { inCache: 0 }]).toContainEqual(outcome);
    }
  });

  it('leaves nothing, whenever it is cancelled', async () => {
    for await (const app of cancellingAtEachReport(exporting)) {
      expect(app.phone.files.cache.size).toBe(0);
    }
  });

  it('reports a lock and leaves nothing, wherever that comes', async () => {
    for await (const { app, result } of duringEachCall(exporting, stayAway)) {
      expect(result).toBeInstanceOf(VaultLockedError);
      expect(app.phone.files.cache.size).toBe(0);
    }
  });

  it('leaves nothing after the next start, wherever the app is killed', async () => {
    for await (const { app } of duringEachCall(exporting, kill)) {
      await untilIdle(await restart(app));

      expect(app.phone.files.cache.size).toBe(0);
    }
  });
});
