export const PAYWALL_LIMITS = [
  'properties',
  'assistant',
  'history',
  'templates',
  'analytics',
] as const;
export type PaywallLimit = (typeof PAYWALL_LIMITS)[number];
