import { changePassword } from './changePassword';
import { unlockWithPassword } from './unlock';
import { pinEntry } from '../../test/entries';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';
import { pause } from '../lib/slices';

describe('changing it', () => {
  it('needs the current password', async () => {
    const app = await openVault();

    expect(await changePassword(app, 'wrong', 'a new password')).toBe('wrongPassword');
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

describe('leaving during the change, with auto-lock on immediately,', () => {
  async function leaveWhileChanging(current) {
    const app = await openVault({ settings: { autoLockSeconds: 0 } });
    const changing = changePassword(app, current, 'a new password');
    app.phone.lifecycle.leave();
    await changing;
    app.phone.lifecycle.comeBack();
    return app;
  }

  it('lets it finish', async () => {
    const app = await leaveWhileChanging(PASSWORD);

    expect(app.settings.getState().passwordChange).toBe('changed');
    expect(await unlockWithPassword(app, 'a new password')).toBe(true);
  });

  it('leaves word when the current password was wrong', async () => {
    const app = await leaveWhileChanging('wrong');

    expect(app.settings.getState().passwordChange).toBe('unchanged');
  });
});

it('leaves word when the app is killed during the change', async () => {
  const app = await openVault();
  app.phone.faults.hold('crypto.pbkdf2');
  void changePassword(app, PASSWORD, 'a new password');
  await pause();

  const { settings } = await restart(app);

  expect(settings.getState().passwordChange).toBe('unchanged');
});
