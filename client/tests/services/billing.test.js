import { createTestUser } from "../../../dev/testing/apiData.mjs";
import { createBilling } from "../../services/plans/billing";
import { createNetworkError, createTestPhone, interceptRequests, startServices } from "../support/testPhone";

async function startBilling(phone) {
  const { http } = await startServices(phone, await createTestUser());
  return createBilling({ http, appStore: phone.adapters.appStore });
}

test("purchase gives the chosen tier and seat count", async () => {
  const billing = await startBilling(createTestPhone());

  await billing.purchase("pro", { seatCount: 4 });

  expect(await billing.getPlan()).toMatchObject({ tier: "pro", subscription: { seatCount: 4 } });
});

test("a cancelled purchase resolves to null", async () => {
  const billing = await startBilling(createTestPhone({ purchaseOutcome: "cancel" }));

  expect(await billing.purchase("pro")).toBeNull();
});

test("restore resolves to null when the store account has no subscription", async () => {
  const billing = await startBilling(createTestPhone());

  expect(await billing.restore()).toBeNull();
});

test.each(["purchase", "restore"])("%s is unavailable without a store adapter", async (methodName) => {
  const billing = await startBilling(createTestPhone({ purchaseOutcome: "unavailable" }));

  await expect(billing[methodName]("pro")).rejects.toMatchObject({ code: "billing_unavailable" });
});

test("the store does not charge when the server cannot verify purchases", async () => {
  const phone = createTestPhone();
  interceptRequests(phone, async (config, sendRequest) => {
    const response = await sendRequest(config);
    return config.url === "/billing/prices" ? { ...response, data: { isPurchaseAvailable: false } } : response;
  });
  const billing = await startBilling(phone);

  await expect(billing.purchase("pro")).rejects.toMatchObject({ code: "billing_unavailable" });
  expect(phone.deviceStore.getState().storeSubscription).toBeNull();
});

test("restore applies a purchase that was paid while the server was unreachable", async () => {
  const phone = createTestPhone();
  let isServerReachable = false;
  interceptRequests(phone, (config, sendRequest) =>
    config.url === "/billing/purchases" && !isServerReachable
      ? Promise.reject(createNetworkError(config))
      : sendRequest(config),
  );
  const billing = await startBilling(phone);
  await expect(billing.purchase("pro")).rejects.toMatchObject({ code: "purchase_not_applied" });

  isServerReachable = true;

  expect(await billing.restore()).toMatchObject({ tier: "pro" });
});
