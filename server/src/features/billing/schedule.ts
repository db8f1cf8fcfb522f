import { DAY_MS } from '@giebel/core';
import type { StoreSubscription } from './storeClient';

/** A store may report a renewal shortly after the period has ended. */
const RENEWAL_MARGIN_MS = 60 * 60_000;
const CHECK_INTERVAL_MS = DAY_MS;
export const RETRY_INTERVAL_MS = 10 * 60_000;

/** Returns the time at which premium ends, or null if none of subscriptions grants it. */
export function getPlanExpiry(
  subscriptions: Pick<StoreSubscription, 'expiresAt' | 'isAutoRenewing'>[],
): Date | null {
  const expiryTimesMs = subscriptions.flatMap(
    ({ expiresAt, isAutoRenewing }) =>
      expiresAt
        ? expiresAt.getTime() + (isAutoRenewing ? RENEWAL_MARGIN_MS : 0)
        : [],
  );
  return expiryTimesMs.length > 0 ? new Date(Math.max(...expiryTimesMs)) : null;
}

/** Returns when to ask the store again in case a notification is lost, or null for never. */
export function getNextCheckTime(
  { expiresAt, acknowledgePurchase }: StoreSubscription,
  now: Date,
): Date | null {
  if (!expiresAt) {
    return null;
  }
  // Google Play refunds a purchase that stays unacknowledged for three days.
  const delayMs = acknowledgePurchase ? RETRY_INTERVAL_MS : CHECK_INTERVAL_MS;
  return new Date(Math.min(expiresAt.getTime(), now.getTime() + delayMs));
}
