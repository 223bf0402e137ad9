/** @import { PlanResponse } from "../../api/schema" */
import { applyPurchase, getPlan, getPriceList, startTrial } from "../../api/plans";

const createBillingError = (code, message, cause) => Object.assign(new Error(message, { cause }), { code });

function throwStoreError(cause) {
  throw createBillingError("store_failed", `store request failed: ${cause.message}`, cause);
}

/** The Billing interface. The server decides the plan; the phone's store only supplies a purchase token. */
export function createBilling({ http, appStore }) {
  /** Asks the server first, so that the store never charges for a purchase that cannot be verified. */
  async function getStorePurchases() {
    if (appStore.purchases && (await getPriceList(http)).isPurchaseAvailable) return appStore.purchases;
    throw createBillingError("billing_unavailable", "the app or the server has no store adapter");
  }

  return {
    getPlan: () => getPlan(http),
    startTrial: () => startTrial(http),

    /** @returns {Promise<?PlanResponse>} Null when the user cancels. */
    async purchase(tier, { seatCount = 1 } = {}) {
      const purchases = await getStorePurchases();
      const purchaseToken = await purchases.purchase(tier, { seatCount }).catch(throwStoreError);
      if (!purchaseToken) return null;
      return applyPurchase(http, purchaseToken).catch((error) => {
        if (!error.isTransient) throw error;
        throw createBillingError("purchase_not_applied", `purchase was paid but not applied: ${error.message}`, error);
      });
    },

    /** @returns {Promise<?PlanResponse>} Null when the store account has no subscription. */
    async restore() {
      const purchases = await getStorePurchases();
      const purchaseToken = await purchases.findPurchaseToken().catch(throwStoreError);
      return purchaseToken && applyPurchase(http, purchaseToken);
    },
  };
}
