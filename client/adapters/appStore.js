import { Linking, Platform } from "react-native";

const SUBSCRIPTION_SETTINGS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
});

/**
 * The phone's in-app purchases. Each function rejects when the store fails.
 * @typedef {object} StorePurchases
 * @property {(tier: string, options: { seatCount: number }) => Promise<?string>} purchase Resolves to the purchase
 *   token, or to null when the user cancels.
 * @property {() => Promise<?string>} findPurchaseToken Resolves to the token of the store account's subscription.
 */

export const appStore = {
  /** @type {?StorePurchases} Null in a build without a billing library. */
  purchases: null,
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
};
