import { createSettingsStore } from './settingsStore';
import { createPhone } from '../../test/phone';

async function loadSettings(stored, phone = createPhone()) {
  if (stored) await phone.services.preferences.set('settings', stored);
  const settings = createSettingsStore(phone.services);
  await settings.load();
  return settings;
}

it('starts with a one-minute auto-lock, diagnostics on, and sync and biometrics off', async () => {
  expect((await loadSettings()).getState()).toMatchObject({
    autoLockSeconds: 60,
    diagnosticsEnabled: true,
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
