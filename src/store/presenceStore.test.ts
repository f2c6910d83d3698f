import { openVault } from '../../test/stores';
import { printEmergencySheet } from '../actions/print';
import { pause } from '../lib/slices';

const EIGHT_HOURS = 8 * 60 * 60 * 1000;
const isLocked = (app) => app.session.getState().phase === 'locked';

function stayAway({ phone }, seconds) {
  phone.lifecycle.leave();
  phone.clock.advance(seconds * 1000);
  phone.lifecycle.comeBack();
}

describe.each(['ios', 'android'])('auto-lock on %s', (platform) => {
  it.each([
    [60, 50, false],
    [60, 60, true],
    [300, 290, false],
    [300, 301, true],
  ])('set to %i s, after %i s away, locks: %s', async (autoLockSeconds, away, locks) => {
    const app = await openVault({ platform, settings: { autoLockSeconds } });

    stayAway(app, away);

    expect(isLocked(app)).toBe(locks);
  });

  it('set to immediately, locks without waiting for the return', async () => {
    const app = await openVault({ platform, settings: { autoLockSeconds: 0 } });

    app.phone.lifecycle.leave();

    expect(isLocked(app)).toBe(true);
  });

  it('locks after 8 hours although the date was set back by as much', async () => {
    const app = await openVault({ platform });
    app.phone.lifecycle.leave();
    app.phone.clock.advance(EIGHT_HOURS);
    app.phone.clock.shiftDate(-EIGHT_HOURS);

    app.phone.lifecycle.comeBack();

    expect(isLocked(app)).toBe(true);
  });

  it('locks when the app was suspended before it heard that it had left', async () => {
    const app = await openVault({ platform });

    app.phone.lifecycle.suspendDuring(() => app.phone.clock.advance(EIGHT_HOURS));

    expect(isLocked(app)).toBe(true);
  });

  it('lets the print dialog come and go', async () => {
    const app = await openVault({ platform, settings: { autoLockSeconds: 0 } });

    await printEmergencySheet(app);
    await pause(5);

    expect(isLocked(app)).toBe(false);
  });

  it('locks when the user leaves just after printing', async () => {
    const app = await openVault({ platform, settings: { autoLockSeconds: 0 } });
    await printEmergencySheet(app);
    await pause(5);

    app.phone.lifecycle.leave();

    expect(isLocked(app)).toBe(true);
  });

  it('locks before the cover comes off', async () => {
    const app = await openVault({ platform });
    let wasLockedOnReturn;
    app.presence.subscribe(({ isActive }) => (wasLockedOnReturn = isActive && isLocked(app)));

    stayAway(app, 120);

    expect(wasLockedOnReturn).toBe(true);
  });

  it('lets a system prompt come and go', async () => {
    const app = await openVault({ platform, settings: { autoLockSeconds: 0 } });

    await app.presence.withSystemUi(app.phone.lifecycle.showPrompt);

    expect(isLocked(app)).toBe(false);
  });
});

it('locks on Android when a picker is left open for long', async () => {
  const app = await openVault({ platform: 'android', settings: { autoLockSeconds: 0 } });

  await app.presence.withSystemUi(async () => stayAway(app, 121));

  expect(isLocked(app)).toBe(true);
});

it('locks at once again on Android when a picker has not answered for two minutes', async () => {
  const app = await openVault({ platform: 'android', settings: { autoLockSeconds: 0 } });
  void app.presence.withSystemUi(() => new Promise(() => {}));
  app.phone.clock.advance(120_000);

  app.phone.lifecycle.leave();

  expect(isLocked(app)).toBe(true);
});

it('locks on iOS when the user leaves while a picker is open', async () => {
  const app = await openVault({ platform: 'ios', settings: { autoLockSeconds: 0 } });

  await app.presence.withSystemUi(async () => stayAway(app, 1));

  expect(isLocked(app)).toBe(true);
});
