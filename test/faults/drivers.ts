import type { Scenario } from './scenarios';
import { pause } from '../../src/lib/slices';
import type { Faults } from '../phone/faults';
import type { Running } from '../stores';

/** The app after an interrupted action, and what that action returned or threw. */
interface Interrupted {
  app: Running;
  result: unknown;
}

/** Runs the action with a fault at its nth point. False when it has fewer points than that. */
type Fault = (app: Running, act: () => Promise<void>, nth: number) => Promise<boolean>;

/** The user leaves for longer than any auto-lock. */
export function stayAway({ phone: { clock, lifecycle } }: Running) {
  lifecycle.leave();
  clock.advance(600_000);
  lifecycle.comeBack();
}

/** Waits until the app has stopped calling the phone. */
export async function untilQuiet({ phone }: Running) {
  let callCount;
  while (callCount !== phone.faults.calls.length) {
    callCount = phone.faults.calls.length;
    await pause();
    await pause();
  }
}

export async function untilIdle(app: Running) {
  await app.sync.whenIdle();
  await untilQuiet(app);
}

/** Jest itself fails a test in which a promise rejects unhandled. */
async function* atEachPoint(scenario: Scenario, fault: Fault): AsyncGenerator<Interrupted> {
  for (let nth = 1; ; nth += 1) {
    const { app, act } = await scenario();
    await untilIdle(app);
    let result;
    async function actToTheEnd() {
      result = await act().catch((error) => error);
      await untilIdle(app);
    }

    if (!(await fault(app, actToTheEnd, nth))) {
      expect(nth).toBeGreaterThan(1);
      return;
    }
    yield { app, result };
  }
}

export function failingEachWrite(scenario: Scenario) {
  return atEachPoint(scenario, async ({ phone: { faults } }, act, nth) => {
    const failingWrite = faults.writes.length + nth;
    faults.failWrite(nth);
    await act();
    return faults.writes.length >= failingWrite;
  });
}

export function duringEachCall(scenario: Scenario, interrupt: (app: Running) => void) {
  return atEachPoint(scenario, async (app, act, nth) => {
    const action = jest.fn(() => interrupt(app));
    app.phone.faults.duringCall(nth, action);
    await act();
    return action.mock.calls.length > 0;
  });
}

/** Keeps each call waiting until `meanwhile` has got as far as it can without that call. */
export function stallingEachCall(scenario: Scenario, meanwhile: (app: Running) => Promise<void>) {
  return atEachPoint(scenario, async (app, act, nth) => {
    const { faults } = app.phone;
    const stalledCall = faults.calls.length + nth;
    let release = holdNewCalls(faults);
    let hasEnded = false;
    const acting = act().then(() => (hasEnded = true));

    while (faults.calls.length < stalledCall) {
      if (hasEnded) return false;
      release();
      release = holdNewCalls(faults);
      await new Promise(setImmediate);
    }

    const letNewCallsPass = holdNewCalls(faults);
    letNewCallsPass();
    await Promise.all([acting, meanwhile(app), untilQuiet(app).then(release)]);
    await untilIdle(app);
    return true;
  });
}

const SLOW_CALLS = [
  ...['sql.exec', 'sql.run', 'sql.all', 'sql.close', 'databases.open', 'databases.remove'],
  ...['databases.list', 'databases.read', 'databases.rename', 'clipboard.clear'],
  ...['keychain.read', 'keychain.write', 'keychain.remove', 'preferences.set'],
  ...['files.pick', 'files.create', 'files.sweep', 'file.append', 'file.read', 'file.discard'],
  ...['crypto.pbkdf2', 'api.send'],
];

function holdNewCalls(faults: Faults) {
  const releases = SLOW_CALLS.map((name) => faults.hold(name));
  return () => releases.forEach((release) => release());
}
