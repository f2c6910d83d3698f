import type { i18n as I18n, TFunction } from 'i18next';

import { createBiometricStore, type BiometricStore } from './biometricStore';
import { createDiagnostics, type Diagnostics } from './diagnostics';
import { createMasterPassword, type MasterPassword } from './masterPassword';
import { createPlanStore, type PlanStore } from './planStore';
import { createPresenceStore, type PresenceStore } from './presenceStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createVaultStore, type VaultStore } from './vaultStore';
import { createI18n } from '../i18n/i18n';
import type { Services } from '../services/services';

/** The stores that every feature's own store is built on. */
export interface CoreStores {
  biometrics: BiometricStore;
  diagnostics: Diagnostics;
  i18n: I18n;
  masterPassword: MasterPassword;
  plan: PlanStore;
  presence: PresenceStore;
  session: SessionStore;
  settings: SettingsStore;
  t: TFunction;
  vault: VaultStore;
}

export function createCoreStores(services: Services): CoreStores {
  const i18n = createI18n();
  const { t } = i18n;
  const settings = createSettingsStore(services);
  const diagnostics = createDiagnostics(services, { settings });
  const session = createSessionStore(services, { settings });
  const presence = createPresenceStore(services, { session, settings });
  const plan = createPlanStore(services, { diagnostics, presence, settings });
  return {
    biometrics: createBiometricStore(services, { diagnostics, presence, session, settings, t }),
    diagnostics,
    i18n,
    masterPassword: createMasterPassword(services, { diagnostics, session, settings }),
    plan,
    presence,
    session,
    settings,
    t,
    vault: createVaultStore(services, { diagnostics, plan, session }),
  };
}
