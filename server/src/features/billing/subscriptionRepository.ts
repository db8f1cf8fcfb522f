import type { StoreName } from '@giebel/core';
import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm';
import { z } from 'zod';
import { acquireAdvisoryLock } from '../../db/acquireAdvisoryLock';
import type { Database, Queryable } from '../../db/database';
import { subscriptions } from '../../db/schema/subscriptions';
import { users, type User } from '../../db/schema/users';
import { getNextCheckTime, getPlanExpiry, RETRY_INTERVAL_MS } from './schedule';
import type { StoreSubscription } from './storeClient';

export interface SubscriptionKey {
  store: StoreName;
  subscriptionId: string;
}

interface SubscriptionReport {
  key: SubscriptionKey;
  subscription: StoreSubscription;
  /** The time at which the store was asked. */
  checkedAt: Date;
  /** The user who has sent the proof, if any. */
  claimantId?: string;
}

function matchKey({ store, subscriptionId }: SubscriptionKey) {
  return and(
    eq(subscriptions.store, store),
    eq(subscriptions.subscriptionId, subscriptionId),
  );
}

async function findSubscription(transaction: Queryable, key: SubscriptionKey) {
  const [row] = await transaction
    .select()
    .from(subscriptions)
    .where(matchKey(key));
  return row;
}

/** Skips a value that is not the id of a user: the store repeats whatever a client has passed. */
function lockExistingUsers(
  transaction: Queryable,
  ids: (string | undefined)[],
): Promise<User[]> {
  const validIds = ids.flatMap(id => z.guid().safeParse(id).data ?? []);
  return transaction
    .select()
    .from(users)
    .where(inArray(users.id, validIds))
    .orderBy(users.id)
    .for('no key update');
}

async function updatePlan(transaction: Queryable, user: User): Promise<void> {
  // Premium without an expiry is granted by the operator, not by a store.
  if (user.plan === 'premium' && user.planExpiresAt === null) {
    return;
  }
  const planExpiresAt = getPlanExpiry(
    await transaction
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.userId, user.id)),
  );
  await transaction
    .update(users)
    .set({ plan: planExpiresAt ? 'premium' : 'free', planExpiresAt })
    .where(eq(users.id, user.id));
}

/** Stores the report and updates the plans that it affects. Returns the owner's id, if there is one. */
export function saveSubscription(
  database: Database,
  { key, subscription, checkedAt, claimantId }: SubscriptionReport,
): Promise<string | undefined> {
  const { accountId, expiresAt, isAutoRenewing, replacedSubscriptionId } =
    subscription;
  return database.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, key.subscriptionId);
    const storedRow = await findSubscription(transaction, key);
    if (storedRow && storedRow.checkedAt > checkedAt) {
      return storedRow.userId;
    }
    const replacedRow = replacedSubscriptionId
      ? await findSubscription(transaction, {
          ...key,
          subscriptionId: replacedSubscriptionId,
        })
      : undefined;

    // In order of precedence: the claimant gets only a subscription that no existing account owns.
    const candidateIds = [
      accountId?.toLowerCase(),
      storedRow?.userId,
      replacedRow?.userId,
      claimantId,
    ];
    const candidates = await lockExistingUsers(transaction, candidateIds);
    const userId = candidateIds.find(id =>
      candidates.some(user => user.id === id),
    );
    if (!userId) {
      return undefined;
    }

    const nextCheckAt = getNextCheckTime(subscription, checkedAt);
    const values = {
      userId,
      expiresAt,
      isAutoRenewing,
      checkedAt,
      nextCheckAt,
    };
    await transaction
      .insert(subscriptions)
      .values({ ...key, ...values })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.subscriptionId],
        set: values,
      });
    if (replacedRow) {
      await transaction
        .update(subscriptions)
        .set({ expiresAt: null, nextCheckAt: null })
        .where(matchKey(replacedRow));
    }
    for (const user of candidates) {
      await updatePlan(transaction, user);
    }
    return userId;
  });
}

/** Returns the subscription of userId that lasts longest. */
export async function findCurrentSubscription(
  database: Database,
  userId: string,
  now: Date,
) {
  const { store, expiresAt, isAutoRenewing } = subscriptions;
  const [row] = await database
    .select({ store, expiresAt, isAutoRenewing })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), gt(expiresAt, now)))
    .orderBy(desc(expiresAt))
    .limit(1);
  return row ?? null;
}

/** Postpones the rows that it returns, so that one instance checks each and a failure is retried. */
export function claimDueSubscriptions(
  database: Database,
  now: Date,
): Promise<SubscriptionKey[]> {
  const { store, subscriptionId, nextCheckAt } = subscriptions;
  return database
    .update(subscriptions)
    .set({ nextCheckAt: new Date(now.getTime() + RETRY_INTERVAL_MS) })
    .where(lte(nextCheckAt, now))
    .returning({ store, subscriptionId });
}

export async function cancelNextCheck(
  database: Database,
  key: SubscriptionKey,
): Promise<void> {
  await database
    .update(subscriptions)
    .set({ nextCheckAt: null })
    .where(matchKey(key));
}
