import type { Property } from '@giebel/core';
import type { TFunction } from 'i18next';

/** Returns the name of the status, with the reason for a rejection. */
export function formatStatus(
  t: TFunction,
  { status, rejectionReason }: Property,
): string {
  const name = t(`common.statuses.${status}`);
  return status === 'rejected' && rejectionReason
    ? `${name}: ${t(`properties.rejectionReasons.${rejectionReason}`)}`
    : name;
}
