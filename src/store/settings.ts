import * as v from 'valibot';

import { AUTO_LOCK_DELAYS } from '../security/autoLock';
import { LIST_ORDERS } from '../vault/list/sorter';
import { timeSchema } from '../vault/model/entry';

export const THEMES = ['system', 'light', 'dark', 'black'] as const;

const offByDefault = v.fallback(v.boolean(), false);
const count = v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);
const uptimeOrNull = v.fallback(v.nullable(v.number()), null);
const textOrNull = v.fallback(v.nullable(v.string()), null);
const timeOrNull = v.fallback(v.nullable(timeSchema), null);

const entitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.string(),
  expiresAt: v.nullable(timeSchema),
  lastVerifiedAt: timeSchema,
});

/** What a new vault does not take over from a backup. */
const EXTRAS = ['biometrics', 'sync', 'autoBackup', 'reminders', 'emergencySheet'] as const;

const startingAgainSchema = v.object({
  /** Where the backup was saved. */
  fileName: v.string(),
  folderName: v.string(),
  /** It tells the old vault from the new one. */
  oldSalt: v.string(),
  extras: v.array(v.picklist(EXTRAS)),
});

/** These belong to one vault, and go back to their defaults when it is deleted. */
const vaultSettingsSchema = v.object({
  deviceId: textOrNull,
  autoLockSeconds: v.fallback(v.picklist(AUTO_LOCK_DELAYS), 60),
  biometricEnabled: offByDefault,
  /** The device's enrolment changed and voided the key, so biometrics are offered again. */
  biometricVoided: offByDefault,
  /** Biometrics are refused until the master password has been typed. */
  passwordRequired: offByDefault,
  passwordTypedAt: timeOrNull,
  practicePostponedAt: timeOrNull,
  failedAttempts: count,
  lockedUntil: timeOrNull,
  failedAt: uptimeOrNull,
  /** The salt of the password that is being changed, for as long as that takes. */
  changingPasswordFrom: textOrNull,
  /** How a change ended that the user did not see end. */
  passwordChange: v.fallback(v.nullable(v.picklist(['changed', 'unchanged'])), null),
  /** The app crashed on an edit that had come back, so the next unlock asks before opening it. */
  editCrashed: offByDefault,
  /** When Recently deleted was last swept. */
  lastSweep: v.fallback(v.nullable(v.object({ date: timeSchema, uptime: v.number() })), null),
  /** It tells how many entries a damaged file has lost. */
  entryCount: count,
  /** Why these are the safe settings and not the user's, until that notice is dismissed. */
  settingsProblem: v.fallback(v.nullable(v.picklist(['unread', 'lost'])), null),
  /** Set while automatic backups are on. It ties their set-up to this phone. */
  autoBackupPhoneId: textOrNull,
  syncEnabled: offByDefault,
  lastSyncAt: timeOrNull,
  remindersEnabled: offByDefault,
  remindersOffered: offByDefault,
  showsLastFour: offByDefault,
  lastExportAt: timeOrNull,
  /** The salt of the master password that opens the last backup. Null for a separate password. */
  lastExportSalt: textOrNull,
  /** The vault came from that backup, and this device has saved none since. */
  lastExportWasImported: offByDefault,
  changesSinceExport: count,
  /** No backup takes anything off this, so it tells how many came after any one of them. */
  changesEver: count,
  /** When the wait for a backup began: the first change after one, or a dismissed reminder. */
  backupAwaitedSince: timeOrNull,
  backupReminderDismissed: offByDefault,
  /** The salt of the master password that the user says is on an emergency sheet. */
  sheetKeptForSalt: textOrNull,
  /** Automatic backups have got another folder or password since that sheet was filled in. */
  backupsChangedSinceSheet: offByDefault,
});

const settingsSchema = v.object({
  ...vaultSettingsSchema.entries,
  theme: v.fallback(v.picklist(THEMES), 'system'),
  language: textOrNull,
  listOrder: v.fallback(v.picklist(LIST_ORDERS), 'changed'),
  /** The direction that the app last restarted for, so that it never restarts in a loop. */
  restartedForDirection: textOrNull,
  /** Null until the user has seen the switch during set-up. Nothing is sent before that. */
  diagnosticsEnabled: v.fallback(v.nullable(v.boolean()), null),
  entitlement: v.fallback(v.nullable(entitlementSchema), null),
  /** Set from just before a vault with a forgotten password is erased, until the receipt. */
  startingAgain: v.fallback(v.nullable(startingAgainSchema), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type StartingAgain = v.InferOutput<typeof startingAgainSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});
const DEFAULT_VAULT_SETTINGS: Partial<Settings> = v.parse(vaultSettingsSchema, {});

/** What holds while the user's own choices are not known. */
export const SAFE_SETTINGS = { autoLockSeconds: 0, diagnosticsEnabled: false } as const;

/** What has to change once the start has found out whether there is a vault. Null if nothing. */
export function correctionsFor(
  { autoLockSeconds, deviceId, passwordTypedAt, settingsProblem }: Settings,
  { hasVault }: { hasVault: boolean },
): Partial<Settings> | null {
  if (settingsProblem === 'unread') return null;
  if (!hasVault) {
    const ofLostVault = passwordTypedAt === null ? {} : { autoLockSeconds, passwordTypedAt };
    return { ...DEFAULT_VAULT_SETTINGS, ...ofLostVault };
  }
  // Every start stores a device ID, so settings that have none are not the vault's own.
  if (deviceId !== null) return null;
  return { ...SAFE_SETTINGS, settingsProblem: 'lost' };
}

/** True from the making of a vault until the user deletes it. */
export function remembersVault({ passwordTypedAt }: Settings): boolean {
  return passwordTypedAt !== null;
}

/** A missing or bad key gets its default. Text that is no JSON object gives the safe settings. */
export function parseSettings(json: string): Settings {
  try {
    return v.parse(settingsSchema, JSON.parse(json));
  } catch {
    return { ...DEFAULT_SETTINGS, ...SAFE_SETTINGS };
  }
}

export function allowsBiometrics({ biometricEnabled, passwordRequired }: Settings): boolean {
  return biometricEnabled && !passwordRequired;
}

export function extrasInUse(settings: Settings): StartingAgain['extras'] {
  const isInUse = {
    biometrics: settings.biometricEnabled,
    sync: settings.syncEnabled,
    autoBackup: settings.autoBackupPhoneId !== null,
    reminders: settings.remindersEnabled,
    emergencySheet: settings.sheetKeptForSalt !== null,
  };
  return EXTRAS.filter((extra) => isInUse[extra]);
}
