import type { Account } from '@giebel/core';

/** The account may date from the previous month, if the device has been offline since. */
export function getRemainingRequestCount(
  { requestCount, requestLimit, resetsAt }: Account['assistantQuota'],
  now: Date,
): number {
  return now >= new Date(resetsAt)
    ? requestLimit
    : Math.max(0, requestLimit - requestCount);
}
