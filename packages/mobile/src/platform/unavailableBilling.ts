import { Linking, Platform } from 'react-native';

import type { Billing } from '@phin/core';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** The `Billing` of a build without a store adapter. With no product listed, Wallet says that purchases are unavailable. */
export const unavailableBilling: Billing = {
  listProducts: () => Promise.resolve([]),
  purchase: (productId) => Promise.reject(new Error(`productId ${productId} is not listed`)),
  restore: () => Promise.resolve([]),
  async manageSubscription() {
    await Linking.openURL(Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL);
  },
  onEntitlementChange: () => () => undefined,
};
