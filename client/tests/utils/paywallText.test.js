import { formatPrice, getPaywallAction, getPaywallHeading } from "../../utils/plans/paywallText";

test.each([
  [0, "$0"],
  [1200, "$12"],
  [3060, "$30.60"],
  [246_505, "$2,465.05"],
])("%i cents is %s", (cents, expected) => {
  expect(formatPrice(cents)).toBe(expected);
});

test.each([
  ["project_limit", "Essential covers 3 projects, and you’re using 5."],
  ["storage_limit", "Essential covers 10 GB, and you’re using 12 GB."],
  ["report_limit", "Essential covers 10 reports a month, and you’ve made them all."],
  ["constructor", "Inviting your crew is free on every plan."],
])("the Paywall's message for the reason %s", (reason, expected) => {
  const plan = {
    tier: "essential",
    limits: { projectCount: 3, storageBytes: 10e9, monthlyReportCount: 10 },
    usage: { projectCount: 5, storageBytes: 12e9, monthlyReportCount: 10 },
  };

  expect(getPaywallHeading(reason, plan).message).toBe(expected);
});

test("the Paywall says that a feature ended with the trial", () => {
  const plan = { tier: "free", source: "default", trialEndsAt: "2020-01-08T12:00:00" };

  expect(getPaywallHeading("reports_not_included", plan).message).toMatch(/^Your trial ended 8 Jan 2020\./);
});

test("a seat holder is not offered the tier that the seat gives", () => {
  const plan = { tier: "pro", source: "seat", payerName: "Maria Reyes" };

  const action = getPaywallAction({ plan, priceList: { seatCount: 1 }, offer: { tier: "pro" }, canPurchase: true });

  expect(action).toMatchObject({ kind: null, note: "Maria Reyes pays for your seat." });
});
