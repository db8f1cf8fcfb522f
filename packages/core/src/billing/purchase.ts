import { z } from 'zod';

/** The bundle id on iOS and the package name on Android. */
export const APPLICATION_ID = 'de.giebel.app';

/** The monthly auto-renewing subscription. It has this id in both stores. */
export const PREMIUM_PRODUCT_ID = 'giebel.premium.monthly';

export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

const MAX_TOKEN_LENGTH = 16_384;

export const purchaseProofSchema = z.strictObject({
  store: z.enum(STORE_NAMES),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const subscriptionResponseSchema = z.object({
  subscription: z
    .object({
      store: z.enum(STORE_NAMES),
      expiresAt: z.string(),
      isAutoRenewing: z.boolean(),
    })
    .nullable(),
});
