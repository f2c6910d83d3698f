import { duringEachCall, failingEachWrite } from './drivers';
import { CHANGES } from './scenarios';
import { stateAfterRestart, stateOf, wholeStatesOf } from './vaultState';
import { reopenDevice } from '../devices';
import { restart } from '../stores';

const kill = ({ phone }) => phone.kill();

describe.each(Object.entries(CHANGES))('%s', (_, scenario) => {
  let wholeStates;
  beforeAll(async () => {
    wholeStates = await wholeStatesOf(scenario);
  });

  it('leaves a vault that is wholly old or wholly new, and shows it, whichever write fails', async () => {
    for await (const { app } of failingEachWrite(scenario)) {
      const shown = await stateOf(app);

      expect(wholeStates).toContainEqual(shown);
      expect(await stateAfterRestart(app)).toEqual(shown);
    }
  });

  it('leaves a vault that is wholly old or wholly new, wherever the app is killed', async () => {
    for await (const { app } of duringEachCall(scenario, kill)) {
      expect(wholeStates).toContainEqual(await stateAfterRestart(app));
    }
  });
});

it('finishes unlinking at the next sync, wherever erasing the synced copy was cut off', async () => {
  for await (const { app } of duringEachCall(CHANGES['erasing the synced copy'], kill)) {
    const { settings, sync } = await reopenDevice(app);
    await sync.refresh();

    expect(sync.getState().hasSpace).toBe(settings.getState().syncEnabled);
  }
});

it.each(['linking a new device', 'linking a device that has a vault'])(
  'never leaves sync off, wherever %s is killed',
  async (name) => {
    for await (const { app } of duringEachCall(CHANGES[name], kill)) {
      const restarted = { ...(await restart(app)), line: app.line };
      const { isLinked = false } = await stateOf(restarted);

      expect(restarted.settings.getState().syncEnabled).toBe(isLinked);
    }
  },
);
