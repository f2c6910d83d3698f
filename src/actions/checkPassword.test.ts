import { changePassword } from './changePassword';
import { checkPassword, secondsToWait } from './checkPassword';
import { unlockWithPassword } from './unlock';
import { pinEntry } from '../../test/entries';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';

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

    app.phone.clock.advance(-YEAR);

    expect(secondsToWait(app)).toBe(30);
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

describe('changing it', () => {
  it('needs the current password', async () => {
    const app = await openVault();

    expect(await changePassword(app, 'wrong', 'a new password')).toBe(false);
  });

  it('opens the same entries with the new password', async () => {
    const app = await openVault({ entries: [pinEntry('Bike', '0042')] });

    await changePassword(app, PASSWORD, 'a new password');

    expect(titlesOf(await reopen(app, 'a new password'))).toEqual(['Bike']);
  });

  it('stops the old password from working', async () => {
    const app = await openVault();

    await changePassword(app, PASSWORD, 'a new password');

    expect(await unlockWithPassword(await restart(app), PASSWORD)).toBe(false);
  });

  it('leaves no trace of the old wrapped key on disk', async () => {
    const app = await openVault();
    const { wrappedKey } = app.session.meta();

    await changePassword(app, PASSWORD, 'a new password');

    expect(Buffer.from(app.phone.database.bytes()).includes(wrappedKey)).toBe(false);
  });
});
