import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  AutoRenewStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '@giebel/core';
import { z } from 'zod';
import { AppStoreApi } from './AppStoreApi';
import type { StoreClient } from './storeClient';

// App Review and TestFlight purchase in Sandbox. The library's other environments skip the signature.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type SignedEnvironment = (typeof ENVIRONMENTS)[number];

const notificationSchema = z.object({ signedPayload: z.string() });
const subscriptionIdSchema = z.tuple([z.enum(ENVIRONMENTS), z.string()]);

interface AppStoreOptions {
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  shouldCheckRevocation: boolean;
  apiUrls: Record<SignedEnvironment, string>;
}

/** Transaction ids are unique only within an environment. */
function formatSubscriptionId(
  transaction: JWSTransactionDecodedPayload,
): string {
  return `${transaction.environment}:${transaction.originalTransactionId}`;
}

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

async function fetchLastTransaction(api: AppStoreApi, transactionId: string) {
  try {
    const { data: groups = [] } =
      await api.getAllSubscriptionStatuses(transactionId);
    return groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === transactionId);
  } catch (error) {
    if (
      error instanceof APIException &&
      error.apiError === APIError.TRANSACTION_ID_NOT_FOUND
    ) {
      return undefined;
    }
    throw error;
  }
}

function createEndpoint(
  options: AppStoreOptions,
  environment: SignedEnvironment,
) {
  return {
    verifier: new SignedDataVerifier(
      [options.rootCertificate],
      options.shouldCheckRevocation,
      environment,
      APPLICATION_ID,
      options.appAppleId,
    ),
    api: new AppStoreApi(
      options.apiUrls[environment],
      options.privateKey,
      options.keyId,
      options.issuerId,
      APPLICATION_ID,
      environment,
    ),
  };
}

export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  const endpoints = {
    [Environment.PRODUCTION]: createEndpoint(options, Environment.PRODUCTION),
    [Environment.SANDBOX]: createEndpoint(options, Environment.SANDBOX),
  };

  async function verifyInAnyEnvironment<Payload>(
    verifyPayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | null> {
    for (const environment of ENVIRONMENTS) {
      try {
        return await verifyPayload(endpoints[environment].verifier);
      } catch (error) {
        if (!isPermanentFailure(error)) {
          throw error;
        }
      }
    }
    return null;
  }

  async function verifyProof(token: string): Promise<string | null> {
    const transaction = await verifyInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeTransaction(token),
    );
    return transaction && formatSubscriptionId(transaction);
  }

  return {
    verifyProof,

    async verifyNotification({ body }) {
      const signedPayload =
        notificationSchema.safeParse(body).data?.signedPayload ?? '';
      const notification = await verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!notification) {
        return null;
      }
      const token = notification.data?.signedTransactionInfo;
      const subscriptionId = token && (await verifyProof(token));
      return subscriptionId ? { subscriptionId } : {};
    },

    async getSubscription(subscriptionId) {
      const [environment, transactionId] = subscriptionIdSchema.parse(
        subscriptionId.split(':'),
      );
      const { api, verifier } = endpoints[environment];
      const item = await fetchLastTransaction(api, transactionId);
      if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
        return null;
      }
      const transaction = await verifier.verifyAndDecodeTransaction(
        item.signedTransactionInfo,
      );
      if (transaction.productId !== PREMIUM_PRODUCT_ID) {
        return null;
      }
      const renewal = await verifier.verifyAndDecodeRenewalInfo(
        item.signedRenewalInfo,
      );
      const expiryMsByStatus: Partial<Record<number, number>> = {
        [Status.ACTIVE]: transaction.expiresDate,
        [Status.BILLING_GRACE_PERIOD]: renewal.gracePeriodExpiresDate,
      };
      const expiryMs = item.status && expiryMsByStatus[item.status];
      return {
        accountId: transaction.appAccountToken,
        expiresAt:
          expiryMs && !transaction.revocationDate ? new Date(expiryMs) : null,
        isAutoRenewing: renewal.autoRenewStatus === AutoRenewStatus.ON,
      };
    },
  };
}
