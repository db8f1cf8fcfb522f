import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled' | 'refused';
  /** Empty unless status is "purchased". */
  token: string;
};

/** Implemented by ios/Giebel/Billing over StoreKit 2, and by de.giebel.app.billing over Play Billing. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  /** Resolves with null unless the store account has a paid, current purchase of productId. */
  getPurchaseToken(productId: string): Promise<string | null>;
  purchaseProduct(
    productId: string,
    accountId: string,
  ): Promise<NativePurchaseResult>;
  syncPurchases(): Promise<void>;
  finishPurchases(productId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
