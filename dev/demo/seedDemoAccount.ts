import { PLAN_LIMITS, systemClock } from '@giebel/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../server/src/db/database';
import { aiUsage } from '../../server/src/db/schema/aiUsage';
import { users } from '../../server/src/db/schema/users';
import { getQuotaPeriod } from '../../server/src/features/account';
import { registerUser } from '../../server/src/features/auth';
import { pushMutations } from '../../server/src/features/sync';
import type { Language } from '../../src/shared/i18n';
import { buildCreateMutations } from '../../test/factories';
import { createDemoRecords } from './createDemoRecords';

export const DEMO_ACCOUNT_KINDS = ['premium', 'free', 'empty'] as const;
export type DemoAccountKind = (typeof DEMO_ACCOUNT_KINDS)[number];

export const DEMO_PASSWORD = 'giebel-demo';

/** Replaces the account at email, so that its dates are relative to today. Returns email. */
export async function seedDemoAccount(
  database: Database,
  kind: DemoAccountKind,
  email: string,
  language: Language,
): Promise<string> {
  const context = { database, clock: systemClock };
  await database.delete(users).where(eq(users.email, email));
  const { id: userId } = await registerUser(context, {
    email,
    password: DEMO_PASSWORD,
    displayName: 'Lena Sommer',
  });
  if (kind === 'empty') {
    return email;
  }

  const limits = PLAN_LIMITS[kind];
  await database.update(users).set({ plan: kind }).where(eq(users.id, userId));
  await database.insert(aiUsage).values({
    userId,
    month: getQuotaPeriod(systemClock.now()).month,
    count: kind === 'free' ? limits.monthlyAssistantRequestCount : 8,
  });
  await pushMutations(
    context,
    userId,
    buildCreateMutations(createDemoRecords(limits.propertyCount, language)),
  );
  return email;
}
