import {
  getEffectivePlan,
  PLAN_LIMITS,
  type Account,
  type AccountUpdate,
} from '@giebel/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { lockUser } from '../../db/lockUser';
import { aiUsage } from '../../db/schema/aiUsage';
import { users, type User } from '../../db/schema/users';
import { HttpError } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import { insertInitialSettings } from '../sync';
import { getQuotaPeriod } from './quotaPeriod';

type NewUser = Pick<User, 'email' | 'passwordHash' | 'createdAt'> & {
  displayName: string;
};

/** Returns undefined when a password account with this email exists. Call it in a transaction. */
export async function createUser(
  transaction: Queryable,
  { displayName, ...values }: NewUser,
): Promise<User | undefined> {
  const [user] = await transaction
    .insert(users)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (user) {
    await insertInitialSettings(transaction, user, displayName);
  }
  return user;
}

export async function getAccount(
  { database, clock }: RouteContext,
  user: User,
): Promise<Account> {
  const now = clock.now();
  const plan = getEffectivePlan(user, now);
  const { month, resetsAt } = getQuotaPeriod(now);
  const [usage] = await database
    .select()
    .from(aiUsage)
    .where(and(eq(aiUsage.userId, user.id), eq(aiUsage.month, month)));
  return {
    id: user.id,
    email: user.email,
    plan,
    planExpiresAt: user.planExpiresAt?.toISOString() ?? null,
    hasPassword: user.passwordHash !== null,
    aiConsentAt: user.aiConsentAt?.toISOString() ?? null,
    aiWriteAllowed: user.aiWriteAllowed,
    assistantQuota: {
      requestCount: usage?.count ?? 0,
      requestLimit: PLAN_LIMITS[plan].monthlyAssistantRequestCount,
      resetsAt,
    },
    createdAt: user.createdAt.toISOString(),
  };
}

export function updateAssistantPermissions(
  { database, clock }: RouteContext,
  userId: string,
  update: AccountUpdate,
): Promise<User> {
  return database.transaction(async transaction => {
    const user = await lockUser(transaction, userId);
    const hasAiConsent = update.hasAiConsent ?? user.aiConsentAt !== null;
    if (update.aiWriteAllowed && !hasAiConsent) {
      throw new HttpError(
        'consent_required',
        'aiWriteAllowed requires hasAiConsent',
      );
    }
    const permissions = {
      aiConsentAt: hasAiConsent ? (user.aiConsentAt ?? clock.now()) : null,
      aiWriteAllowed:
        hasAiConsent && (update.aiWriteAllowed ?? user.aiWriteAllowed),
    };
    await transaction
      .update(users)
      .set(permissions)
      .where(eq(users.id, userId));
    return { ...user, ...permissions };
  });
}
