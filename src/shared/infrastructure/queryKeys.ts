export const queryKeys = {
  account: (userId: string) => ['account', userId],
  assistantProvider: ['assistantProvider'],
  notificationPermission: ['notificationPermission'],
  storeProduct: ['storeProduct'],
  subscription: ['subscription'],
};
