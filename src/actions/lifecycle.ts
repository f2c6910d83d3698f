import type { App } from './app';
import { backUpAfterEdit, backUpIfDue, backUpSoon } from './autoBackup';
import { countUnsavedChanges } from './backupHealth';
import { purgeKeychain } from './biometrics';
import { concludePasswordChange } from './changePassword';
import { cancelReminders, refreshReminders } from './reminders';
import { checkVaultFile, recordEntryCount } from './repair';
import { concludeStartingAgain } from './startAgain';
import { turnOnSyncInNewSpace } from './sync';
import type { AppPresence } from '../services/system';
import type { Change } from '../store/vaultStore';

/** Does what must come before the first screen. The session's phase then says which that is. */
export async function startApp(app: App): Promise<void> {
  listen(app);
  await Promise.all([app.settings.load(), app.biometrics.refreshSupport()]);
  await app.language.apply();
  // Not awaited, so that a slow app store never delays unlocking.
  void app.plan.refresh();
  await app.session.start();
  await concludePasswordChange(app);
  await concludeStartingAgain(app);
  sweepCache(app);
}

function onUnlock(app: App): void {
  // This comes first, so that the list is narrowed by the time that it has rows.
  void app.place.resume();
  app.vault.reload();
  void checkVaultFile(app);
  void app.history.sweep().then(app.files.sweep).then(app.analysis.prune);
  void app.sync.refresh();
  void turnOnSyncInNewSpace(app);
  void app.sync.request();
  void app.editor.resume();
  app.practice.askIfDue();
  void refreshReminders(app);
  void backUpIfDue(app);
}

/** By now the key is zeroed, and every secret store has emptied itself. */
function onLock(app: App): void {
  app.sync.stop();
  sweepCache(app);
  if (app.session.getState().lockedBy === 'user') void app.place.discard();
}

function onLeaving(app: App, presence: AppPresence): void {
  // These come before the auto-lock, because they need the key.
  if (app.presence.getState().isActive) {
    void app.editor.setAside();
    void app.place.setAside();
    app.autoBackup.hurry();
  }
  app.presence.leave(presence);
  autoLock(app);
}

function onReturn(app: App): void {
  if (app.presence.getState().isActive) return;
  // Timers stop in the background, so the time away is checked here, before the cover comes off.
  autoLock(app);
  app.presence.comeBack();
  void app.place.comeBack();
  void app.plan.refresh();
  void app.biometrics.refreshSupport();
  void app.sync.request();
  void app.language.followDevice();
  // The user may have been away to mend the folder.
  if (app.autoBackup.getState().problem) backUpSoon(app);
}

function autoLock(app: App): void {
  if (!app.presence.hasBeenAwayTooLong()) return;
  app.session.lock('app');
  app.openedBackup.close();
  app.claim.set(null);
}

/** After an error that nothing caught. It locks at once, and resolves when any edit is on disk. */
export async function onCrash(app: App, thrown: unknown): Promise<void> {
  const { diagnostics, editor, session, settings } = app;
  const editCrashed = editor.getState().isResumed;
  // Locking must not wait for these writes: the editor's screen is about to unmount, and with the
  // vault still open that discards the edit.
  const writes = [editor.setAside(), settings.record({ editCrashed })];
  session.lock('app');
  diagnostics.recordCrash(thrown);
  await Promise.allSettled(writes);
}

/** At the first launch, and once the vault has been deleted. */
function onNoVault(app: App): void {
  undoWhatIsTurnedOff(app);
  sweepCache(app);
}

/** The keychain's key and pending reminders outlive the settings, on iOS even an uninstall. */
function undoWhatIsTurnedOff(app: App): void {
  const { biometricEnabled, remindersEnabled } = app.settings.getState();
  if (!biometricEnabled) void purgeKeychain(app);
  if (!remindersEnabled) cancelReminders(app).catch(() => undefined);
}

function onEntriesChanged(app: App, { written, origin }: Change): void {
  void countUnsavedChanges(app, written.length);
  void recordEntryCount(app);
  app.history.countChange();
  if (origin === 'user') void app.sync.request();
  void refreshReminders(app);
  if (origin === 'user') backUpAfterEdit(app);
  else backUpSoon(app);
}

function onReconnect(app: App): void {
  void app.plan.refresh();
  void app.sync.request();
}

/** Clears exported and picked files, and shown pictures. The next sweep makes up for a failure. */
function sweepCache(app: App): void {
  app.services.files.sweep().catch(() => undefined);
  forgetShownPictures(app);
}

export function forgetShownPictures({ services }: App): void {
  services.pictures.forgetShown().catch(() => undefined);
}

function listen(app: App): void {
  const { editor, files, history, i18n, plan, services, session, settings, vault } = app;

  session.subscribe(({ hasSetAside, isDamaged, phase }, before) => {
    // What was read before the damage showed may have been wrong.
    if (isDamaged && !before.isDamaged && phase === 'unlocked') vault.reload();
    if (before.isDamaged && !isDamaged) backUpSoon(app);
    if (before.hasSetAside && !hasSetAside && phase === 'unlocked') void files.sweep();
    if (phase === before.phase) return;
    if (phase === 'unlocked') onUnlock(app);
    if (phase === 'locked') onLock(app);
    if (phase === 'noVault') onNoVault(app);
  });
  services.lifecycle.onChange((presence) => {
    if (presence === 'active') onReturn(app);
    else onLeaving(app, presence);
  });
  settings.subscribe(({ settingsProblem }, before) => {
    if (settingsProblem === 'lost' && before.settingsProblem !== 'lost') undoWhatIsTurnedOff(app);
  });
  services.network.onReconnect(() => onReconnect(app));
  vault.onChange((change) => onEntriesChanged(app, change));
  files.subscribe(({ arrivals }, before) => {
    if (arrivals !== before.arrivals) backUpSoon(app);
  });
  history.subscribe(() => void files.sweep());
  editor.subscribe(({ draft }, before) => {
    if (before.draft && !draft) void files.sweep();
  });
  plan.subscribe(({ isPro }, before) => {
    if (isPro && !before.isPro) void app.sync.request();
  });
  i18n.on('languageChanged', () => void refreshReminders(app));
}
