/** Buys from the development server's fake store. `purchaseOutcome` and `storeSubscription` control it. */
export function createFakeAppStore(deviceStore, apiUrl) {
  const subscriptionId = `fake-${Date.now()}-${Math.random()}`;

  async function findPurchaseToken() {
    const { purchaseOutcome, storeSubscription } = deviceStore.getState();
    if (purchaseOutcome === "failure") throw new Error("simulated store failure");
    if (!storeSubscription) return null;
    const response = await fetch(`${apiUrl}/dev/store/purchases`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ id: subscriptionId, ...storeSubscription }),
    });
    return (await response.json()).purchaseToken;
  }

  async function purchase(tier, { seatCount }) {
    const { purchaseOutcome } = deviceStore.getState();
    if (purchaseOutcome === "cancel") return null;
    if (purchaseOutcome === "success") deviceStore.setState({ storeSubscription: { tier, seatCount } });
    return findPurchaseToken();
  }

  return {
    get purchases() {
      return deviceStore.getState().purchaseOutcome === "unavailable" ? null : { purchase, findPurchaseToken };
    },
    openSubscriptionSettings: () => deviceStore.setState({ openedPageUrl: "fake-store://subscriptions" }),
  };
}
