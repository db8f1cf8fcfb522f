import { purchaseProofSchema, STORE_NAMES, type StoreName } from '@giebel/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { lockUser } from '../../db/lockUser';
import type { RouteContext } from '../../http/routeContext';
import { getAccount } from '../account';
import { RETRY_INTERVAL_MS } from './schedule';
import type { BillingPorts } from './storeClient';
import { findCurrentSubscription } from './subscriptionRepository';
import {
  handleNotification,
  redeemProof,
  refreshDueSubscriptions,
} from './subscriptionService';

const NOTIFICATION_PATHS: Record<StoreName, string> = {
  appStore: '/billing/notifications/app-store',
  googlePlay: '/billing/notifications/google-play',
};

export const billingRoutes: FastifyPluginAsyncZod<
  RouteContext & BillingPorts
> = async (server, routeContext) => {
  const context = { ...routeContext, logger: server.log };
  const { database, clock, rateLimiter } = context;

  server.post(
    '/billing/purchases',
    { schema: { body: purchaseProofSchema } },
    async ({ user, body }) => {
      await rateLimiter.consumeRequest('purchasePerUser', user.id);
      await redeemProof(context, user.id, body);
      return getAccount(context, await lockUser(database, user.id));
    },
  );

  server.get('/billing/subscription', async ({ user }) => ({
    subscription: await findCurrentSubscription(database, user.id, clock.now()),
  }));

  for (const store of STORE_NAMES) {
    server.post(
      NOTIFICATION_PATHS[store],
      { config: { isPublic: true } },
      async ({ headers: { authorization }, body }, reply) => {
        await handleNotification(context, store, { authorization, body });
        return reply.status(204).send();
      },
    );
  }

  const checkTimer = setInterval(() => {
    refreshDueSubscriptions(context).catch((error: unknown) =>
      server.log.error({ err: error }, 'subscription checks failed'),
    );
  }, RETRY_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(checkTimer));
};
