import type { App } from './app';
import { backUpUnderNewPassword } from './autoBackup';
import { voidBiometrics } from './biometrics';
import { checkPassword, recordRightPassword, tryPassword } from './checkPassword';
import { turnOnSyncInNewSpace } from './sync';
import { followMasterPassword } from '../backup/automatic/setUp';
import type { VaultKeys, VaultMeta } from '../security/vaultMeta';
import type { Fill } from '../store/sessionStore';
import { parseCode } from '../sync/codes';
import { claimInvitation, vaultIdIn, type Claim, type CodeProblem } from '../sync/invitation';
import { readWholeSpace, storePage, type OnReceived } from '../sync/pull';
import { openSpace } from '../sync/space';
import { enterSpace, updateSyncState } from '../sync/syncState';

export interface LinkOptions {
  /** A device that has a vault needs it, or whoever held it unlocked could merge it into theirs. */
  ownPassword?: string;
  onReceived?: OnReceived;
}

/** Takes a link code or a rescue code. A link code that this device has used up still works here. */
export async function claimCode(app: App, text: string): Promise<Claim | CodeProblem> {
  const earlier = app.claim.getState().claim;
  if (earlier?.code === parseCode(text)) return earlier;
  const claimed = await claimInvitation(app.connection, text);
  if (typeof claimed === 'object' && !claimed.isRescue) app.claim.set(claimed);
  return claimed;
}

/**
 * Makes the claimed vault this device's, with any entries that it has merged in. False when a
 * password is wrong. A failure changes nothing, and the same claim can be tried again.
 */
export async function link(
  app: App,
  claim: Claim,
  password: string,
  { ownPassword = '', onReceived }: LinkOptions = {},
): Promise<boolean> {
  const { connection, diagnostics, plan, services, session, settings, sync } = app;
  const hasVault = session.getState().phase !== 'noVault';
  const nextLock = session.nextLock();

  const keys = await unwrapOtherKeys(app, claim.meta, password);
  if (!keys || (hasVault && !(await checkPassword(app, ownPassword)))) {
    keys?.key.zero();
    return false;
  }
  // Not awaited: the first pull needs no plan, and a slow app store must not hold it up.
  if (!plan.getState().isPro) void plan.restore();

  try {
    const vaultId = await vaultIdIn(claim, keys.key);
    const space = openSpace(connection, vaultId, hasVault ? nextLock : undefined);
    const everything = await readWholeSpace(space, onReceived);

    const fill: Fill = async (transaction) => {
      await followMasterPassword(transaction.sql, services.crypto, keys, password);
      await enterSpace(transaction, vaultId);
      await storePage(transaction, everything);
      await updateSyncState(transaction.sql, {
        isNewSpace: true,
        isRescueCodeKept: claim.isRescue,
        suggestedCutOff: claim.isRescue ? 'plain' : null,
      });
    };
    if (hasVault) await moveUnder(app, keys, fill);
    else await session.create(keys, nextLock, fill);
  } catch (error) {
    keys.key.zero();
    throw error;
  }

  app.claim.set(null);
  await turnOnSyncInNewSpace(app);
  await settings.record({ lastSyncAt: services.clock.now().toISOString() });
  if (hasVault) await voidBiometrics(app);
  await recordRightPassword(app);
  diagnostics.record({ name: 'link' });
  void sync.requestWithNewKeys();
  void backUpUnderNewPassword(app);
  return true;
}

async function unwrapOtherKeys(
  app: App,
  meta: VaultMeta,
  password: string,
): Promise<VaultKeys | null> {
  const { failedAttempts, lockedUntil, failedAt } = app.settings.getState();
  const key = await tryPassword(app, meta, password);
  if (!key) return null;
  // Knowing another vault's password takes back this attempt, but none of those before it.
  await app.settings.record({ failedAttempts, lockedUntil, failedAt });
  return { key, meta };
}

/** Seals this device's vault under other keys, and fills it, in one commit. */
async function moveUnder(
  { session, sync, vault }: App,
  keys: VaultKeys,
  fill: Fill,
): Promise<void> {
  await sync.betweenRuns(async () => {
    await vault.whenLoaded();
    await vault.change(async (transaction) => {
      await session.replaceKeys(transaction, keys);
      await fill(transaction);
    }, 'sync');
  });
}
