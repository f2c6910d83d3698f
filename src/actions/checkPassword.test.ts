import { checkPassword, secondsToWait } from './checkPassword';
import { unlockWithPassword } from './unlock';
import { openVault, PASSWORD, restart } from '../../test/stores';

const YEAR = 365 * 24 * 60 * 60 * 1000;

async function afterWrongPasswords(count) {
  const app = await restart(await openVault());
  for (let attempt = 0; attempt < count; attempt++) await unlockWithPassword(app, 'wrong');
  return app;
}

describe('the delay', () => {
  it('refuses even the right password', async () => {
    const app = await afterWrongPasswords(5);

    expect(await unlockWithPassword(app, PASSWORD)).toBe(false);
  });

  it('doubles with the next wrong password', async () => {
    const app = await afterWrongPasswords(5);
    app.phone.clock.advance(30_000);

    await unlockWithPassword(app, 'wrong');

    expect(secondsToWait(app)).toBeGreaterThan(30);
  });

  it('survives a restart', async () => {
    const app = await restart(await afterWrongPasswords(5));

    expect(secondsToWait(app)).toBeGreaterThan(0);
  });

  it('is not stretched by a clock that was set back', async () => {
    const app = await afterWrongPasswords(5);

    app.phone.clock.shiftDate(-YEAR);

    expect(secondsToWait(app)).toBe(30);
  });

  it('is not ended by a date that was set forward', async () => {
    const app = await afterWrongPasswords(5);

    app.phone.clock.shiftDate(YEAR);

    expect(await unlockWithPassword(await restart(app), PASSWORD)).toBe(false);
  });

  it('starts again after a reboot, and then ends', async () => {
    const app = await afterWrongPasswords(5);
    app.phone.clock.advance(20_000);
    app.phone.clock.reboot();

    expect(secondsToWait(app)).toBe(30);
    app.phone.clock.advance(30_000);
    expect(secondsToWait(app)).toBe(0);
  });

  it('counts an attempt that was cut short by killing the app', async () => {
    const app = await afterWrongPasswords(0);
    app.phone.faults.hold('crypto.pbkdf2');
    void unlockWithPassword(app, 'wrong');
    await new Promise(setImmediate);

    const restarted = await restart(app);

    expect(restarted.settings.getState().failedAttempts).toBe(1);
  });

  it('starts from nothing after the right password', async () => {
    const app = await afterWrongPasswords(4);

    await unlockWithPassword(app, PASSWORD);

    expect(app.settings.getState()).toMatchObject({ failedAttempts: 0, lockedUntil: null });
  });

  it('also guards password checks in an unlocked vault', async () => {
    const app = await openVault();

    for (let attempt = 0; attempt < 5; attempt++) await checkPassword(app, 'wrong');

    expect(await checkPassword(app, PASSWORD)).toBe(false);
  });
});
