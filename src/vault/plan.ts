import dayjs from 'dayjs';

import type { Entitlement } from '../services/billing';

const OFFLINE_DAYS = 30;

/** Adding would take a vault on the free plan past its limit. */
export class PlanLimitError extends Error {
  override name = 'PlanLimitError';
}

/**
 * A plan that was running when the store last confirmed it holds for 30 days, even past its
 * expiry: a phone that is offline cannot see it renew.
 */
export function grantsPro(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro) return false;
  const verifiedAt = dayjs(entitlement.lastVerifiedAt);
  const wasRunning = entitlement.expiresAt === null || verifiedAt.isBefore(entitlement.expiresAt);
  return wasRunning && !verifiedAt.add(OFFLINE_DAYS, 'day').isBefore(now);
}
