import { duringEachCall, stallingEachCall, untilIdle } from './drivers';
import { CHANGES, MARK, READS } from './scenarios';
import { stateAfterRestart, stateOf, tryPasswords, wholeStatesOf } from './vaultState';
import { reopen, titlesOf } from '../stores';

/** The user leaves the app with auto-lock on "immediately". */
function leave({ phone, settings }) {
  void settings.record({ autoLockSeconds: 0 });
  phone.lifecycle.leave();
}

async function comeBackAndUnlock(app) {
  app.phone.lifecycle.comeBack();
  // It rejects when there is no vault yet, or none any more.
  await tryPasswords(app).catch(() => undefined);
  return app;
}

function lockAndUnlock(app) {
  leave(app);
  return comeBackAndUnlock(app);
}

const textInStores = (app) => JSON.stringify(Object.values(app).map((store) => store.getState?.()));

function expectShut(app) {
  expect(app.session.getState().phase).not.toBe('unlocked');
  expect(textInStores(app)).not.toContain(MARK);
}

it('sees decrypted values in the stores while the vault is open', async () => {
  const { app } = await CHANGES['saving an edit']();

  expect(textInStores(app)).toContain(MARK);
});

it.each(Object.entries(READS))('lets no secret out after a lock while %s', async (_, scenario) => {
  for await (const { app, result } of duringEachCall(scenario, leave)) {
    expectShut(app);
    expect(JSON.stringify({ result })).not.toContain(MARK);
  }
});

// Whatever was sealed with a zeroed key would not open, and so would make a third state.
it.each(Object.entries(CHANGES))('is shut and whole after a lock while %s', async (_, scenario) => {
  const wholeStates = await wholeStatesOf(scenario);

  for await (const { app } of duringEachCall(scenario, leave)) {
    expectShut(app);
    expect(wholeStates).toContainEqual(await stateAfterRestart(app));
  }
});

it.each(Object.entries({ ...READS, ...CHANGES }))(
  'shows what is on disk after both a lock and an unlock while %s',
  async (_, scenario) => {
    for await (const { app } of stallingEachCall(scenario, lockAndUnlock)) {
      expect(await stateOf(app)).toEqual(await stateAfterRestart(app));
    }
  },
);

describe('an edit whose save meets a lock', () => {
  const saving = CHANGES['saving an edit'];

  async function expectSavedOrInEditor(app) {
    await untilIdle(app);
    const { draft, isSaved } = app.editor.getState();
    const titles = [...titlesOf(app), isSaved ? null : draft?.title];
    expect(titles.filter((title) => title === `${MARK} edit`)).toHaveLength(1);
  }

  it.each([
    ['an unlock', comeBackAndUnlock],
    ['a restart', reopen],
  ])('is either saved or back in the editor after %s', async (_, goOn) => {
    for await (const { app } of duringEachCall(saving, leave)) {
      await expectSavedOrInEditor(await goOn(app));
    }
  });

  it('is either saved or back in the editor when the unlock overtakes the save', async () => {
    for await (const { app } of stallingEachCall(saving, lockAndUnlock)) {
      await expectSavedOrInEditor(app);
    }
  });

  it('is not lost when the disk fills at the same moment', async () => {
    function leaveOnFullDisk(app) {
      app.phone.faults.fillDisk();
      leave(app);
    }

    for await (const { app } of duringEachCall(saving, leaveOnFullDisk)) {
      await expectSavedOrInEditor(await comeBackAndUnlock(app));
    }
  });

  it('counts towards the next backup if it was saved', async () => {
    for await (const { app } of duringEachCall(saving, leave)) {
      const reopened = await reopen(app);
      const wasSaved = titlesOf(reopened).includes(`${MARK} edit`);

      expect(reopened.settings.getState().changesSinceExport).toBe(wasSaved ? 1 : 0);
    }
  });
});
