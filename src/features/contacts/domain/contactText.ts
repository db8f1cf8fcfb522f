import type { Contact } from '@giebel/core';
import type { TFunction } from 'i18next';

/** Returns, for example, "Agent · Brandt Immobilien". */
export function formatContactRole(
  t: TFunction,
  { type, company }: Contact,
): string {
  return [t(`contacts.types.${type}`), company].filter(Boolean).join(' · ');
}
