import { Platform } from 'react-native';
import { createNativeBillingService } from '../billingService';
import NativeStoreBilling from '../specs/NativeStoreBilling';

jest.mock('../specs/NativeStoreBilling', () => ({
  getPurchaseToken: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
}));

const nativeModule = jest.mocked(NativeStoreBilling);
const billingService = createNativeBillingService();

beforeEach(() => nativeModule.getPurchaseToken.mockResolvedValue(null));

it("labels a proof with the platform's store", async () => {
  nativeModule.purchaseProduct.mockResolvedValue({
    status: 'purchased',
    token: 'token',
  });

  expect(await billingService.purchase('product', 'account')).toEqual({
    status: 'purchased',
    proof: {
      store: Platform.select({ ios: 'appStore', android: 'googlePlay' }),
      token: 'token',
    },
  });
});

it('returns no proof for a pending purchase', async () => {
  nativeModule.purchaseProduct.mockResolvedValue({
    status: 'pending',
    token: '',
  });

  expect(await billingService.purchase('product', 'account')).toEqual({
    status: 'pending',
  });
});

it('reports the free plan without a purchase token', async () => {
  expect(await billingService.getPlan()).toEqual({ plan: 'free' });
});

it('restores a purchase that the sync with the store finds', async () => {
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getPurchaseToken.mockResolvedValue('token');
  });

  expect(await billingService.restore()).toMatchObject({ plan: 'premium' });
});
