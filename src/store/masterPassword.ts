import type { Diagnostics } from './diagnostics';
import type { Fill, FindKeys, SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';
import { delaySeconds, NO_LOCKOUT, secondsLeft, startLockout } from '../security/lockout';
import type { VaultKey } from '../security/vaultKey';
import {
  createVaultKeys,
  isVaultKey,
  newestMeta,
  unwrapKey,
  withNewPassword,
  type VaultKeys,
  type VaultMeta,
} from '../security/vaultMeta';
import type { Services } from '../services/services';
import { readSyncState } from '../sync/syncState';

/** Everything that takes the master password. Each wrong one counts towards the same delay. */
export interface MasterPassword {
  createVault(password: string, fill?: Fill): Promise<void>;
  unlock(password: string): Promise<boolean>;
  check(password: string): Promise<boolean>;
  /** False when `current` is wrong. */
  change(current: string, next: string): Promise<boolean>;
  /** Takes over a password that was set on a linked device. False when it is wrong. */
  adopt(meta: VaultMeta, password: string): Promise<boolean>;
  /** Lets `join` find another vault's keys and make them this device's. False when it is wrong. */
  joinVault(
    meta: VaultMeta,
    password: string,
    join: (findKeys: FindKeys) => Promise<boolean>,
  ): Promise<boolean>;
  /** Locks so that biometrics alone will not open the vault. */
  lockAndRequire(): Promise<void>;
  /** How long until another password may be tried. */
  secondsToWait(): number;
}

interface Dependencies {
  diagnostics: Diagnostics;
  session: SessionStore;
  settings: SettingsStore;
}

export function createMasterPassword(
  { clock, crypto }: Pick<Services, 'clock' | 'crypto'>,
  { diagnostics, session, settings }: Dependencies,
): MasterPassword {
  function secondsToWait(): number {
    const { failedAttempts } = settings.getState();
    // A clock that was set back would stretch the wait, so the wait starts again from now instead.
    if (secondsLeft(settings.getState(), clock.now()) > delaySeconds(failedAttempts)) {
      void settings.record(startLockout(failedAttempts, clock.now()));
    }
    return secondsLeft(settings.getState(), clock.now());
  }

  async function countedUnwrap(meta: VaultMeta, password: string): Promise<VaultKey | null> {
    if (secondsToWait() > 0) return null;
    // It counts as wrong until proven right, so that killing the app does not undo an attempt.
    await settings.record(startLockout(settings.getState().failedAttempts + 1, clock.now()));
    return unwrapKey(crypto, meta, password);
  }

  async function attempt(password: string): Promise<VaultKey | null> {
    const key = await countedUnwrap(session.meta(), password);
    if (key) await recordTyped();
    return key;
  }

  function recordTyped(): Promise<void> {
    const passwordTypedAt = clock.now().toISOString();
    return settings.record({ ...NO_LOCKOUT, passwordRequired: false, passwordTypedAt });
  }

  async function createVault(password: string, fill?: Fill): Promise<void> {
    await session.create(() => createVaultKeys(crypto, password, clock.now()), fill);
    await recordTyped();
    diagnostics.record({ name: 'createVault' });
  }

  async function unlock(password: string): Promise<boolean> {
    const isRight = await session.unlock(() => attempt(password));
    if (isRight) diagnostics.record({ name: 'unlock', method: 'password' });
    return isRight;
  }

  async function check(password: string): Promise<boolean> {
    const key = await attempt(password);
    key?.zero();
    return key !== null;
  }

  async function change(current: string, next: string): Promise<boolean> {
    const { database, key } = session.vault();
    if (!(await check(current))) return false;
    // It must also count as newer than a change on a linked device that was never adopted here.
    const { pulledMeta } = await database.read(readSyncState);
    const newest = newestMeta(session.meta(), pulledMeta);
    const meta = await withNewPassword(crypto, { meta: newest, key }, next, clock.now());
    await session.replaceMeta(meta);
    diagnostics.record({ name: 'changePassword' });
    return true;
  }

  async function adopt(meta: VaultMeta, password: string): Promise<boolean> {
    const key = await countedUnwrap(meta, password);
    const opensThisVault = key !== null && isVaultKey(key.bytes(), session.meta().verifierTag);
    key?.zero();
    if (!opensThisVault) return false;
    await recordTyped();
    await session.replaceMeta(meta);
    return true;
  }

  async function findOtherKeys(meta: VaultMeta, password: string): Promise<VaultKeys | null> {
    const { failedAttempts, lockedUntil } = settings.getState();
    const key = await countedUnwrap(meta, password);
    if (!key) return null;
    // Knowing another vault's password takes back this attempt, but none of those before it.
    await settings.record({ failedAttempts, lockedUntil });
    return { key, meta };
  }

  async function joinVault(
    meta: VaultMeta,
    password: string,
    join: (findKeys: FindKeys) => Promise<boolean>,
  ): Promise<boolean> {
    const hasJoined = await join(() => findOtherKeys(meta, password));
    if (hasJoined) await recordTyped();
    return hasJoined;
  }

  async function lockAndRequire(): Promise<void> {
    session.lock('user');
    await settings.record({ passwordRequired: true });
  }

  return { createVault, unlock, check, change, adopt, joinVault, lockAndRequire, secondsToWait };
}
