import Fastify from 'fastify';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { createAppStoreClient } from '../../../server/src/features/billing/appStoreClient';
import { createAppleSigner } from './createAppleSigner';
import type { MockPurchase, MockStore } from './mockStore';

const APP_APPLE_ID = 1_234_567_890;
const ISSUER_ID = 'issuer';
const PAST_TIME_MS = Date.parse('2027-01-01T00:00:00Z');
const STATUS_BY_STATE: Record<MockPurchase['state'], number> = {
  active: 1,
  cancelled: 1,
  expired: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};

function buildTransaction(purchase: MockPurchase) {
  const { state, environment = 'Production' } = purchase;
  return {
    environment,
    bundleId: purchase.applicationId,
    originalTransactionId: purchase.id,
    productId: purchase.productId,
    appAccountToken: purchase.accountId,
    expiresDate:
      state === 'gracePeriod' ? PAST_TIME_MS : Date.parse(purchase.expiresAt),
    revocationDate: state === 'refunded' ? PAST_TIME_MS : undefined,
  };
}

function buildRenewalInfo({
  state,
  expiresAt,
  environment = 'Production',
}: MockPurchase) {
  return {
    environment,
    autoRenewStatus: state === 'cancelled' ? 0 : 1,
    gracePeriodExpiresDate:
      state === 'gracePeriod' ? Date.parse(expiresAt) : undefined,
  };
}

export async function startMockAppStore(purchases: Map<string, MockPurchase>) {
  const trustedSigner = await createAppleSigner();
  const apiKeys = await generateKeyPair('ES256', { extractable: true });
  const server = Fastify();

  server.get<{ Params: { environment: string; id: string } }>(
    '/:environment/inApps/v1/subscriptions/:id',
    async ({ params, headers }, reply) => {
      await jwtVerify(
        String(headers.authorization).replace('Bearer ', ''),
        apiKeys.publicKey,
        {
          issuer: ISSUER_ID,
          audience: 'appstoreconnect-v1',
        },
      );
      const purchase = purchases.get(params.id);
      if (
        !purchase ||
        buildTransaction(purchase).environment !== params.environment
      ) {
        return reply.status(404).send({ errorCode: 4_040_010 });
      }
      if (purchase.isUnavailable) {
        return reply.status(500).send({ errorCode: 5_000_000 });
      }
      const lastTransaction = {
        originalTransactionId: purchase.id,
        status: STATUS_BY_STATE[purchase.state],
        signedTransactionInfo: await trustedSigner.signPayload(
          buildTransaction(purchase),
        ),
        signedRenewalInfo: await trustedSigner.signPayload(
          buildRenewalInfo(purchase),
        ),
      };
      return { data: [{ lastTransactions: [lastTransaction] }] };
    },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    client: createAppStoreClient({
      appAppleId: APP_APPLE_ID,
      issuerId: ISSUER_ID,
      keyId: 'key',
      privateKey: await exportPKCS8(apiKeys.privateKey),
      rootCertificate: trustedSigner.rootCertificate,
      shouldCheckRevocation: false,
      apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
    }),
    createProof: async (purchase, signer = trustedSigner) => ({
      store: 'appStore',
      token: await signer.signPayload(buildTransaction(purchase)),
    }),
    async createNotification(purchase, signer = trustedSigner) {
      const transaction = buildTransaction(purchase);
      const signedPayload = await signer.signPayload({
        notificationType: 'DID_RENEW',
        data: {
          appAppleId: APP_APPLE_ID,
          bundleId: transaction.bundleId,
          environment: transaction.environment,
          signedTransactionInfo: await signer.signPayload(transaction),
        },
      });
      return {
        method: 'POST',
        url: '/billing/notifications/app-store',
        body: { signedPayload },
      };
    },
    close: () => server.close(),
  } satisfies MockStore;
}
