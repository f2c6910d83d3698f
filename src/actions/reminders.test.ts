import { disableReminders, enableReminders } from './reminders';
import { unlockWithPassword } from './unlock';
import { makeEntry, manyEntries, roleField } from '../../test/entries';
import { save, withValue } from '../../test/history';
import { openVault, PASSWORD, restart, titlesOf } from '../../test/stores';

const card = makeEntry({
  title: 'Everyday card',
  category: 'card',
  fields: [roleField('expiry', '2077-08')],
  updatedAt: '2020-01-01T00:00:00.000Z',
});

beforeEach(() => jest.useFakeTimers());

async function withReminders(entries = [card]) {
  const app = await openVault({ entries });
  await enableReminders(app);
  await jest.runAllTimersAsync();
  return app;
}

async function pending({ phone }) {
  await jest.runAllTimersAsync();
  return phone.notifications.pending;
}

/** The calls to the notifications service that an action leads to. */
async function callsAfter({ phone }, action) {
  const callsBefore = phone.faults.calls.length;
  await action();
  await jest.runAllTimersAsync();
  return phone.faults.calls.slice(callsBefore).filter((call) => call.startsWith('notifications'));
}

describe('the switch', () => {
  it('schedules reminders that name no entry', async () => {
    const app = await withReminders();

    const body = 'Unlock your vault to see which one.';
    expect(await pending(app)).toEqual([
      { at: new Date('2077-08-01T09:00'), title: 'A card expires soon', body },
      { at: new Date('2077-09-01T09:00'), title: 'A card has expired', body },
    ]);
  });

  it('schedules nothing when permission is refused', async () => {
    const app = await openVault({ entries: [card] });
    app.phone.notifications.permission.allowed = false;

    expect(await enableReminders(app)).toBe(false);
    expect(await pending(app)).toEqual([]);
  });

  it('does not lock the vault under the permission prompt of Android', async () => {
    const app = await openVault({ platform: 'android', settings: { autoLockSeconds: 0 } });

    await enableReminders(app);

    expect(app.session.getState().phase).toBe('unlocked');
  });

  it('cancels the reminders when turned off, even right after an edit', async () => {
    const app = await withReminders();
    await save(app, withValue(card, '2078-03'));

    await disableReminders(app);

    expect(await pending(app)).toEqual([]);
  });

  it('stays on when the reminders could not be cancelled', async () => {
    const app = await withReminders();
    jest.spyOn(app.phone.notifications, 'replaceAll').mockRejectedValueOnce(new Error('Refused'));

    await expect(disableReminders(app)).rejects.toThrow('Refused');

    expect(app.settings.getState().remindersEnabled).toBe(true);
  });

  it('leaves notifications untouched from launch to an edit while it is off', async () => {
    const { phone } = await openVault();

    const calls = await callsAfter({ phone }, async () => {
      const app = await restart({ phone });
      await unlockWithPassword(app, PASSWORD);
      await save(app, card);
    });

    expect(calls).toEqual([]);
  });
});

describe('reminders', () => {
  it('follow a new expiry date', async () => {
    const app = await withReminders();

    await save(app, withValue(card, '2078-03'));

    expect((await pending(app))[0].at).toEqual(new Date('2078-03-01T09:00'));
  });

  it('go with a deleted card', async () => {
    const app = await withReminders();

    await app.vault.remove(card.id);

    expect(await pending(app)).toEqual([]);
  });

  it('follow a card that another device made', async () => {
    const app = await withReminders([]);

    await app.vault.change((transaction) => transaction.put({ entry: card, edits: { other: 1 } }));

    expect(await pending(app)).toHaveLength(2);
  });

  it('follow a change of language', async () => {
    const app = await withReminders();
    app.i18n.addResource('de', 'translation', 'reminders.card.soon', 'Eine Karte läuft bald ab');

    await app.i18n.changeLanguage('de');

    expect((await pending(app))[0].title).toBe('Eine Karte läuft bald ab');
  });

  it('are not scheduled again for an edit that changes no date', async () => {
    const app = await withReminders();

    expect(await callsAfter(app, () => save(app, { ...card, title: 'Visa' }))).toEqual([]);
  });

  it('are tried again at the next change after the phone refused them', async () => {
    const app = await withReminders([]);
    jest.spyOn(app.phone.notifications, 'replaceAll').mockRejectedValueOnce(new Error('Refused'));
    await callsAfter(app, () => save(app, card));

    await save(app, { ...card, title: 'Visa' });

    expect(await pending(app)).toHaveLength(2);
  });

  it('do not hold up a save', async () => {
    const app = await withReminders([]);
    app.phone.faults.hold('notifications.replaceAll');

    await save(app, card);

    expect(titlesOf(app)).toEqual(['Everyday card']);
  });

  it('stay through a lock', async () => {
    const app = await withReminders();

    app.session.lock('user');

    expect(await pending(app)).toHaveLength(2);
  });

  it('are not worked out from a vault that is only partly loaded', async () => {
    const app = await withReminders();
    for (const entry of manyEntries(60)) await save(app, entry);
    app.session.lock('user');

    expect(await callsAfter(app, () => unlockWithPassword(app, PASSWORD))).toEqual([]);
  });

  it('come back at the first unlock after the phone dropped them', async () => {
    const app = await restart(await withReminders());
    app.phone.notifications.pending = [];

    await unlockWithPassword(app, PASSWORD);

    expect(await pending(app)).toHaveLength(2);
  });

  it('go when the vault is deleted', async () => {
    const app = await withReminders();

    await app.session.erase();

    expect(await pending(app)).toEqual([]);
  });
});
