import { openVault, PASSWORD, restart } from '../../test/stores';

describe.each(['ios', 'android'])('biometric unlock on %s', (platform) => {
  const lockedVault = async () =>
    restart(await openVault({ platform, withBiometrics: true, settings: { autoLockSeconds: 0 } }));

  it('opens the vault', async () => {
    const app = await lockedVault();

    await app.biometrics.unlock();

    expect(app.session.getState().phase).toBe('unlocked');
  });

  it.each(['cancel', 'lockout'])('still works after a %s', async (outcome) => {
    const app = await lockedVault();
    app.phone.biometrics.outcome = outcome;
    await app.biometrics.unlock();

    app.phone.biometrics.outcome = 'success';

    expect(await app.biometrics.unlock()).toBe(true);
  });

  it('does not count a cancel as a wrong password', async () => {
    const app = await lockedVault();
    app.phone.biometrics.outcome = 'cancel';

    await app.biometrics.unlock();

    expect(app.settings.getState().failedAttempts).toBe(0);
  });

  it('turns itself off when the enrolment has changed', async () => {
    const app = await lockedVault();
    app.phone.biometrics.changeEnrolment();

    await app.biometrics.unlock();

    expect(app.settings.getState().biometricEnabled).toBe(false);
  });

  it("refuses a key that is not this vault's", async () => {
    const app = await lockedVault();
    await app.phone.keychain.write(Buffer.alloc(32, 7).toString('base64'));

    expect(await app.biometrics.unlock()).toBe(false);
  });

  it('is refused after "Lock and require password", across a restart', async () => {
    const app = await openVault({ platform, withBiometrics: true });

    await app.masterPassword.lockAndRequire();

    expect(await (await restart(app)).biometrics.unlock()).toBe(false);
  });

  it('works again once the required password has been typed', async () => {
    const app = await openVault({ platform, withBiometrics: true });
    await app.masterPassword.lockAndRequire();

    await app.masterPassword.unlock(PASSWORD);

    expect(await (await restart(app)).biometrics.unlock()).toBe(true);
  });

  it('leaves nothing in the keychain when turned off', async () => {
    const app = await openVault({ platform, withBiometrics: true });

    await app.biometrics.disable();

    expect(app.phone.keychain.secret()).toBeNull();
  });
});

it("stays off when Android's prompt for storing the key is cancelled", async () => {
  const app = await openVault({ platform: 'android' });
  app.phone.biometrics.outcome = 'cancel';

  await app.biometrics.enable();

  expect(app.settings.getState().biometricEnabled).toBe(false);
});
