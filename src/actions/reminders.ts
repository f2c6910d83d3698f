import type { App } from './app';
import { pause } from '../lib/slices';
import type { Unsubscribe } from '../services/system';
import { expiryOf, reminderTimes } from '../vault/values/expiry';

/**
 * Calls back when the editor saves an entry that has yet to expire, which is the time to offer
 * reminders. It does so once for a vault, and never for a user who has found their switch.
 */
export function onFirstExpirySaved(app: App, offer: (entryId: string) => void): Unsubscribe {
  const { editor, services, settings, vault } = app;
  return vault.subscribe(({ entries }) => {
    const { draft, isSaved } = editor.getState();
    const { remindersEnabled, remindersOffered } = settings.getState();
    if (!isSaved || remindersEnabled || remindersOffered) return;

    const saved = entries.find(({ id }) => id === draft?.id);
    const expiry = saved && expiryOf(saved, services.clock.now());
    if (!expiry || expiry.status === 'expired') return;
    void settings.record({ remindersOffered: true });
    offer(saved.id);
  });
}

/** Asks for permission. False when it is refused. */
export async function enableReminders(app: App): Promise<boolean> {
  const { presence, services, settings, t } = app;
  const isAllowed = await presence.withSystemUi(() =>
    services.notifications.requestPermission(t('reminders.title')),
  );
  if (!isAllowed) return false;
  await settings.update({ remindersEnabled: true, remindersOffered: true });
  void refreshReminders(app);
  return true;
}

export async function disableReminders(app: App): Promise<void> {
  await app.settings.update({ remindersEnabled: false });
  try {
    await cancelReminders(app);
  } catch (error) {
    // The switch must not say off while reminders are still pending.
    await app.settings.record({ remindersEnabled: true });
    throw error;
  }
}

export function cancelReminders({ reminderSchedule }: App): Promise<void> {
  return reminderSchedule.set([]);
}

/** Brings the phone's pending notifications in step with the vault's expiry dates. Never rejects. */
export async function refreshReminders(app: App): Promise<void> {
  const { reminderSchedule, services, settings, t, vault } = app;
  if (!settings.getState().remindersEnabled) return;
  // The save that led here reaches the screen first.
  await pause();
  try {
    const entries = await vault.whenLoaded();
    const times = await reminderTimes(entries, services.clock.now());
    // A change meanwhile has started a refresh of its own.
    if (entries !== vault.getState().entries || !settings.getState().remindersEnabled) return;
    await reminderSchedule.set(
      times.map(({ at, category, status }) => ({
        at,
        title: t(`reminders.${category}.${status}`),
        body: t('reminders.body'),
      })),
    );
  } catch {
    // The next change or unlock tries again.
  }
}
