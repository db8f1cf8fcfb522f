import { androidpublisher, auth } from '@googleapis/androidpublisher';
import Fastify from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { exportSPKI, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { createGooglePlayClient } from '../../../server/src/features/billing/googlePlayClient';
import type { MockPurchase, MockStore } from './mockStore';

const PURCHASES_PATH =
  '/androidpublisher/v3/applications/:applicationId/purchases';
const PUSH_AUDIENCE = 'giebel-api';
const PUSH_SERVICE_ACCOUNT = 'push@example.org';
const KEY_ID = 'key';
const STATE_NAMES: Record<MockPurchase['state'], string> = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

interface PurchaseRoute {
  Params: { applicationId: string; token: string };
}

function buildSubscriptionPurchase(purchase: MockPurchase) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.isPending ? 'PENDING' : STATE_NAMES[purchase.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.replacedId,
    externalAccountIdentifiers: purchase.accountId && {
      obfuscatedExternalAccountId: purchase.accountId,
    },
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: purchase.expiresAt,
        autoRenewingPlan:
          purchase.state === 'cancelled' ? {} : { autoRenewEnabled: true },
      },
    ],
  };
}

function encodeNotification({
  id,
  applicationId,
  state,
}: MockPurchase): string {
  const eventName =
    state === 'refunded'
      ? 'voidedPurchaseNotification'
      : 'subscriptionNotification';
  return Buffer.from(
    JSON.stringify({
      packageName: applicationId,
      [eventName]: { purchaseToken: id },
    }),
  ).toString('base64');
}

export async function startMockGooglePlay(
  purchases: Map<string, MockPurchase>,
) {
  const idTokenKeys = await generateKeyPair('RS256');
  const server = Fastify();

  server.get('/certificates', async () => ({
    [KEY_ID]: await exportSPKI(idTokenKeys.publicKey),
  }));
  server.get<PurchaseRoute>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => {
      const purchase = purchases.get(params.token);
      if (purchase?.applicationId !== params.applicationId) {
        return reply
          .status(400)
          .send({ error: { code: 400, message: 'Invalid Value' } });
      }
      return purchase.isUnavailable
        ? reply.status(500).send()
        : buildSubscriptionPurchase(purchase);
    },
  );
  server.post<PurchaseRoute>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token`,
    async ({ params }, reply) => {
      const [token = '', action] = params.token.split(':');
      const purchase = purchases.get(token);
      if (
        action !== 'acknowledge' ||
        !purchase ||
        purchase.shouldFailAcknowledgement
      ) {
        return reply.status(500).send();
      }
      purchase.isAcknowledged = true;
      return reply.status(204).send();
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    client: createGooglePlayClient({
      publisher: androidpublisher({
        version: 'v3',
        rootUrl: url,
        retry: false,
        auth: new auth.OAuth2({ credentials: { access_token: 'access' } }),
      }),
      idTokenClient: new OAuth2Client({
        endpoints: { oauth2FederatedSignonPemCertsUrl: `${url}/certificates` },
      }),
      pushAudience: PUSH_AUDIENCE,
      pushServiceAccount: PUSH_SERVICE_ACCOUNT,
    }),
    createProof: async ({ id }) => ({ store: 'googlePlay', token: id }),
    async createNotification(
      purchase,
      claimOverrides: JWTPayload = {},
      privateKey = idTokenKeys.privateKey,
    ) {
      const nowSeconds = Math.floor(Date.now() / 1000);
      const idToken = await new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_SERVICE_ACCOUNT,
        email_verified: true,
        iat: nowSeconds,
        exp: nowSeconds + 3600,
        ...claimOverrides,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(privateKey);
      return {
        method: 'POST',
        url: '/billing/notifications/google-play',
        headers: { authorization: `Bearer ${idToken}` },
        body: { message: { data: encodeNotification(purchase) } },
      };
    },
    close: () => server.close(),
  } satisfies MockStore;
}
