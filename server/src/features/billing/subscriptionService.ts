import type { PurchaseProof, StoreName } from '@giebel/core';
import type { FastifyBaseLogger } from 'fastify';
import { HttpError, requireService } from '../../http/HttpError';
import type { RouteContext } from '../../http/routeContext';
import type {
  BillingPorts,
  StoreClient,
  StoreNotification,
} from './storeClient';
import {
  cancelNextCheck,
  claimDueSubscriptions,
  saveSubscription,
  type SubscriptionKey,
} from './subscriptionRepository';

const KEY_VARIABLE_NAMES: Record<StoreName, string> = {
  appStore: 'APP_STORE_KEY_FILE',
  googlePlay: 'GOOGLE_PLAY_KEY_FILE',
};

type BillingContext = BillingPorts &
  Pick<RouteContext, 'database' | 'clock'> & { logger: FastifyBaseLogger };

async function callStore<Result>(
  { storeClients, logger }: BillingContext,
  store: StoreName,
  sendRequest: (client: StoreClient) => Promise<Result>,
): Promise<Result> {
  const client = requireService(storeClients[store], KEY_VARIABLE_NAMES[store]);
  try {
    return await sendRequest(client);
  } catch (error) {
    logger.error({ err: error, store }, 'store request failed');
    throw new HttpError(
      'service_unavailable',
      `The request to ${store} failed`,
    );
  }
}

/**
 * Records the store's current state, and returns the owner's id. A proof or notification only
 * names the subscription, so a replayed or reordered one cannot bring back an older state.
 */
async function refreshSubscription(
  context: BillingContext,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<string | undefined> {
  const { database, clock, logger } = context;
  const checkedAt = clock.now();
  const subscription = await callStore(context, key.store, client =>
    client.getSubscription(key.subscriptionId),
  );
  if (!subscription) {
    await cancelNextCheck(database, key);
    return undefined;
  }
  const ownerId = await saveSubscription(database, {
    key,
    subscription,
    checkedAt,
    claimantId,
  });
  if (ownerId) {
    // The next check retries a failure.
    await subscription
      .acknowledgePurchase?.()
      .catch((error: unknown) =>
        logger.warn({ err: error }, 'purchase acknowledgement failed'),
      );
  }
  return ownerId;
}

export async function redeemProof(
  context: BillingContext,
  userId: string,
  { store, token }: PurchaseProof,
): Promise<void> {
  const subscriptionId = await callStore(context, store, client =>
    client.verifyProof(token),
  );
  const ownerId =
    subscriptionId &&
    (await refreshSubscription(context, { store, subscriptionId }, userId));
  if (!ownerId) {
    throw new HttpError(
      'invalid_purchase',
      `token is not a premium purchase from ${store}`,
    );
  }
  if (ownerId !== userId) {
    throw new HttpError(
      'purchase_bound_to_other_account',
      'token proves a subscription of another account',
    );
  }
}

export async function handleNotification(
  context: BillingContext,
  store: StoreName,
  notification: StoreNotification,
): Promise<void> {
  const content = await callStore(context, store, client =>
    client.verifyNotification(notification),
  );
  if (!content) {
    throw new HttpError(
      'unauthorized',
      `The notification is not signed by ${store} for this app`,
    );
  }
  const { subscriptionId } = content;
  if (subscriptionId) {
    await refreshSubscription(context, { store, subscriptionId });
  }
}

/** Catches up on lost notifications and failed acknowledgements. */
export async function refreshDueSubscriptions(
  context: BillingContext,
): Promise<void> {
  const { database, clock, logger } = context;
  for (const key of await claimDueSubscriptions(database, clock.now())) {
    await refreshSubscription(context, key).catch((error: unknown) =>
      logger.warn({ err: error }, 'subscription check failed'),
    );
  }
}
