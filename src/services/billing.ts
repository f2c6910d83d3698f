export interface Plan {
  productId: string;
  period: 'month' | 'year' | 'lifetime';
  /** As the store formats it for the user's country. */
  price: string;
}

export interface Entitlement {
  isPro: boolean;
  productId: string;
  expiresAt: string | null;
  lastVerifiedAt: string;
}

/** The app store. Every method rejects when the store refuses or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Null when the user cancels. */
  buy(productId: string): Promise<Entitlement | null>;
  /** Null when this store account has bought nothing. */
  restore(): Promise<Entitlement | null>;
  /** Like `restore`, but never shows a prompt. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** The build has no store at all, so trying again cannot help. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
}
