import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '@giebel/core';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import type { StoreClient } from './storeClient';

/** A cancelled subscription lasts until its expiryTime. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The token is malformed, unknown, from another app, or expired too long ago. */
const unknownTokenErrorSchema = z.object({
  status: z.literal([400, 404, 410]),
});

const pushRequestSchema = z.object({ message: z.object({ data: z.string() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

interface GooglePlayOptions {
  publisher: androidpublisher_v3.Androidpublisher;
  idTokenClient: OAuth2Client;
  /** The audience and the service account of the Pub/Sub push subscription. */
  pushAudience: string;
  pushServiceAccount: string;
}

function readPurchaseToken(body: unknown): string | undefined {
  const { data } = pushRequestSchema.parse(body).message;
  const { subscriptionNotification, voidedPurchaseNotification } =
    notificationSchema.parse(
      JSON.parse(Buffer.from(data, 'base64').toString()),
    );
  return (subscriptionNotification ?? voidedPurchaseNotification)
    ?.purchaseToken;
}

export function createGooglePlayClient({
  publisher,
  idTokenClient,
  pushAudience,
  pushServiceAccount,
}: GooglePlayOptions): StoreClient {
  async function fetchPurchase(token: string) {
    try {
      const response = await publisher.purchases.subscriptionsv2.get({
        packageName: APPLICATION_ID,
        token,
      });
      return response.data;
    } catch (error) {
      if (unknownTokenErrorSchema.safeParse(error).success) {
        return undefined;
      }
      throw error;
    }
  }

  function acknowledgePurchase(token: string) {
    return publisher.purchases.subscriptions.acknowledge({
      packageName: APPLICATION_ID,
      subscriptionId: PREMIUM_PRODUCT_ID,
      token,
      requestBody: {},
    });
  }

  return {
    // A purchase token is opaque: only the lookup in getSubscription can verify it.
    verifyProof: async token => token,

    async verifyNotification({ authorization = '', body }) {
      const ticket = await idTokenClient
        .verifyIdToken({
          idToken: authorization.replace(/^Bearer /, ''),
          audience: pushAudience,
        })
        // Pub/Sub redelivers a refused message, which covers an outage of the key endpoint.
        .catch(() => undefined);
      const claims = ticket?.getPayload();
      return claims?.email_verified && claims.email === pushServiceAccount
        ? { subscriptionId: readPurchaseToken(body) }
        : null;
    },

    async getSubscription(token) {
      const purchase = await fetchPurchase(token);
      const lineItem = purchase?.lineItems?.find(
        item => item.productId === PREMIUM_PRODUCT_ID,
      );
      if (!purchase || !lineItem) {
        return null;
      }
      // outOfAppPurchaseContext identifies a user who has resubscribed in the Play Store.
      const { outOfAppPurchaseContext: resubscription } = purchase;
      const identifiers =
        purchase.externalAccountIdentifiers ??
        resubscription?.expiredExternalAccountIdentifiers;
      const isEntitled = ENTITLED_STATES.includes(
        purchase.subscriptionState ?? '',
      );
      const shouldAcknowledge =
        isEntitled &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        accountId: identifiers?.obfuscatedExternalAccountId ?? undefined,
        expiresAt:
          isEntitled && lineItem.expiryTime
            ? new Date(lineItem.expiryTime)
            : null,
        isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
        replacedSubscriptionId:
          purchase.linkedPurchaseToken ??
          resubscription?.expiredPurchaseToken ??
          undefined,
        acknowledgePurchase: shouldAcknowledge
          ? () => acknowledgePurchase(token)
          : undefined,
      };
    },
  };
}
