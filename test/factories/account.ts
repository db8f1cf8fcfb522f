import { randomUUID } from 'node:crypto';
import { PLAN_LIMITS, type Account } from '@giebel/core';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const plan = overrides.plan ?? 'premium';
  return {
    id: randomUUID(),
    email: 'lena@example.org',
    plan,
    planExpiresAt: null,
    hasPassword: true,
    aiConsentAt: null,
    aiWriteAllowed: false,
    assistantQuota: {
      requestCount: 0,
      requestLimit: PLAN_LIMITS[plan].monthlyAssistantRequestCount,
      resetsAt: '2027-01-31T23:00:00.000Z',
    },
    createdAt: '2026-12-01T09:00:00.000Z',
    ...overrides,
  };
}
