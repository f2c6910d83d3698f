import { createStore } from 'zustand/vanilla';

import type { PresenceStore } from './presenceStore';
import type { ReadableStore } from './readableStore';
import type { SettingsStore } from './settingsStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import { withDeadline } from '../lib/deadline';
import { StoreUnavailableError, type Entitlement, type Plan } from '../services/billing';
import type { Services } from '../services/services';
import { grantsPro } from '../vault/plan';

const OFFERS_DEADLINE_MS = 15_000;
const PROMPT_DEADLINE_MS = 120_000;

export type StoreFailure = 'unavailable' | 'failed';
export type PurchaseResult = 'succeeded' | 'cancelled' | StoreFailure;
export type RestoreResult = 'succeeded' | 'nothingFound' | StoreFailure;

export interface PlanState {
  isPro: boolean;
}

/** The paid plan. Nothing here rejects: when the store fails, the cached entitlement stands. */
export interface PlanStore extends ReadableStore<PlanState> {
  /** Applies the cache at once, then asks the store. Nobody needs to wait for it. */
  refresh(): Promise<void>;
  /** At least one plan. A store that has none, or is too slow to say, has failed. */
  offers(): Promise<Plan[] | StoreFailure>;
  buy(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}

interface Dependencies {
  diagnostics: Diagnostics;
  presence: PresenceStore;
  settings: SettingsStore;
}

export function createPlanStore(
  { billing, clock }: Pick<Services, 'billing' | 'clock'>,
  { diagnostics, presence, settings }: Dependencies,
): PlanStore {
  const store = createStore<PlanState>(() => ({ isPro: false }));

  async function cache(entitlement: Entitlement | null): Promise<void> {
    store.setState({ isPro: grantsPro(entitlement, clock.now()) });
    await settings.record({ entitlement });
  }

  async function refresh(): Promise<void> {
    const cached = settings.getState().entitlement;
    store.setState({ isPro: grantsPro(cached, clock.now()) });
    const verified = await billing.currentEntitlement().catch(() => cached);
    // A slow answer must not undo a purchase that was made while it was on its way.
    if (verified !== cached && settings.getState().entitlement === cached) await cache(verified);
  }

  async function offers(): Promise<Plan[] | StoreFailure> {
    try {
      const plans = await withDeadline(billing.getPlans(), OFFERS_DEADLINE_MS);
      return plans.length > 0 ? plans : 'failed';
    } catch (error) {
      return failureOf(error);
    }
  }

  /** A store that never answers ends in an error, and does not ease the lock for good. */
  function behindPrompt<Result>(task: () => Promise<Result>): Promise<Result | StoreFailure> {
    // The task goes on past the deadline, so a late answer still counts.
    return presence.withSystemUi(() => withDeadline(task(), PROMPT_DEADLINE_MS)).catch(failureOf);
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const entitlement = await billing.buy(productId);
    if (!entitlement) return 'cancelled';
    await cache(entitlement);
    return store.getState().isPro ? 'succeeded' : 'failed';
  }

  async function buy(productId: string): Promise<PurchaseResult> {
    const result = await behindPrompt(() => purchase(productId));
    if (result !== 'unavailable') diagnostics.record({ name: 'purchase', result });
    return result;
  }

  function restore(): Promise<RestoreResult> {
    return behindPrompt(async () => {
      await cache(await billing.restore());
      return store.getState().isPro ? 'succeeded' : 'nothingFound';
    });
  }

  return { ...store, refresh, offers, buy, restore };
}

function failureOf(error: unknown): StoreFailure {
  return error instanceof StoreUnavailableError ? 'unavailable' : 'failed';
}
