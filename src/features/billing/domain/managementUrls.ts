import {
  APPLICATION_ID,
  PREMIUM_PRODUCT_ID,
  type StoreName,
} from '@giebel/core';

/** The page on which each store lets the user cancel or change the payment method. */
export const MANAGEMENT_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=${APPLICATION_ID}`,
};
