import type { i18n as I18n, TFunction } from 'i18next';

import type { PresenceStore } from './presenceStore';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import type { VaultStore } from './vaultStore';
import { pause } from '../lib/slices';
import type { LocalNotification } from '../services/notifications';
import type { Services } from '../services/services';
import { reminderTimes, type ReminderTime } from '../vault/values/expiry';

/** Keeps the phone's pending notifications in step with the vault's expiry dates. */
export interface Reminders {
  /** Asks for permission. False when it is refused. */
  enable(): Promise<boolean>;
  disable(): Promise<void>;
}

interface Dependencies {
  i18n: I18n;
  presence: PresenceStore;
  session: SessionStore;
  settings: SettingsStore;
  t: TFunction;
  vault: VaultStore;
}

export function createReminders(
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
  { i18n, presence, session, settings, t, vault }: Dependencies,
): Reminders {
  /** What the phone was last given, as JSON. Null when that is not known. */
  let scheduled: string | null = null;
  let latestRun = 0;

  function isEnabled(): boolean {
    return settings.getState().remindersEnabled;
  }

  function toNotification({ at, category, status }: ReminderTime): LocalNotification {
    return { at, title: t(`reminders.${category}.${status}`), body: t('reminders.body') };
  }

  async function schedule(wanted: LocalNotification[]): Promise<void> {
    const json = JSON.stringify(wanted);
    if (json === scheduled) return;
    scheduled = json;
    try {
      await notifications.replaceAll(wanted);
    } catch (error) {
      scheduled = null;
      throw error;
    }
  }

  async function refresh(): Promise<void> {
    if (!isEnabled()) return;
    const run = ++latestRun;
    // The save that led here reaches the screen first.
    await pause();
    try {
      const entries = await vault.whenLoaded();
      if (run !== latestRun) return;
      const times = await reminderTimes(entries, clock.now());
      if (run === latestRun && isEnabled()) await schedule(times.map(toNotification));
    } catch {
      // The next change or unlock tries again.
    }
  }

  async function enable(): Promise<boolean> {
    const isAllowed = await presence.withSystemUi(() =>
      notifications.requestPermission(t('reminders.title')),
    );
    if (!isAllowed) return false;
    await settings.update({ remindersEnabled: true });
    void refresh();
    return true;
  }

  async function disable(): Promise<void> {
    await settings.update({ remindersEnabled: false });
    try {
      await schedule([]);
    } catch (error) {
      // The switch must not say off while reminders are still pending.
      await settings.record({ remindersEnabled: true });
      throw error;
    }
  }

  vault.onChange(refresh);
  i18n.on('languageChanged', refresh);
  session.onPhase('unlocked', refresh);
  session.onPhase('noVault', () => schedule([]).catch(() => undefined));

  return { enable, disable };
}
