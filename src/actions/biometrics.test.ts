import { acceptBiometricsOffer, disableBiometrics } from './biometrics';
import { exportBackup } from './exportBackup';
import { lockAndRequirePassword } from './lock';
import { unlockWithBiometrics, unlockWithPassword } from './unlock';
import { openVault, PASSWORD, reopen, restart } from '../../test/stores';

describe.each(['ios', 'android'])('biometric unlock on %s', (platform) => {
  const lockedVault = async () =>
    restart(await openVault({ platform, withBiometrics: true, settings: { autoLockSeconds: 0 } }));

  it('opens the vault', async () => {
    const app = await lockedVault();

    await unlockWithBiometrics(app);

    expect(app.session.getState().phase).toBe('unlocked');
  });

  it.each(['cancel', 'lockout'])('still works after a %s', async (outcome) => {
    const app = await lockedVault();
    app.phone.biometrics.outcome = outcome;
    await Promise.allSettled([unlockWithBiometrics(app)]);

    app.phone.biometrics.outcome = 'success';

    expect(await unlockWithBiometrics(app)).toBe(true);
  });

  it('does not count a cancel as a wrong password', async () => {
    const app = await lockedVault();
    app.phone.biometrics.outcome = 'cancel';

    await unlockWithBiometrics(app);

    expect(app.settings.getState().failedAttempts).toBe(0);
  });

  it('turns itself off when the enrolment has changed', async () => {
    const app = await lockedVault();
    app.phone.biometrics.changeEnrolment();

    await unlockWithBiometrics(app);

    expect(app.settings.getState().biometricEnabled).toBe(false);
  });

  it("refuses a key that is not this vault's", async () => {
    const app = await lockedVault();
    await app.phone.keychain.write(Buffer.alloc(32, 7).toString('base64'));

    expect(await unlockWithBiometrics(app)).toBe(false);
  });

  it('is refused after "Lock and require password", across a restart', async () => {
    const app = await openVault({ platform, withBiometrics: true });

    await lockAndRequirePassword(app);

    expect(await unlockWithBiometrics(await restart(app))).toBe(false);
  });

  it('is refused after "Lock and require password" on a full disk', async () => {
    const app = await openVault({ platform, withBiometrics: true });
    app.phone.faults.fillDisk();

    await lockAndRequirePassword(app);

    expect(await unlockWithBiometrics(await restart(app))).toBe(false);
  });

  it('clears the failed attempts', async () => {
    const app = await lockedVault();
    await unlockWithPassword(app, 'wrong');

    await unlockWithBiometrics(app);

    expect(app.settings.getState().failedAttempts).toBe(0);
  });

  it('can be turned on again once the required password has been typed', async () => {
    const app = await openVault({ platform, withBiometrics: true });
    await lockAndRequirePassword(app);

    await unlockWithPassword(app, PASSWORD);
    await acceptBiometricsOffer(app);

    expect(await unlockWithBiometrics(await restart(app))).toBe(true);
  });

  it('leaves nothing in the keychain when turned off', async () => {
    const app = await openVault({ platform, withBiometrics: true });

    await disableBiometrics(app);

    expect(app.phone.keychain.secret()).toBeNull();
  });
});

it("stays off when Android's prompt for storing the key is cancelled", async () => {
  const app = await openVault({ platform: 'android' });
  app.phone.biometrics.outcome = 'cancel';

  await acceptBiometricsOffer(app);

  expect(app.settings.getState().biometricEnabled).toBe(false);
});

describe('a finger that is enrolled while the vault is open', () => {
  async function withNewFinger() {
    const app = await reopen(await openVault({ withBiometrics: true }));
    app.phone.biometrics.changeEnrolment();
    return app;
  }

  it('cannot export', async () => {
    expect(await exportBackup(await withNewFinger(), 'biometrics', 'a backup password')).toBeNull();
  });

  it('cannot turn biometrics back on without the password', async () => {
    const app = await withNewFinger();
    await exportBackup(app, 'biometrics', 'a backup password');

    expect(await acceptBiometricsOffer(app)).toBe('refused');
  });
});

it('withdraws its offer once the user has left, and could have enrolled a finger', async () => {
  const app = await openVault();

  app.phone.lifecycle.leave();
  app.phone.lifecycle.comeBack();

  expect(await acceptBiometricsOffer(app)).toBe('refused');
});
