import { PREMIUM_PRODUCT_ID } from '@giebel/core';
import { Platform } from 'react-native';
import type { BillingService, StorePlan } from '../../ports';
import NativeStoreBilling from './specs/NativeStoreBilling';

export function createNativeBillingService(): BillingService {
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

  async function getPlan(): Promise<StorePlan> {
    const token = await NativeStoreBilling.getPurchaseToken(PREMIUM_PRODUCT_ID);
    return token
      ? { plan: 'premium', proof: { store, token } }
      : { plan: 'free' };
  }

  return {
    store,
    getPlan,
    getProduct: async productId => ({
      displayPrice: await NativeStoreBilling.getDisplayPrice(productId),
    }),
    async purchase(productId, accountId) {
      const { status, token } = await NativeStoreBilling.purchaseProduct(
        productId,
        accountId,
      );
      return status === 'purchased'
        ? { status, proof: { store, token } }
        : { status };
    },
    async restore() {
      await NativeStoreBilling.syncPurchases();
      return getPlan();
    },
    finishPurchases: productId => NativeStoreBilling.finishPurchases(productId),
    subscribeToPurchases(listener) {
      const subscription = NativeStoreBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
