import type { i18n as I18n, TFunction } from 'i18next';

import { createDiagnostics, type Diagnostics } from '../diagnostics/diagnostics';
import { createI18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { createAnalysisStore, type AnalysisStore } from '../store/analysisStore';
import { createAutoBackupStore, type AutoBackupStore } from '../store/autoBackupStore';
import { createBiometricStore, type BiometricStore } from '../store/biometricStore';
import { createClaimStore, type ClaimStore } from '../store/claimStore';
import { createEditorStore, type EditorStore } from '../store/editorStore';
import { createFilesStore, type FilesStore } from '../store/filesStore';
import { createHistoryStore, type HistoryStore } from '../store/historyStore';
import { createLanguageStore, type LanguageStore } from '../store/languageStore';
import { createOpenedBackupStore, type OpenedBackupStore } from '../store/openedBackupStore';
import { createPlaceStore, type PlaceStore } from '../store/placeStore';
import { createPlanStore, type PlanStore } from '../store/planStore';
import { createPracticeStore, type PracticeStore } from '../store/practiceStore';
import { createPresenceStore, type PresenceStore } from '../store/presenceStore';
import {
  createRecentlyDeletedStore,
  type RecentlyDeletedStore,
} from '../store/recentlyDeletedStore';
import { createSessionStore, type SessionStore } from '../store/sessionStore';
import { createSettingsStore, type SettingsStore } from '../store/settingsStore';
import { createStartAgainStore, type StartAgainStore } from '../store/startAgainStore';
import { createSyncStore, type SyncStore } from '../store/syncStore';
import { createVaultStore, type VaultStore } from '../store/vaultStore';
import { createConnection, type Connection } from '../sync/connection';
import { createThumbnails, type Thumbnails } from '../vault/files/thumbnails';
import { createReminderSchedule, type ReminderSchedule } from '../vault/reminderSchedule';

/** What every action is handed: the stores, and the means to reach the phone and the server. */
export interface App {
  services: Services;
  connection: Connection;
  diagnostics: Diagnostics;
  i18n: I18n;
  reminderSchedule: ReminderSchedule;
  t: TFunction;
  thumbnails: Thumbnails;

  analysis: AnalysisStore;
  autoBackup: AutoBackupStore;
  biometrics: BiometricStore;
  claim: ClaimStore;
  editor: EditorStore;
  files: FilesStore;
  history: HistoryStore;
  language: LanguageStore;
  openedBackup: OpenedBackupStore;
  place: PlaceStore;
  plan: PlanStore;
  practice: PracticeStore;
  presence: PresenceStore;
  recentlyDeleted: RecentlyDeletedStore;
  session: SessionStore;
  settings: SettingsStore;
  startAgain: StartAgainStore;
  sync: SyncStore;
  vault: VaultStore;
}

/** Nothing happens until `startApp`. */
export function createApp(services: Services): App {
  const i18n = createI18n();
  const { t } = i18n;
  const connection = createConnection(services.api, services.clock);
  const settings = createSettingsStore(services);
  const diagnostics = createDiagnostics(
    services,
    () => settings.getState().diagnosticsEnabled === true,
  );
  const session = createSessionStore(services, { settings });
  const presence = createPresenceStore(services, { settings });
  const plan = createPlanStore(services, { diagnostics, presence, settings });
  const vault = createVaultStore(services, { diagnostics, plan, session });
  const history = createHistoryStore(services, { session, settings, vault });
  const editor = createEditorStore(services, { diagnostics, presence, session, t, vault });
  const files = createFilesStore(services, { editor, session, vault });

  return {
    services,
    connection,
    diagnostics,
    i18n,
    reminderSchedule: createReminderSchedule(services.notifications),
    t,
    thumbnails: createThumbnails(files.stored, services.pictures),

    analysis: createAnalysisStore(services, { session, vault }),
    autoBackup: createAutoBackupStore(services, { session, settings }),
    biometrics: createBiometricStore(services),
    claim: createClaimStore(),
    editor,
    files,
    history,
    language: createLanguageStore(services, { i18n, settings }),
    openedBackup: createOpenedBackupStore(),
    place: createPlaceStore(services, { session, vault }),
    plan,
    practice: createPracticeStore(services, { settings }),
    presence,
    recentlyDeleted: createRecentlyDeletedStore({ history, session }),
    session,
    settings,
    startAgain: createStartAgainStore(),
    sync: createSyncStore(services, {
      connection,
      diagnostics,
      files,
      plan,
      session,
      settings,
      vault,
    }),
    vault,
  };
}
