import dayjs from 'dayjs';

import { memorySlot, type Slot } from './standIns/slot';
import type { Billing, Entitlement, Plan } from '../src/services/billing';
import type { Clock } from '../src/services/system';

const MONTHLY_PLAN = { productId: 'pro.monthly', period: 'month', price: '$1.99' } as const;
export const YEARLY_PLAN = { productId: 'pro.yearly', period: 'year', price: '$14.99' } as const;
const PLANS = [MONTHLY_PLAN, YEARLY_PLAN] satisfies Plan[];

/** `cancel` is the user's answer to a purchase. The last two apply to every call. */
export type StoreOutcome = 'succeed' | 'cancel' | 'fail' | 'neverAnswer';

export interface Purchase {
  plan: (typeof PLANS)[number];
  lapsedAt: string | null;
}

export interface FakeBilling extends Billing {
  outcome: StoreOutcome;
  /** Gives the store account the yearly plan, as if it were bought on another device. */
  subscribe(): void;
  /** Ends the plan, which otherwise keeps renewing. */
  lapse(): void;
}

interface FakeBillingOptions {
  clock: Clock;
  purchase?: Slot<Purchase>;
  /** Stands for the store's own sheet. */
  showPrompt?: () => Promise<void>;
}

export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const { clock, purchase = memorySlot<Purchase>(), showPrompt } = options;

  async function reachStore(): Promise<void> {
    if (billing.outcome === 'neverAnswer') await new Promise(() => {});
    if (billing.outcome === 'fail') throw new Error('The store refused the request.');
  }

  function entitlement(): Entitlement | null {
    const bought = purchase.get();
    if (!bought) return null;
    const now = dayjs(clock.now());
    return {
      isPro: bought.lapsedAt === null,
      productId: bought.plan.productId,
      expiresAt: bought.lapsedAt ?? now.add(1, bought.plan.period).toISOString(),
      lastVerifiedAt: now.toISOString(),
    };
  }

  const billing: FakeBilling = {
    outcome: 'succeed',
    async getPlans() {
      await reachStore();
      return [...PLANS];
    },
    async buy(productId) {
      const plan = PLANS.find((offered) => offered.productId === productId);
      if (!plan) throw new Error('The store has no such product.');
      await reachStore();
      await showPrompt?.();
      if (billing.outcome === 'cancel') return null;
      purchase.set({ plan, lapsedAt: null });
      return entitlement();
    },
    async restore() {
      await reachStore();
      await showPrompt?.();
      return entitlement();
    },
    async currentEntitlement() {
      await reachStore();
      return entitlement();
    },
    subscribe: () => purchase.set({ plan: YEARLY_PLAN, lapsedAt: null }),
    lapse() {
      const bought = purchase.get();
      if (bought) purchase.set({ ...bought, lapsedAt: clock.now().toISOString() });
    },
  };
  return billing;
}
