import { createSettingsStore } from './settingsStore';
import { createPhone } from '../../test/phone';
import { openVault, PASSWORD, reopen, restart } from '../../test/stores';
import { unlockWithPassword } from '../actions/unlock';

async function loadSettings(stored, phone = createPhone()) {
  if (stored) await phone.services.preferences.set('settings', stored);
  const settings = createSettingsStore(phone.services);
  await settings.load();
  return settings;
}

it('starts with a one-minute auto-lock, diagnostics unanswered, and sync and biometrics off', async () => {
  expect((await loadSettings()).getState()).toMatchObject({
    autoLockSeconds: 60,
    diagnosticsEnabled: null,
    syncEnabled: false,
    biometricEnabled: false,
  });
});

it('gives one bad key its default and keeps the others', async () => {
  const settings = await loadSettings('{"autoLockSeconds":86400,"theme":"black"}');

  expect(settings.getState()).toMatchObject({ autoLockSeconds: 60, theme: 'black' });
});

it("turns diagnostics off when the user's choice cannot be read", async () => {
  const settings = await loadSettings('{"diagnosticsEnab');

  expect(settings.getState().diagnosticsEnabled).toBe(false);
});

it('keeps the old choice when the new one cannot be stored', async () => {
  const phone = createPhone();
  const settings = await loadSettings(null, phone);
  phone.faults.fillDisk();

  await expect(settings.update({ autoLockSeconds: 0 })).rejects.toThrow();

  expect(settings.getState().autoLockSeconds).toBe(60);
});

it('stores both of two changes made at once', async () => {
  const phone = createPhone();
  const settings = await loadSettings(null, phone);

  await Promise.all([settings.update({ theme: 'dark' }), settings.record({ failedAttempts: 2 })]);

  const reloaded = await loadSettings(null, phone);
  expect(reloaded.getState()).toMatchObject({ theme: 'dark', failedAttempts: 2 });
});

describe('settings that cannot be read', () => {
  const chosen = { autoLockSeconds: 300, syncEnabled: true, failedAttempts: 5 };

  async function restartFailingReads(count) {
    const app = await openVault();
    await app.settings.update(chosen);
    const get = jest.spyOn(app.phone.preferences, 'get');
    for (let read = 0; read < count; read += 1) get.mockRejectedValueOnce(new Error('I/O error'));
    return restart(app);
  }

  it('are read again at once', async () => {
    expect((await restartFailingReads(1)).settings.getState()).toMatchObject(chosen);
  });

  it('are not written over by a whole run of the app', async () => {
    const app = await restartFailingReads(2);
    await unlockWithPassword(app, PASSWORD);

    expect(app.settings.getState()).toMatchObject({
      settingsProblem: 'unread',
      autoLockSeconds: 0,
    });
    expect((await restart(app)).settings.getState()).toMatchObject(chosen);
  });
});

describe.each([
  ['missing', (values) => values.clear()],
  ['cut off', (values) => values.set('settings', '{"diagnosticsEnab')],
])('a vault whose settings are %s', (_, lose) => {
  async function afterLosingThem() {
    const app = await openVault({ withBiometrics: true });
    app.phone.kill();
    lose(app.phone.preferences.values);
    return reopen(app);
  }

  it('falls to the safe side, and says so', async () => {
    expect((await afterLosingThem()).settings.getState()).toMatchObject({
      autoLockSeconds: 0,
      diagnosticsEnabled: false,
      settingsProblem: 'lost',
    });
  });

  it('leaves no key in the keychain', async () => {
    expect((await afterLosingThem()).phone.keychain.secret()).toBeNull();
  });
});
