import { type Billing, StoreUnavailableError } from '../billing';

function refuse(): Promise<never> {
  return Promise.reject(new StoreUnavailableError());
}

/** No store is connected. An adapter for StoreKit and Play Billing takes this object's place. */
export const billing: Billing = {
  getPlans: refuse,
  buy: refuse,
  restore: refuse,
  currentEntitlement: refuse,
};
