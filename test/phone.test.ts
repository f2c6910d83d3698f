import { createPhone } from './phone';

function recordPresence(phone) {
  const seen = [];
  phone.services.lifecycle.onChange((presence) => seen.push(presence));
  return seen;
}

describe('leaving the foreground', () => {
  it.each([
    ['ios', 'inactive'],
    ['android', 'background'],
  ])('on %s, a biometric prompt reports %s', async (platform, presence) => {
    const phone = createPhone({ platform });
    await phone.services.keychain.write('key', 'Turn on');
    const seen = recordPresence(phone);
    await phone.services.keychain.read('Unlock');
    expect(seen).toEqual([presence, 'active']);
  });

  it('stays in the background when the user leaves from a picker', async () => {
    const phone = createPhone({ platform: 'android' });
    phone.lifecycle.duringNextSystemUi(phone.lifecycle.leave);
    await phone.services.files.pick();
    expect(phone.lifecycle.current()).toBe('background');
  });
});

describe('the keychain', () => {
  async function phoneWithSecret() {
    const phone = createPhone();
    await phone.services.keychain.write('key', 'Turn on');
    return phone;
  }

  it('reads null after the enrolment has changed', async () => {
    const phone = await phoneWithSecret();
    phone.biometrics.changeEnrolment();
    expect(await phone.services.keychain.read('Unlock')).toBeNull();
  });

  it.each(['cancel', 'lockout'])('rejects on %s and keeps its secret', async (outcome) => {
    const phone = await phoneWithSecret();
    phone.biometrics.outcome = outcome;
    await expect(phone.services.keychain.read('Unlock')).rejects.toThrow();
    expect(phone.keychain.secret()).toBe('key');
  });

  it('outlives the app', async () => {
    const phone = await phoneWithSecret();
    phone.kill();
    expect(await phone.services.keychain.read('Unlock')).toBe('key');
  });
});

describe('killing the app', () => {
  it('forgets its listeners', () => {
    const phone = createPhone();
    const seen = recordPresence(phone);
    phone.kill();
    phone.lifecycle.leave();
    expect(seen).toEqual([]);
  });

  it('loses the write that it was waiting for', async () => {
    const phone = createPhone();
    phone.faults.duringCall(1, phone.kill);
    await expect(phone.services.preferences.set('theme', 'dark')).rejects.toThrow('killed');
    expect(phone.preferences.values.size).toBe(0);
  });

  it('does not stop the clipboard from clearing', async () => {
    const phone = createPhone();
    await phone.services.clipboard.copy('4821', 60);
    phone.kill();
    expect(phone.clipboard.text()).toBe('4821');
    phone.clock.advance(60_000);
    expect(phone.clipboard.text()).toBe('');
  });

  it('is what makes a new direction take effect', () => {
    const phone = createPhone();
    phone.services.locale.setDirection('rtl');
    expect(phone.services.locale.direction()).toBe('ltr');
    phone.kill();
    expect(phone.services.locale.direction()).toBe('rtl');
  });
});

describe('faults', () => {
  it('fails only the chosen write, counting across services', async () => {
    const { faults, services } = createPhone();
    faults.failWrite(2);
    const results = await Promise.allSettled([
      services.preferences.set('theme', 'dark'),
      services.keychain.write('key', 'Turn on'),
      services.preferences.set('theme', 'light'),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('keeps a held call waiting until it is released', async () => {
    const { faults, services } = createPhone();
    const release = faults.hold('preferences.set');
    const saving = services.preferences.set('theme', 'dark');
    expect(await services.preferences.get('theme')).toBeNull();
    release();
    await saving;
    expect(await services.preferences.get('theme')).toBe('dark');
  });
});
